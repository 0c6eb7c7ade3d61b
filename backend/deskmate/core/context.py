"""The unit of work shared by HTTP requests, socket events, jobs and command-line tasks."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from functools import cache, partial
from typing import Any, TypeVar
from uuid import UUID

import socketio
from pydantic import TypeAdapter
from sqlalchemy import CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from deskmate.core.clock import Clock
from deskmate.core.database import create_database_engine
from deskmate.core.events import Hook, PayloadT, ServerEvent
from deskmate.core.mailer import Mailer
from deskmate.core.schemas import Schema
from deskmate.core.settings import Settings

logger = logging.getLogger(__name__)

SchemaT = TypeVar("SchemaT", bound=Schema)
Parameters = Mapping[str, Any]

COUNTER_POOL_SIZE = 2


def get_user_room(user_id: UUID) -> str:
    """Return the Socket.IO room that holds every socket of one user."""
    return f"user:{user_id}"


def convert_rows_to_dicts(result: CursorResult[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Key each row by its column labels. Pydantic reads a dict faster than a `RowMapping`."""
    labels = tuple(result.keys())
    return [dict(zip(labels, row, strict=True)) for row in result.all()]


@cache
def _get_list_adapter(schema: type) -> TypeAdapter[Any]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]


class Resources:
    """What one server process holds for its whole lifetime."""

    def __init__(
        self,
        *,
        settings: Settings,
        mailer: Mailer,
        clock: Clock,
        socket_server: socketio.AsyncServer,
        hooks: Sequence[Hook[Any]],
    ) -> None:
        self.settings = settings
        self.mailer = mailer
        self.clock = clock
        self.socket_server = socket_server
        self.hooks = hooks
        create_engine = partial(create_database_engine, settings.database_url)
        self.engine = create_engine(pool_size=settings.database_pool_size)
        # Reads have their own pool, so writes that wait for a lock cannot starve them.
        self.autocommit_engine = create_engine(
            pool_size=settings.database_pool_size, autocommit=True
        )
        # Counters commit apart from the request. They have their own pool, because requests that
        # each wait for a second connection from a shared pool would deadlock.
        self.counter_engine = create_engine(pool_size=COUNTER_POOL_SIZE, autocommit=True)

    @asynccontextmanager
    async def open_context(self, *, autocommit: bool = False) -> AsyncIterator["Context"]:
        """Run one transaction: commit on exit, roll back on an exception, then send its events.

        `autocommit` saves the BEGIN and COMMIT round trips of work that only reads.
        """
        engine = self.autocommit_engine if autocommit else self.engine
        async with engine.connect() as connection:
            context = Context(self, connection)
            yield context
            await context.commit()
        await context.run_commit_callbacks()

    async def close(self) -> None:
        for engine in (self.engine, self.autocommit_engine, self.counter_engine):
            await engine.dispose()


class Context:
    """One transaction, the time at which it began, and the events to send once it commits."""

    def __init__(self, resources: Resources, connection: AsyncConnection) -> None:
        self.resources = resources
        self.settings = resources.settings
        self.now = resources.clock.get_time()
        self.connection = connection
        self._session: AsyncSession | None = None
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []

    @property
    def session(self) -> AsyncSession:
        """The ORM session of this transaction, for `add`, `get` and `delete` of table models."""
        if self._session is None:
            self._session = AsyncSession(self.connection, expire_on_commit=False)
        return self._session

    async def execute(
        self, statement: Executable, parameters: Parameters | Sequence[Parameters] | None = None
    ) -> CursorResult[*tuple[Any, ...]]:
        """Run `statement` without the ORM's overhead. Its rows hold columns, never models."""
        if self._session is not None:
            await self._session.flush()
        return await self.connection.execute(statement, parameters)

    async def fetch_all(
        self, schema: type[SchemaT], statement: Executable, parameters: Parameters | None = None
    ) -> list[SchemaT]:
        """Return each row as a `schema`, matching column labels to field names."""
        rows = convert_rows_to_dicts(await self.execute(statement, parameters))
        items: list[SchemaT] = _get_list_adapter(schema).validate_python(rows)
        return items

    async def fetch_first(
        self, schema: type[SchemaT], statement: Executable, parameters: Parameters | None = None
    ) -> SchemaT | None:
        items = await self.fetch_all(schema, statement, parameters)
        return items[0] if items else None

    async def publish(self, signal: object) -> None:
        """Run every `Hook` registered for the type of `signal`, in this transaction."""
        for hook in self.resources.hooks:
            if isinstance(signal, hook.signal_type):
                await hook.handler(self, signal)

    def emit(
        self,
        event: ServerEvent[PayloadT],
        payload: PayloadT,
        *,
        user_ids: Iterable[UUID] = (),
        socket_ids: Iterable[str] = (),
    ) -> None:
        """After the commit, send `payload` to the given sockets and all sockets of the users."""
        rooms = [*map(get_user_room, user_ids), *socket_ids]
        # Socket.IO treats an empty recipient list as a broadcast.
        if rooms:
            data = payload.model_dump(mode="json")
            self.run_after_commit(
                partial(self.resources.socket_server.emit, event.name, data, rooms)
            )

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Defer a side effect until the commit. A rollback discards it."""
        self._commit_callbacks.append(callback)

    async def commit(self) -> None:
        """Called by `Resources.open_context`; services never commit."""
        if self._session is not None:
            await self._session.commit()
        await self.connection.commit()

    async def run_commit_callbacks(self) -> None:
        for callback in self._commit_callbacks:
            try:
                await callback()
            except Exception:
                # The write is already durable, so the client must still get its reply.
                logger.exception("Commit callback failed")
