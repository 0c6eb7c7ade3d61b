from pathlib import Path
from uuid import UUID

import httpx
import psycopg
import pytest
from alembic import command

from deskmate.auth.tokens import encode_token
from deskmate.core.database import Table
from deskmate.main import create_app
from dev.databases import build_alembic_config, create_throwaway_database, migrate_database
from tests.support.fakes import FakeClock, RecordingMailer
from tests.support.rows import build_session, build_todo

FIRST_REVISION_ROWS = Path(__file__).with_name("first_revision_rows.sql").read_text("utf-8")
TOKEN_ID = UUID("00000000-0000-4000-8000-0000000000a1")


@pytest.fixture(scope="module")
async def upgraded_client(settings):
    """A client that signed in at the first revision, of a server at the newest."""
    with create_throwaway_database("0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(FIRST_REVISION_ROWS)
        migrate_database(database_url)
        app = create_app(
            settings.model_copy(update={"database_url": database_url}),
            RecordingMailer(),
            FakeClock(),
        )
        yield httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {encode_token(settings, token_id=TOKEN_ID)}"},
        )
        await app.state.resources.close()


async def test_upgrade_keeps_the_profile(upgraded_client):
    profile = (await upgraded_client.get("/me")).json()

    assert (profile["nickname"], profile["interests"]) == ("小梅", ["math", "art"])


async def test_upgrade_keeps_synced_rows_and_the_cursor(upgraded_client):
    reply = (await upgraded_client.post("/sync", json={"cursor": 0})).json()

    assert reply["todos"] == [build_todo(id="00000000-0000-4000-8000-0000000000b1")]
    assert reply["sessions"] == [build_session(id="00000000-0000-4000-8000-0000000000c1")]
    assert (reply["cursor"], reply["epoch"]) == (2, "00000000-0000-4000-8000-0000000000e1")


def test_downgrade_to_base_removes_every_table():
    with create_throwaway_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")
        with psycopg.connect(database_url) as connection:
            tables = connection.execute(
                "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
            )
            assert tables.fetchall() == [("alembic_version",)]


def test_every_foreign_key_to_users_lets_an_account_be_deleted():
    blocking_keys = [
        str(key.parent)
        for table in Table.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name == "users" and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_keys == []
