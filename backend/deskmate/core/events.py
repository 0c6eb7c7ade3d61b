"""Declarations of what a feature sends to sockets and to other features."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import TYPE_CHECKING, Generic, TypeVar

from deskmate.core.schemas import Schema

if TYPE_CHECKING:
    from deskmate.core.context import Context

PayloadT = TypeVar("PayloadT", bound=Schema)
SignalT = TypeVar("SignalT")


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    """A Socket.IO event from the server to the app. Send it with `Context.emit`."""

    name: str
    payload_type: type[PayloadT]


@dataclass(frozen=True)
class Hook(Generic[SignalT]):
    """Calls `handler` in the same transaction whenever a `signal_type` is published.

    Signals are the dataclasses in a feature's `signals.py`. They let a feature react to another
    one that does not import it. A handler that raises refuses the whole request.
    """

    signal_type: type[SignalT]
    handler: Callable[["Context", SignalT], Awaitable[None]]
