from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.events import PayloadT
from deskmate.core.schemas import Schema

ReplyT = TypeVar("ReplyT", bound=Schema)


@dataclass(frozen=True)
class SocketCaller:
    user: AuthenticatedUser
    socket_id: str


@dataclass(frozen=True)
class ClientEvent(Generic[PayloadT, ReplyT]):
    """A Socket.IO event from the app to the server.

    `handler` runs in its own transaction, with a validated payload and a caller whose token was
    just checked. The acknowledgement is `{ok: true, data}` with its reply, or
    `{ok: false, error: {code, message}}` if it raises.
    """

    name: str
    payload_type: type[PayloadT]
    reply_type: type[ReplyT]
    handler: Callable[[Context, SocketCaller, PayloadT], Awaitable[ReplyT]]
