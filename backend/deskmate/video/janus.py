"""A client for the VideoRoom plugin over Janus's WebSocket API."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from websockets import Subprotocol, WebSocketException
from websockets.asyncio.client import ClientConnection, connect

REQUEST_TIMEOUT_SECONDS = 8
KEEPALIVE_INTERVAL_SECONDS = 25

NO_SUCH_ROOM = 426
ROOM_EXISTS = 427
NO_SUCH_FEED = 428

JsonObject = dict[str, Any]


class JanusError(Exception):
    """Janus refused a request with `code`, or could not be reached, where `code` is None."""

    def __init__(self, message: str, code: int | None = None) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class JanusServer:
    url: str
    api_secret: str | None


@dataclass(frozen=True)
class PluginMessage:
    data: JsonObject
    sdp: str | None = None

    @classmethod
    def from_envelope(cls, envelope: JsonObject) -> "PluginMessage":
        return cls(envelope["plugindata"]["data"], envelope.get("jsep", {}).get("sdp"))


# Receives each unsolicited plugin message, and None once the connection has closed.
MessageListener = Callable[[PluginMessage | None], None]


class JanusSession:
    """One Janus session on its own WebSocket. Janus destroys it when the WebSocket closes."""

    def __init__(self, websocket: ClientConnection, api_secret: str | None) -> None:
        self._websocket = websocket
        self._common_fields: JsonObject = {"apisecret": api_secret} if api_secret else {}
        self._pending_replies: dict[str, asyncio.Future[JsonObject]] = {}

    async def create(self) -> None:
        reply = await self._send_request({"janus": "create"})
        self._common_fields["session_id"] = reply["data"]["id"]

    async def attach_handle(self) -> int:
        reply = await self._send_request({"janus": "attach", "plugin": "janus.plugin.videoroom"})
        return int(reply["data"]["id"])

    async def send_message(
        self,
        handle_id: int,
        body: JsonObject,
        *,
        jsep: JsonObject | None = None,
        ignored_error_code: int | None = None,
    ) -> PluginMessage:
        request = {"janus": "message", "handle_id": handle_id, "body": body}
        reply = await self._send_request(request | ({"jsep": jsep} if jsep else {}))
        message = PluginMessage.from_envelope(reply)
        if message.data.get("error_code") not in (None, ignored_error_code):
            raise JanusError(
                f"{body['request']} failed: {message.data['error']}", message.data["error_code"]
            )
        return message

    async def read_messages(self, listener: MessageListener) -> None:
        with suppress(WebSocketException):
            async for text in self._websocket:
                envelope = json.loads(text)
                if envelope["janus"] == "ack":
                    continue
                reply = self._pending_replies.get(envelope.get("transaction"))
                if reply is not None and not reply.done():
                    reply.set_result(envelope)
                elif "plugindata" in envelope:
                    listener(PluginMessage.from_envelope(envelope))
                elif envelope["janus"] in ("hangup", "timeout"):
                    # A peer connection or the session has ended. Neither can be resumed.
                    break
        for reply in self._pending_replies.values():
            if not reply.done():
                reply.set_exception(JanusError("The Janus session has ended"))
        listener(None)

    async def send_keepalives(self) -> None:
        with suppress(WebSocketException):
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                await self._send({"janus": "keepalive"}, transaction=uuid4().hex)

    async def _send(self, request: JsonObject, *, transaction: str) -> None:
        envelope = request | self._common_fields | {"transaction": transaction}
        await self._websocket.send(json.dumps(envelope))

    async def _send_request(self, request: JsonObject) -> JsonObject:
        transaction = uuid4().hex
        self._pending_replies[transaction] = asyncio.get_running_loop().create_future()
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                await self._send(request, transaction=transaction)
                reply = await self._pending_replies[transaction]
        except (TimeoutError, WebSocketException) as error:
            raise JanusError(f"No reply to {request['janus']}: {error!r}") from error
        finally:
            del self._pending_replies[transaction]
        if reply["janus"] == "error":
            raise JanusError(reply["error"]["reason"], reply["error"]["code"])
        return reply


@asynccontextmanager
async def open_janus_session(
    server: JanusServer, listener: MessageListener = lambda _: None
) -> AsyncIterator[JanusSession]:
    try:
        websocket = await connect(
            server.url,
            subprotocols=[Subprotocol("janus-protocol")],
            open_timeout=REQUEST_TIMEOUT_SECONDS,
            compression=None,
            proxy=None,
        )
    except (OSError, WebSocketException) as error:
        raise JanusError(f"Cannot connect to {server.url}: {error!r}") from error
    session = JanusSession(websocket, server.api_secret)
    tasks = [
        asyncio.create_task(session.read_messages(listener)),
        asyncio.create_task(session.send_keepalives()),
    ]
    try:
        await session.create()
        yield session
    finally:
        for task in tasks:
            task.cancel()
        await websocket.close()
