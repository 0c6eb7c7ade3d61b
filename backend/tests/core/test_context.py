from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from deskmate.core.errors import ConflictError, RateLimitedError
from deskmate.core.rate_limits import RateLimit, delete_expired_counters
from deskmate.sync.events import SYNC_CHANGED
from deskmate.sync.schemas import SyncChanged
from deskmate.users.models import User

ONE_AN_HOUR = RateLimit("test", 1, timedelta(hours=1))


async def refuse_after(open_context, action):
    async def run_transaction():
        async with open_context() as context:
            await action(context)
            raise ConflictError

    with pytest.raises(ConflictError):
        await run_transaction()


async def test_refusal_rolls_back_writes(user, open_context):
    await refuse_after(
        open_context, lambda context: context.execute(update(User).values(nickname="X"))
    )

    assert (await user.client.get("/me")).json()["nickname"] == "Mei"


async def test_refusal_discards_events(user, open_context, connect_socket):
    socket = await connect_socket(user)

    async def emit_event(context):
        context.emit(SYNC_CHANGED, SyncChanged(cursor=1), user_ids=[user.id])

    await refuse_after(open_context, emit_event)

    assert await socket.drain("sync:changed") == []


async def test_event_without_recipients_is_not_broadcast(user, open_context, connect_socket):
    socket = await connect_socket(user)

    async with open_context() as context:
        context.emit(SYNC_CHANGED, SyncChanged(cursor=1), user_ids=[])

    assert await socket.drain("sync:changed") == []


async def test_failed_commit_callback_does_not_stop_the_next(open_context):
    next_callback = AsyncMock()

    async with open_context() as context:
        context.run_after_commit(AsyncMock(side_effect=OSError))
        context.run_after_commit(next_callback)

    next_callback.assert_awaited_once()


async def test_rate_limit_hit_survives_a_rollback(resources, open_context):
    await refuse_after(open_context, lambda _: ONE_AN_HOUR.consume(resources, "mei"))

    with pytest.raises(RateLimitedError):
        await ONE_AN_HOUR.consume(resources, "mei")


async def test_counter_cleanup_keeps_an_open_window(resources, clock, run_job):
    await ONE_AN_HOUR.consume(resources, "mei")
    clock.advance(minutes=59)

    await run_job(delete_expired_counters)

    with pytest.raises(RateLimitedError):
        await ONE_AN_HOUR.consume(resources, "mei")
