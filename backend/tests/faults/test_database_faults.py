import asyncio
import subprocess
import sys

import pytest
from sqlalchemy import make_url

from deskmate.core.database import create_database_engine
from deskmate.core.settings import BACKEND_DIRECTORY
from dev.databases import connect_to_server
from dev.processes import find_free_port
from tests.support.rows import build_todo, sync_rows
from tests.support.workers import Worker


@pytest.fixture
async def isolated_engine(resources, monkeypatch):
    """Give the app a pool whose connections no other test uses, and that has a unique name."""
    url = make_url(resources.settings.database_url).update_query_dict({"application_name": "fault"})
    engine = create_database_engine(url.render_as_string(hide_password=False), pool_size=4)
    monkeypatch.setattr(resources, "engine", engine)
    yield engine
    await engine.dispose()


def terminate_connections(database_url):
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = %s AND application_name = 'fault'",
            [make_url(database_url).database],
        )


async def run_command(*command, **options):
    await asyncio.to_thread(subprocess.run, command, check=True, **options)


@pytest.mark.usefixtures("isolated_engine")
async def test_terminated_connections_cost_one_retry_and_no_rows(user, database_url):
    todos = [build_todo(order=order) for order in range(5)]
    await asyncio.gather(*(sync_rows(user, todos=[todo]) for todo in todos[:4]))
    terminate_connections(database_url)

    failure = await user.client.post("/sync", json={"cursor": 0, "todos": todos[4:]})
    reply = await sync_rows(user, todos=todos[4:])

    assert (failure.status_code, failure.json()["code"]) == (503, "service_unavailable")
    assert sorted(reply["todos"], key=lambda todo: todo["order"]) == todos


async def test_health_reports_an_unreachable_database(client, resources, monkeypatch):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/x", pool_size=1)
    monkeypatch.setattr(resources, "autocommit_engine", engine)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_device_restores_the_rows_that_a_backup_lacks(user, settings, tmp_path):
    backup_path = tmp_path / "deskmate.dump"
    database_option = f"--dbname={settings.database_url}"
    older_todo, newer_todo = build_todo(), build_todo()
    await sync_rows(user, todos=[older_todo])
    await run_command("pg_dump", "--format=custom", f"--file={backup_path}", database_option)
    before_restore = await sync_rows(user, todos=[newer_todo])

    await run_command("pg_restore", "--clean", "--single-transaction", database_option, backup_path)
    await run_command(
        *(sys.executable, "-m", "deskmate.cli", "rotate-sync-epoch"),
        env=Worker(settings, tmp_path).environment,
        cwd=BACKEND_DIRECTORY,
    )
    after_restore = await sync_rows(user, before_restore["cursor"])
    await sync_rows(user, todos=[older_todo, newer_todo])

    assert after_restore["epoch"] != before_restore["epoch"]
    assert after_restore["todos"] == [older_todo]
    assert (await sync_rows(user))["todos"] == [older_todo, newer_todo]
