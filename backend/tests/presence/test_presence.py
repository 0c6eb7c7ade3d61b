from datetime import timedelta

import pytest
from sqlalchemy import func, update

from deskmate.presence.service import clear_expired_focus, set_room_presence
from deskmate.realtime.connections import count_sockets, remove_stale_connections
from deskmate.realtime.models import SocketConnection
from tests.support.partners import block, follow, list_nicknames
from tests.support.sockets import wait_until

EVENT = "presence:update"
FOCUSING = {"isFocusing": True}


@pytest.fixture
async def socket(user, connect_socket):
    return await connect_socket(user)


@pytest.fixture
async def follower_socket(user, other_user, connect_socket):
    await follow(other_user, user)
    return await connect_socket(other_user)


async def drain_statuses(socket):
    return [presence["status"] for presence in await socket.drain(EVENT)]


async def test_follower_receives_the_status_and_its_start(user, socket, follower_socket):
    await socket.call(EVENT, {"isFocusing": True, "elapsedSeconds": 1080})

    assert await follower_socket.receive(EVENT) == {
        "user": {"id": str(user.id), "nickname": "Mei"},
        "status": "focusing",
        "since": "2027-01-13T03:42:00Z",
    }


async def test_followee_who_does_not_follow_back_receives_nothing(
    user, other_user, socket, connect_socket
):
    await follow(user, other_user)
    followee_socket = await connect_socket(other_user)

    await socket.call(EVENT, FOCUSING)

    assert await followee_socket.drain(EVENT) == []
    assert await list_nicknames(other_user, "/presence") == []


async def test_list_holds_a_followee_only_while_focusing(other_user, socket, follower_socket):
    await socket.call(EVENT, FOCUSING)
    nicknames = await list_nicknames(other_user, "/presence")
    await socket.call(EVENT, {"isFocusing": False})

    assert nicknames == ["Mei"]
    assert await list_nicknames(other_user, "/presence") == []


async def test_room_takes_precedence_over_the_timer(user, socket, follower_socket, open_context):
    await socket.call(EVENT, FOCUSING)

    for is_in_room in (True, False):
        async with open_context() as context:
            await set_room_presence(context, user_id=user.id, is_in_room=is_in_room)

    assert await drain_statuses(follower_socket) == ["focusing", "in_room", "focusing"]


async def test_disconnect_clears_the_status(socket, follower_socket):
    await socket.call(EVENT, FOCUSING)
    await follower_socket.receive(EVENT)

    await socket.close()

    assert (await follower_socket.receive(EVENT))["status"] == "idle"


async def test_status_of_a_dead_worker_is_cleared(
    user, other_user, socket, follower_socket, open_context, run_job
):
    await socket.call(EVENT, FOCUSING)
    async with open_context() as context:
        await context.execute(
            update(SocketConnection)
            .where(SocketConnection.user_id == user.id)
            .values(heartbeat_at=func.now() - timedelta(minutes=1))
        )

    await run_job(remove_stale_connections)

    assert await drain_statuses(follower_socket) == ["focusing", "idle"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(599, ["Mei"]), (600, [])])
async def test_locked_phone_keeps_its_status_until_the_session_ends(
    user, other_user, socket, open_context, clock, run_job, elapsed_seconds, expected
):
    async def is_disconnected():
        async with open_context() as context:
            return await count_sockets(context, user_id=user.id) == 0

    await follow(other_user, user)
    await socket.call(EVENT, {"isFocusing": True, "lockedSeconds": 600})
    await socket.close()
    await wait_until(is_disconnected)

    clock.advance(seconds=elapsed_seconds)
    await run_job(clear_expired_focus)

    assert await list_nicknames(other_user, "/presence") == expected


async def test_new_follower_receives_the_current_status(user, other_user, socket, connect_socket):
    await socket.call(EVENT, FOCUSING)
    other_socket = await connect_socket(other_user)

    await follow(other_user, user)

    assert await drain_statuses(other_socket) == ["focusing"]


async def test_hiding_clears_the_status_and_stops_updates(
    user, other_user, socket, follower_socket
):
    await socket.call(EVENT, FOCUSING)

    await user.client.patch("/me", json={"hidePresence": True})
    await socket.call(EVENT, FOCUSING)

    assert await drain_statuses(follower_socket) == ["focusing", "idle"]
    assert await list_nicknames(other_user, "/presence") == []


async def test_block_clears_the_status_and_stops_updates(user, other_user, socket, follower_socket):
    await socket.call(EVENT, FOCUSING)

    await block(user, other_user)
    await socket.call(EVENT, FOCUSING)

    assert await drain_statuses(follower_socket) == ["focusing", "idle"]


@pytest.mark.parametrize("identity", ["primary", "middle"])
async def test_child_shares_the_status_with_mutual_followers_only(
    create_user, user, other_user, connect_socket, identity
):
    child = await create_user(nickname="Yu", identity=identity)
    await follow(user, child)
    await follow(other_user, child)
    await follow(child, user)
    mutual_socket, other_socket = await connect_socket(user), await connect_socket(other_user)

    await (await connect_socket(child)).call(EVENT, FOCUSING)

    assert await drain_statuses(mutual_socket) == ["focusing"]
    assert await list_nicknames(user, "/presence") == ["Yu"]
    assert await drain_statuses(other_socket) == []
    assert await list_nicknames(other_user, "/presence") == []


@pytest.mark.parametrize(
    "payload", [{}, "focusing", {"isFocusing": True, "elapsedSeconds": -1}, {"isFocusing": None}]
)
async def test_malformed_report_is_refused_and_reaches_nobody(socket, follower_socket, payload):
    acknowledgement = await socket.call(EVENT, payload)

    assert acknowledgement["error"]["code"] == "invalid_input"
    assert await follower_socket.drain(EVENT) == []
