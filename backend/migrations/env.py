"""Runs migrations against `DATABASE_URL`, or the `database_url` attribute of the configuration."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import Enum, NullPool, create_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

import deskmate.registry  # noqa: F401 (imports every table model)
from deskmate.core.database import Table, build_driver_url
from deskmate.core.settings import DatabaseSettings


def render_item(kind: str, item: Any, _context: object) -> str | Literal[False]:
    """Write SQLModel's column types as SQLAlchemy's, so that revisions import only SQLAlchemy."""
    if kind == "type" and isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    if kind == "type" and isinstance(item, AutoString | Enum):
        return f"sa.String({item.length or ''})"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings.load().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Table.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
