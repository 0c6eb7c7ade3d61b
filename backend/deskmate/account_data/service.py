from psycopg.errors import LockNotAvailable
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from deskmate.account_data.events import ACCOUNT_DELETED
from deskmate.auth.schemas import AuthenticatedUser
from deskmate.auth.service import delete_user
from deskmate.core.context import Resources
from deskmate.core.errors import ServiceUnavailableError
from deskmate.core.schemas import Empty

# Well under PostgreSQL's `deadlock_timeout` of 1 second.
LOCK_TIMEOUTS_MS = (100, 150, 200, 250, 300, 350, 400, 450, 500)


async def delete_account(resources: Resources, *, user: AuthenticatedUser) -> None:
    """Delete the account, starting again whenever a lock is not granted quickly.

    A deletion locks the user before rooms and posts, and a join or a like locks them in the
    opposite order. Rolling back first lets that request finish instead of deadlocking.
    """
    for lock_timeout_ms in LOCK_TIMEOUTS_MS:
        try:
            await _attempt_deletion(resources, user=user, lock_timeout_ms=lock_timeout_ms)
            return
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable):
                raise
    raise ServiceUnavailableError


async def _attempt_deletion(
    resources: Resources, *, user: AuthenticatedUser, lock_timeout_ms: int
) -> None:
    async with resources.open_context() as context:
        await context.execute(select(func.set_config("lock_timeout", f"{lock_timeout_ms}ms", True)))
        # Commit callbacks run in order, so this event is sent before the sockets are closed.
        context.emit(ACCOUNT_DELETED, Empty(), user_ids=[user.id])
        await delete_user(context, user=user)
