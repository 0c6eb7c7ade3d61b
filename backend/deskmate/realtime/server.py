"""The Socket.IO server: authentication, validation and acknowledgements."""

from collections.abc import Iterable
from functools import partial
from typing import Any

import socketio
from pydantic import ValidationError

from deskmate.auth.tokens import authenticate_token, decode_token
from deskmate.core.context import Resources, get_user_room
from deskmate.core.error_handlers import convert_exception
from deskmate.core.errors import (
    InvalidInputError,
    NotFoundError,
    UnauthorizedError,
    describe_validation_errors,
)
from deskmate.core.schemas import Schema
from deskmate.core.settings import Settings
from deskmate.realtime.connections import add_connection, remove_connection
from deskmate.realtime.events import ClientEvent, SocketCaller
from deskmate.realtime.redis_manager import RecoveringRedisManager

MAX_SOCKET_MESSAGE_BYTES = 256 * 1024
PING_INTERVAL_SECONDS = 10
PING_TIMEOUT_SECONDS = 10


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RecoveringRedisManager(settings.redis_url) if settings.redis_url else None,
        # WebSocket only, so that several workers need no sticky sessions.
        transports=["websocket"],
        # Android sends an Origin header. The token authenticates, not the origin.
        cors_allowed_origins="*",
        # One socket's events are handled in the order in which they were sent.
        async_handlers=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
    )


class SocketDispatcher:
    """Routes the socket server's events to the features' handlers."""

    def __init__(self, resources: Resources, events: Iterable[ClientEvent[Any, Any]]) -> None:
        self._resources = resources
        self._server = resources.socket_server
        self._events = {event.name: event for event in events}

    def register_handlers(self) -> None:
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("*", self._handle_event)

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            await self._accept_socket(socket_id, auth)
        except Exception as exception:
            error = convert_exception(exception).build_response()
            raise socketio.exceptions.ConnectionRefusedError(
                error.message, error.model_dump()
            ) from exception

    async def _accept_socket(self, socket_id: str, auth: object) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise UnauthorizedError
        token_id = decode_token(self._resources.settings, token=token)
        async with self._resources.open_context() as context:
            user = await authenticate_token(context, token_id=token_id)
            await self._server.save_session(socket_id, (user.id, token_id))
            context.run_after_commit(
                partial(self._server.enter_room, socket_id, get_user_room(user.id))
            )
            await add_connection(context, socket_id=socket_id, user_id=user.id, token_id=token_id)

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        try:
            user_id, _ = await self._server.get_session(socket_id)
            async with self._resources.open_context() as context:
                await remove_connection(context, socket_id=socket_id, user_id=user_id)
        except Exception as exception:
            # Logs the failure. `remove_stale_connections` repeats the removal later.
            convert_exception(exception)

    async def _handle_event(self, name: str, socket_id: str, *arguments: object) -> dict[str, Any]:
        try:
            reply = await self._run_handler(name, socket_id, arguments[0] if arguments else {})
        except Exception as exception:
            error = convert_exception(exception).build_response()
            return {"ok": False, "error": error.model_dump()}
        return {"ok": True, "data": reply.model_dump(mode="json")}

    async def _run_handler(self, name: str, socket_id: str, data: object) -> Schema:
        event = self._events.get(name)
        if event is None:
            raise NotFoundError("Unknown event")
        try:
            payload = event.payload_type.model_validate(data)
        except ValidationError as error:
            raise InvalidInputError(describe_validation_errors(error.errors())) from error

        _, token_id = await self._server.get_session(socket_id)
        async with self._resources.open_context() as context:
            user = await authenticate_token(context, token_id=token_id)
            reply: Schema = await event.handler(context, SocketCaller(user, socket_id), payload)
        return reply
