"""Demo data. Each module adds one feature's rows for the users that `accounts` creates."""

from deskmate.core.context import Context
from dev.demo import accounts, check_ins, exams, partners, posts, rooms, sync


async def load_demo_data(context: Context) -> None:
    users = await accounts.create_demo_users(context)
    for module in (sync, exams, check_ins, partners, rooms, posts):
        await module.load_demo_data(context, users)
