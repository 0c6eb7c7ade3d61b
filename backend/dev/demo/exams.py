from datetime import timedelta

from sqlalchemy import text

from deskmate.content.importer import get_content_id
from deskmate.core.context import Context
from deskmate.exams.groups import join_group
from deskmate.exams.models import Exam
from dev.demo.accounts import DemoUsers

# Keys of content/exams.json. Each user pins the first, and joins the prep group of each.
TARGET_EXAM_KEYS = {
    "mei": ["kaoyan-2027", "cet-written-june-2027"],
    "jun": ["kaoyan-2027", "ncre-march-2027"],
    "amara": ["legal-objective-2027", "civil-service-national-2027"],
    "leo": ["gaokao-2027"],
    "xiaoyu": ["zhongkao-shanghai-2027"],
    "hana": ["cet-written-june-2027", "tem-8-2027", "kaoyan-2027"],
    "zihan": ["kaoyan-2027", "civil-service-national-2027"],
    "omar": ["cpa-2027"],
    "sofia": ["cet-written-june-2027"],
    "haoran": ["gaokao-2027"],
    "priya": ["jlpt-july-2027", "cet-written-june-2027"],
    "noah": ["teacher-written-march-2027", "kaoyan-2027"],
}


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    for name, keys in TARGET_EXAM_KEYS.items():
        user = users[name]
        user.target_exam_ids = [get_content_id("exams", key) for key in keys]
        user.pinned_exam_id = user.target_exam_ids[0]
        for exam_id in user.target_exam_ids:
            await join_group(context, user_id=user.id, exam_id=exam_id)
    await context.execute(
        text("UPDATE exam_group_members SET joined_at = joined_at - random() * interval '60 days'")
    )

    name = "Linear algebra final"
    exam_date = context.now.date() + timedelta(days=24)
    context.session.add(Exam(owner_id=users["mei"].id, name_en=name, name_zh=name, date=exam_date))
