"""The table of open sockets, through which workers agree on who is connected."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import (
    Text,
    any_,
    bindparam,
    delete,
    exists,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from deskmate.auth.models import AuthToken
from deskmate.core.context import Context
from deskmate.core.errors import RateLimitedError
from deskmate.realtime.models import SocketConnection
from deskmate.realtime.signals import SocketDisconnected

HEARTBEAT_INTERVAL_SECONDS = 15
HEARTBEAT_TIMEOUT = timedelta(seconds=45)
STALE_CONNECTION_BATCH_SIZE = 500
MAX_SOCKETS_PER_USER = 10


class TooManySocketsError(RateLimitedError):
    code = "too_many_sockets"
    message = f"An account can be connected on {MAX_SOCKETS_PER_USER} devices at a time"


# Serialises one user's connects, so that concurrent ones cannot exceed the limit.
_LOCK_USER_SOCKETS = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name", type_=Text), 0))
)
_INSERT_CONNECTION = insert(SocketConnection).values(heartbeat_at=func.now())
_DELETE_CONNECTION = delete(SocketConnection).where(
    col(SocketConnection.id) == bindparam("socket_id")
)
_COUNT_SOCKETS = select(func.count()).where(col(SocketConnection.user_id) == bindparam("user_id"))


async def add_connection(
    context: Context, *, socket_id: str, user_id: UUID, token_id: UUID
) -> None:
    await context.execute(_LOCK_USER_SOCKETS, {"lock_name": f"sockets:{user_id}"})
    if await count_sockets(context, user_id=user_id) >= MAX_SOCKETS_PER_USER:
        raise TooManySocketsError
    await context.execute(
        _INSERT_CONNECTION, {"id": socket_id, "user_id": user_id, "token_id": token_id}
    )


async def remove_connection(context: Context, *, socket_id: str, user_id: UUID) -> None:
    """Publish even if the row is gone, as after an account's deletion: hooks are idempotent."""
    await context.execute(_DELETE_CONNECTION, {"socket_id": socket_id})
    await context.publish(SocketDisconnected(user_id, socket_id))


async def count_sockets(context: Context, *, user_id: UUID) -> int:
    """Count the user's open sockets on all workers."""
    result = await context.execute(_COUNT_SOCKETS, {"user_id": user_id})
    return int(result.scalar_one())


async def close_sockets(context: Context, *, token_ids: Sequence[UUID]) -> None:
    """After the commit, disconnect the sockets that authenticated with any of `token_ids`."""
    result = await context.execute(
        select(col(SocketConnection.id)).where(col(SocketConnection.token_id).in_(token_ids))
    )
    for socket_id in result.scalars():
        context.run_after_commit(partial(context.resources.socket_server.disconnect, socket_id))


async def refresh_heartbeats(context: Context) -> None:
    """Mark this worker's sockets as alive, and close those that lost their row or their token."""
    socket_server = context.resources.socket_server
    socket_ids = [socket_id for socket_id, _ in socket_server.manager.get_participants("/", None)]
    if not socket_ids:
        return
    result = await context.execute(
        update(SocketConnection)
        .where(
            col(SocketConnection.id) == any_(bindparam("socket_ids", socket_ids, ARRAY(Text))),
            exists().where(col(AuthToken.id) == SocketConnection.token_id),
        )
        .values(heartbeat_at=func.now())
        .returning(col(SocketConnection.id))
    )
    for socket_id in set(socket_ids).difference(result.scalars()):
        context.run_after_commit(partial(socket_server.disconnect, socket_id))


async def remove_stale_connections(context: Context) -> None:
    """Publish `SocketDisconnected` for the sockets of workers that died."""
    result = await context.execute(
        select(col(SocketConnection.id), col(SocketConnection.user_id))
        .where(col(SocketConnection.heartbeat_at) < func.now() - HEARTBEAT_TIMEOUT)
        .limit(STALE_CONNECTION_BATCH_SIZE)
    )

    # One transaction a socket: a single one would hold the hooks' locks for all users at once.
    async def remove_stale_connection(socket_id: str, user_id: UUID) -> None:
        async with context.resources.open_context() as socket_context:
            await remove_connection(socket_context, socket_id=socket_id, user_id=user_id)

    for socket_id, user_id in result.all():
        context.run_after_commit(partial(remove_stale_connection, socket_id, user_id))
