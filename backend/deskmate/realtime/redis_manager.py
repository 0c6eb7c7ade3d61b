import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis.asyncio import Redis, RedisError

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RecoveringRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Disconnects this worker's sockets after a Redis outage.

    Redis does not replay the events that they missed. An app reloads its state when it reconnects.
    """

    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the other workers' messages. Socket.IO defines this method for subclasses."""
        has_missed_messages = False
        while True:
            try:
                async with Redis.from_url(self.redis_url) as client, client.pubsub() as pubsub:
                    await pubsub.subscribe(self.channel)
                    async for message in pubsub.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe" and has_missed_messages:
                            self._disconnect_sockets()
            except RedisError as error:
                logger.warning("Redis unavailable: %s", error)
                has_missed_messages = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _disconnect_sockets(self) -> None:
        socket_ids = [socket_id for socket_id, _ in self.get_participants("/", None)]

        # One at a time, which spreads out the reconnections.
        async def disconnect_each() -> None:
            for socket_id in socket_ids:
                await self.server.disconnect(socket_id, ignore_queue=True)

        self._disconnect_task = asyncio.create_task(disconnect_each())
