from deskmate.account_data.events import ACCOUNT_DELETED
from deskmate.auth.schemas import AuthenticatedUser
from deskmate.auth.service import delete_user
from deskmate.core.context import Context
from deskmate.core.schemas import Empty


async def delete_account(context: Context, *, user: AuthenticatedUser) -> None:
    """Each feature hands over or corrects what the user shares, in its `UserDeleting` hook."""
    # Commit callbacks run in order, so this event is sent before the sockets are closed.
    context.emit(ACCOUNT_DELETED, Empty(), user_ids=[user.id])
    await delete_user(context, user=user)
