from deskmate.content.importer import get_content_id
from deskmate.core.context import Context
from deskmate.rooms.models import MessageKind, Room, RoomMessage
from dev.demo.accounts import DemoUsers

# Title, topic, capacity, host and the key of the exam.
ROOMS = [
    ("Past papers in pairs", "Tax law", 2, "omar", None),
    ("Quiet reading hour", "English", 8, "hana", None),
    ("Early birds, cameras on", "Maths", 16, "jun", "kaoyan-2027"),
]


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    """Open three rooms. Without `empty_since`, each stays open until its first member leaves."""
    rooms = [
        Room(
            title=title,
            topic=topic,
            capacity=capacity,
            host_id=users[host_name].id,
            exam_id=get_content_id("exams", exam_key) if exam_key else None,
            is_private=False,
            code=str(number) * 6,
            created_at=context.now,
        )
        for number, (title, topic, capacity, host_name, exam_key) in enumerate(ROOMS, start=1)
    ]
    question = RoomMessage(
        room_id=rooms[-1].id,
        user_id=users["jun"].id,
        kind=MessageKind.QUESTION,
        text="Why is the limit of sin x / x equal to 1?",
        created_at=context.now,
    )
    answer = RoomMessage(
        room_id=question.room_id,
        user_id=users["priya"].id,
        kind=MessageKind.ANSWER,
        parent_id=question.id,
        text="Squeeze it between cos x and 1.",
        helpful=True,
        created_at=context.now,
    )
    for row in [*rooms, question, answer]:
        context.session.add(row)
        await context.session.flush()
