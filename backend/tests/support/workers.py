"""Fixtures that run the production entry point in separate processes, on the test database."""

from contextlib import asynccontextmanager
from datetime import UTC, datetime

import httpx
import pytest
import redis.asyncio
import websockets

from dev.processes import RedisProcess, ServerProcess, run_processes
from tests.support.sockets import TIMEOUT_SECONDS, wait_until


class Worker(ServerProcess):
    async def request(self, account, method, path, **options):
        async with httpx.AsyncClient(
            base_url=self.url,
            headers={"Authorization": f"Bearer {account.token}"} if account else {},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # Plain HTTP: loading certificates would take longer than the request.
            verify=False,
        ) as client:
            return await client.request(method, path, **options)


async def wait_for_subscribers(redis_process, subscriber_count):
    async with redis.asyncio.from_url(redis_process.url) as client:

        async def are_subscribed():
            [(_, count)] = await client.pubsub_numsub("socketio")
            return count >= subscriber_count

        await wait_until(are_subscribed)


@asynccontextmanager
async def run_workers(settings, directory, **environment):
    """Yield two workers and the Redis that they share. `environment` overrides variables."""
    redis_process = RedisProcess(directory)
    workers = [
        Worker(settings, directory, REDIS_URL=redis_process.url, **environment) for _ in range(2)
    ]
    async with run_processes(redis_process), run_processes(*workers):
        # A worker subscribes to Redis when its first socket opens.
        for worker in workers:
            url = f"ws://127.0.0.1:{worker.port}/socket.io/?EIO=4&transport=websocket"
            async with websockets.connect(url, proxy=None) as websocket:
                await websocket.recv()
        await wait_for_subscribers(redis_process, 2)
        yield workers, redis_process


@pytest.fixture(scope="session")
async def worker_cluster(settings, tmp_path_factory):
    async with run_workers(settings, tmp_path_factory.mktemp("workers")) as cluster:
        yield cluster


@pytest.fixture
def workers(worker_cluster, clock):
    """Two running workers without jobs. They use the real time, so `clock` is set to it."""
    clock.now = datetime.now(UTC)
    return worker_cluster[0]
