from collections.abc import Callable, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Any

from fastapi import APIRouter

from deskmate.core.context import Resources
from deskmate.core.events import Hook, ServerEvent
from deskmate.core.jobs import Job
from deskmate.realtime.events import ClientEvent


@dataclass(frozen=True)
class Feature:
    """Everything that one package adds to the server. Each package's `feature.py` has one."""

    routers: Sequence[APIRouter] = ()
    client_events: Sequence[ClientEvent[Any, Any]] = ()
    server_events: Sequence[ServerEvent[Any]] = ()
    hooks: Sequence[Hook[Any]] = ()
    jobs: Sequence[Job] = ()
    lifespan: Callable[[Resources], AbstractAsyncContextManager[None]] | None = None
