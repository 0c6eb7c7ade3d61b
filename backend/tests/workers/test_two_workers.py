import asyncio

from tests.support.rows import build_todo
from tests.support.workers import wait_for_subscribers


async def test_event_reaches_a_socket_on_the_other_worker(workers, user, connect_socket):
    socket = await connect_socket(user, workers[0].url)

    await workers[1].request(user, "POST", "/sync", json={"cursor": 0, "todos": [build_todo()]})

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
    responses = await asyncio.gather(
        *(
            worker.request(user, "POST", "/sync", json={"cursor": 0, "todos": [build_todo()]})
            for worker in workers * 5
        )
    )

    assert sorted(response.json()["cursor"] for response in responses) == list(range(1, 11))


async def test_writes_succeed_without_redis_and_events_resume_after_its_restart(
    workers, worker_cluster, user, connect_socket
):
    _, redis_process = worker_cluster
    socket = await connect_socket(user, workers[0].url)

    await redis_process.kill()
    try:
        response = await workers[1].request(
            user, "POST", "/sync", json={"cursor": 0, "todos": [build_todo()]}
        )
    finally:
        await redis_process.start()
    await wait_for_subscribers(redis_process, 2)
    await workers[1].request(user, "POST", "/sync", json={"cursor": 1, "todos": [build_todo()]})

    assert response.status_code == 200
    assert await socket.receive("sync:changed") == {"cursor": 2}
