import asyncio
from collections import defaultdict

import aiohttp
import socketio

TIMEOUT_SECONDS = 20


class SocketClient:
    """A real Socket.IO client that queues the events it receives."""

    def __init__(self):
        self._http_session = aiohttp.ClientSession()
        self.client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=self._http_session
        )
        self.socket_id = None
        self._queues = defaultdict(asyncio.Queue)
        self.client.on("*", self._enqueue)
        self.client.on("disconnect", lambda reason: self._enqueue("disconnect", reason))
        self.client.on("connect_error", lambda error: self._enqueue("connect_error", error))

    def _enqueue(self, event, payload):
        self._queues[event].put_nowait(payload)

    async def connect(self, server_url, token):
        await self.client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        self.socket_id = self.client.get_sid()

    async def call(self, event, payload=None):
        """Send an event and return its acknowledgement, `{ok, data}` or `{ok, error}`."""
        return await self.client.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def receive(self, event):
        """Wait for the next payload of `event`."""
        return await asyncio.wait_for(self._queues[event].get(), TIMEOUT_SECONDS)

    async def drain(self, event):
        """Return every unread payload of `event` that this worker has already sent."""
        await self.call("test:round-trip")
        queue = self._queues[event]
        return [queue.get_nowait() for _ in range(queue.qsize())]

    async def close(self):
        await self.client.disconnect()
        await self._http_session.close()


async def wait_until(check_condition):
    """Poll the coroutine function `check_condition` until it returns a true value."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (result := await check_condition()):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    return result
