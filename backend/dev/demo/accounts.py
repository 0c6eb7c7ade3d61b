import json
from datetime import timedelta
from pathlib import Path

from deskmate.core.context import Context
from deskmate.users.models import Grade, Identity, Role, User
from dev.users import create_user

ACCOUNTS_PATH = Path(__file__).parents[1] / "accounts.json"

# Keyed by the local part of the e-mail address.
DemoUsers = dict[str, User]

RIVERSIDE = "Riverside University"
NORTHGATE = "Northgate High School"

# Only the users in accounts.json have a password.
PROFILES: dict[str, tuple[str, Identity, Grade | None, str | None, list[str]]] = {
    "mei": ("Mei", Identity.COLLEGE, Grade.YEAR_3, RIVERSIDE, ["math", "english", "programming"]),
    "jun": ("Jun", Identity.COLLEGE, Grade.YEAR_3, RIVERSIDE, ["math", "physics"]),
    "amara": ("Amara", Identity.GRADUATE, Grade.MASTER, RIVERSIDE, ["law", "english"]),
    "leo": ("Leo", Identity.HIGH, Grade.GRADE_12, NORTHGATE, ["math", "chemistry", "music"]),
    "xiaoyu": ("小雨", Identity.MIDDLE, Grade.GRADE_9, None, ["chinese", "english", "art"]),
    "admin": ("Deskmate Team", Identity.WORKING, None, None, []),
    "hana": ("Hana", Identity.COLLEGE, Grade.YEAR_3, None, ["english", "literature"]),
    "zihan": ("子涵", Identity.COLLEGE, Grade.YEAR_4, RIVERSIDE, ["math", "politics"]),
    "omar": ("Omar", Identity.WORKING, None, None, ["finance", "english"]),
    "sofia": ("Sofia", Identity.COLLEGE, Grade.YEAR_2, None, ["medicine", "biology"]),
    "haoran": ("浩然", Identity.HIGH, Grade.GRADE_12, NORTHGATE, ["physics", "math", "sports"]),
    "priya": ("Priya", Identity.GRADUATE, Grade.DOCTORAL, None, ["programming", "math"]),
    "noah": ("Noah", Identity.WORKING, None, None, ["teaching", "history"]),
}


async def create_demo_users(context: Context) -> DemoUsers:
    accounts = {account["email"]: account for account in json.loads(ACCOUNTS_PATH.read_bytes())}
    users = {}
    for name, (nickname, identity, grade, school, interests) in PROFILES.items():
        email = f"{name}@example.com"
        account = accounts.get(email, {})
        users[name] = await create_user(
            context,
            email=email,
            password=account.get("password"),
            role=Role(account.get("role", Role.LEARNER)),
            created_at=context.now - timedelta(days=370),
            nickname=nickname,
            identity=identity,
            grade=grade,
            school=school,
            interests=interests,
        )
    return users
