"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from deskmate.core.settings import BACKEND_DIRECTORY, DatabaseSettings


class DevDatabaseSettings(DatabaseSettings):
    # Without a host, the driver uses the local server's Unix socket.
    database_url: str = "postgresql:///deskmate"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}): "
            "start PostgreSQL, or set DATABASE_URL in .env."
        ) from None


def create_database(database_url: str) -> bool:
    """Create the database unless it exists, and return whether it was created."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return False
        connection.execute(
            sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                sql.Identifier(name)
            )
        )
    return True


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_throwaway_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a uniquely named database at `revision`, and drop it afterwards."""
    database_url = replace_database_name(
        DevDatabaseSettings.load().database_url, f"deskmate_throwaway_{token_hex(6)}"
    )
    create_database(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)
