"""Engines, and the column helpers that table models share."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, ColumnElement, Enum, Text, func, literal_column, make_url
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel, col

from deskmate.core.schemas import Schema

# Each is shorter than the app's 10-second request timeout, so that the app gets a reply.
POOL_TIMEOUT_SECONDS = 8
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_SECONDS = 8


class Table(SQLModel):
    """Base of every table model."""


Table.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(
    database_url: str, *, pool_size: int, autocommit: bool = False
) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        json_deserializer=from_json,
        hide_parameters=True,
        # JIT compilation takes longer than any of this server's queries.
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c jit=off -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
        },
    )


def build_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store an enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def get_columns(
    model: type[Table], schema: type[Schema], *, exclude: Iterable[str] = ()
) -> list[Any]:
    """Return the columns of `model` that are named like the fields of `schema`."""
    return [col(getattr(model, name)) for name in schema.model_fields if name not in exclude]


def build_json_object(**columns: Any) -> ColumnElement[Any]:
    """Select several columns as one object, which validates as a nested schema."""
    arguments = [
        argument
        for name, column in columns.items()
        for argument in (literal_column(f"'{name}'", Text), column)
    ]
    return func.json_build_object(*arguments, type_=JSON)
