import asyncio

from tests.support.partners import (
    create_co_study,
    follow,
    get_statuses,
    join_co_study,
    send_co_study_event,
)


async def test_presence_reaches_a_follower_on_the_other_worker(
    workers, user, other_user, connect_socket
):
    await follow(other_user, user)
    socket = await connect_socket(user, workers[0].url)
    follower_socket = await connect_socket(other_user, workers[1].url)

    await socket.call("presence:update", {"isFocusing": True})
    await socket.close()

    statuses = [(await follower_socket.receive("presence:update"))["status"] for _ in range(2)]
    assert statuses == ["focusing", "idle"]


async def test_co_study_status_reaches_a_member_on_the_other_worker(
    workers, user, other_user, connect_socket
):
    host_socket = await connect_socket(user, workers[0].url)
    guest_socket = await connect_socket(other_user, workers[1].url)
    co_study = await create_co_study(host_socket)
    await join_co_study(guest_socket, co_study)
    await send_co_study_event(host_socket, "costudy:start", co_study)

    await send_co_study_event(guest_socket, "costudy:status", co_study, status="paused")

    updates = [await host_socket.receive("costudy:status") for _ in range(4)]
    newest_update = max(updates, key=lambda update: update["revision"])
    assert get_statuses(newest_update) == {"Mei": "waiting", "Jun": "paused"}


async def test_concurrent_joins_on_both_workers_respect_the_capacity(
    workers, user, create_user, connect_socket
):
    co_study = await create_co_study(await connect_socket(user, workers[0].url))
    sockets = [await connect_socket(await create_user(), worker.url) for worker in workers * 5]

    replies = await asyncio.gather(*(join_co_study(socket, co_study) for socket in sockets))

    error_codes = [reply["error"]["code"] for reply in replies if not reply["ok"]]
    assert error_codes == ["co_study_full"] * 3
