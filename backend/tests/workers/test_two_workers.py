import asyncio
from contextlib import asynccontextmanager

import pytest

from tests.support.rows import build_todo
from tests.support.workers import wait_for_subscribers


async def upload_todo(worker, user):
    return await worker.request(user, "POST", "/sync", json={"cursor": 0, "todos": [build_todo()]})


async def test_event_reaches_a_socket_on_the_other_worker(workers, user, connect_socket):
    socket = await connect_socket(user, workers[0].url)

    await upload_todo(workers[1], user)

    assert await socket.receive("sync:changed") == {"cursor": 1}


async def test_sign_out_closes_a_socket_on_the_other_worker(workers, user, connect_socket):
    socket = await connect_socket(user, workers[0].url)

    await workers[1].request(user, "POST", "/auth/sign-out")

    assert await socket.receive("disconnect") == "server disconnect"


async def test_wrong_password_limit_holds_across_workers(workers, user):
    credentials = {"email": user.email, "password": "wrong password"}

    responses = await asyncio.gather(
        *(
            worker.request(None, "POST", "/auth/password", json=credentials)
            for worker in workers * 7
        )
    )

    assert sorted(response.status_code for response in responses) == [403] * 10 + [429] * 4


async def test_concurrent_uploads_to_both_workers_get_distinct_revisions(workers, user):
    responses = await asyncio.gather(*(upload_todo(worker, user) for worker in workers * 5))

    assert sorted(response.json()["cursor"] for response in responses) == list(range(1, 11))


@pytest.fixture
def stop_redis(worker_cluster):
    _, redis_process = worker_cluster

    @asynccontextmanager
    async def stop():
        await redis_process.kill()
        try:
            yield
        finally:
            await redis_process.start()
            await wait_for_subscribers(redis_process, 2)

    return stop


async def test_write_succeeds_while_redis_is_down(workers, stop_redis, user):
    async with stop_redis():
        response = await upload_todo(workers[1], user)

    assert response.status_code == 200


async def test_socket_that_can_have_missed_events_is_made_to_reconnect(
    workers, stop_redis, user, connect_socket
):
    socket = await connect_socket(user, workers[0].url)

    async with stop_redis():
        await upload_todo(workers[1], user)

    assert await socket.receive("disconnect") == "server disconnect"


async def test_events_cross_workers_again_after_redis_restarts(
    workers, stop_redis, user, connect_socket
):
    await upload_todo(workers[1], user)
    async with stop_redis():
        pass
    socket = await connect_socket(user, workers[0].url)

    await upload_todo(workers[1], user)

    assert await socket.receive("sync:changed") == {"cursor": 2}
