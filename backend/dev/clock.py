"""A clock that the dev menu can shift for the whole server, and a test for its own requests."""

from contextvars import ContextVar
from datetime import UTC, datetime, timedelta

from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

OFFSET_HEADER = "X-Dev-Clock-Offset-Ms"
# Browsers cannot set a header on a WebSocket handshake.
OFFSET_QUERY_PARAMETER = "devClockOffsetMs"

_request_offset_ms: ContextVar[float | None] = ContextVar("request_offset_ms", default=None)


class OffsetClock:
    def __init__(self) -> None:
        self.offset_ms = 0.0

    def get_time(self) -> datetime:
        request_offset_ms = _request_offset_ms.get()
        offset_ms = self.offset_ms if request_offset_ms is None else request_offset_ms
        return datetime.now(UTC) + timedelta(milliseconds=offset_ms)


class ClockOffsetMiddleware:
    """Overrides the offset for one request, or for every event of one socket."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            connection = HTTPConnection(scope)
            offset = connection.headers.get(OFFSET_HEADER) or connection.query_params.get(
                OFFSET_QUERY_PARAMETER
            )
            _request_offset_ms.set(float(offset) if offset else None)
        await self.app(scope, receive, send)
