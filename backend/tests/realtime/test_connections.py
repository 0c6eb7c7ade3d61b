import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import socketio
from sqlalchemy import delete, func, insert, update

from deskmate.auth.models import AuthToken
from deskmate.core.events import Hook
from deskmate.realtime.connections import (
    count_sockets,
    refresh_heartbeats,
    remove_stale_connections,
)
from deskmate.realtime.models import SocketConnection
from deskmate.realtime.signals import SocketDisconnected
from tests.support.sockets import SocketClient, wait_until


@pytest.fixture
def disconnect_signals(resources, monkeypatch):
    signals = []

    async def record_signal(_context, signal):
        signals.append(signal)

    hooks = [*resources.hooks, Hook(SocketDisconnected, record_signal)]
    monkeypatch.setattr(resources, "hooks", hooks)
    return signals


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
async def test_connect_without_a_valid_token_is_refused(server_url, resources, token):
    socket = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, token)

    assert (await socket.receive("connect_error"))["data"]["code"] == "unauthorized"
    await socket.close()


async def test_connect_with_a_revoked_token_is_refused(user, connect_socket):
    await user.client.post("/auth/sign-out")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(user)


async def test_eleventh_socket_of_a_user_is_refused(user, connect_socket, server_url):
    await asyncio.gather(*(connect_socket(user) for _ in range(10)))
    socket = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, user.token)

    assert (await socket.receive("connect_error"))["data"]["code"] == "too_many_sockets"
    await socket.close()


async def test_socket_of_a_deleted_account_is_published_as_disconnected(
    user, connect_socket, disconnect_signals
):
    socket = await connect_socket(user)

    async def get_signals():
        return disconnect_signals

    await user.client.delete("/me")

    assert await wait_until(get_signals) == [SocketDisconnected(user.id, socket.socket_id)]


async def test_socket_of_a_dead_worker_is_published_as_disconnected(
    user, open_context, run_job, disconnect_signals
):
    async with open_context() as context:
        await context.execute(
            insert(SocketConnection).values(
                id="dead",
                user_id=user.id,
                token_id=uuid4(),
                heartbeat_at=func.now() - timedelta(seconds=46),
            )
        )

    await run_job(remove_stale_connections)

    assert disconnect_signals == [SocketDisconnected(user.id, "dead")]


async def test_heartbeat_keeps_an_open_socket(user, connect_socket, open_context, run_job):
    await connect_socket(user)
    async with open_context() as context:
        await context.execute(
            update(SocketConnection).values(heartbeat_at=func.now() - timedelta(hours=1))
        )

    await run_job(refresh_heartbeats)
    await run_job(remove_stale_connections)

    async with open_context() as context:
        assert await count_sockets(context, user_id=user.id) == 1


async def test_heartbeat_closes_a_socket_that_missed_its_revocation(
    user, connect_socket, open_context, run_job
):
    socket = await connect_socket(user)
    async with open_context() as context:
        await context.execute(delete(AuthToken))

    await run_job(refresh_heartbeats)

    assert await socket.receive("disconnect") == "server disconnect"
