from deskmate.core.context import Context
from dev.demo.accounts import DemoUsers


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    pass
