import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.rooms import Member, create_room, join_room
from tests.support.sockets import wait_until
from tests.support.video import janus, publish_video  # noqa: F401
from tests.support.workers import run_workers


@pytest.fixture
def join_on_both_workers(user, other_user, connect_socket):
    async def join(workers):
        room_id = await create_room(user)
        host = await join_room(user, await connect_socket(user, workers[0].url), room_id)
        guest_socket = await connect_socket(other_user, workers[1].url)
        return host, await join_room(other_user, guest_socket, room_id)

    return join


async def test_capacity_holds_for_joins_on_both_workers(workers, user, create_user, connect_socket):
    room_id = await create_room(user, capacity=3)
    visitors = []
    for worker in workers * 4:
        account = await create_user()
        visitors.append(Member(account, await connect_socket(account, worker.url), room_id))

    codes = await asyncio.gather(*(visitor.get_error_code("room:join") for visitor in visitors))

    assert (codes.count(None), codes.count("room_full")) == (2, 6)


async def test_hosting_passes_to_a_member_on_the_other_worker(workers, join_on_both_workers):
    host, guest = await join_on_both_workers(workers)

    await host.call("room:leave")

    assert (await guest.socket.receive("room:host"))["hostId"] == guest.id


async def test_message_reaches_a_member_on_the_other_worker(workers, join_on_both_workers):
    host, guest = await join_on_both_workers(workers)

    await host.call("room:message", kind="chat", text="Hello")

    assert (await guest.socket.receive("room:message"))["text"] == "Hello"


async def test_removal_ends_a_video_session_on_the_other_worker(
    janus,  # noqa: F811
    settings,
    tmp_path,
    clock,
    join_on_both_workers,
):
    clock.now = datetime.now(UTC)
    environment = {"JANUS_URL": janus.url, "JANUS_API_SECRET": janus.api_secret}
    async with run_workers(settings, tmp_path, **environment) as (workers, _):
        host, guest = await join_on_both_workers(workers)
        answer = await publish_video(guest)

        await host.call("room:remove", userId=guest.id)

        closed = await guest.socket.receive("video:closed")
        assert closed["connectionId"] == answer["connectionId"]


async def test_workers_close_a_room_that_emptied_before_they_started(
    settings, tmp_path, clock, create_user, connect_socket
):
    clock.now = datetime.now(UTC) - timedelta(minutes=2)
    account = await create_user()
    room_id = await create_room(account)
    await Member(account, await connect_socket(account), room_id).call("room:leave")

    async def is_closed():
        return (await account.client.get(f"/rooms/{room_id}")).status_code == 404

    async with run_workers(settings, tmp_path, JOBS_ENABLED="true"):
        assert await wait_until(is_closed)
