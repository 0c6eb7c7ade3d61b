"""The production entry point as a process: SIGKILL, SIGTERM and its logs."""

import asyncio
import json
import signal
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import httpx
import pytest
from sqlalchemy import text

from deskmate.realtime.connections import count_sockets
from dev.processes import run_processes
from dev.users import DEFAULT_PASSWORD
from tests.support.rows import build_session, build_todo, sync_rows
from tests.support.sockets import wait_until
from tests.support.workers import Worker


@pytest.fixture
async def worker(settings, tmp_path, clock):
    clock.now = datetime.now(UTC)
    process = Worker(settings, tmp_path)
    async with run_processes(process):
        yield process


@pytest.fixture
def suspend_upload(open_context):
    """Start an upload, and hold it after its to-dos are written and before its sessions are."""

    async def is_upload_waiting():
        async with open_context() as context:
            return (await context.execute(text(SELECT_WAITING_LOCK))).first()

    @asynccontextmanager
    async def suspend(worker, user, rows):
        async with open_context() as context:
            await context.execute(text("LOCK TABLE focus_sessions IN SHARE MODE"))
            upload = asyncio.create_task(
                worker.request(user, "POST", "/sync", json={"cursor": 0, **rows})
            )
            await wait_until(is_upload_waiting)
            yield upload

    return suspend


SELECT_WAITING_LOCK = """
SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = database
WHERE datname = current_database() AND relation = 'focus_sessions'::regclass AND NOT granted
"""


async def test_sigkill_during_sync_loses_and_duplicates_nothing(worker, user, suspend_upload):
    acknowledged_todo = build_todo()
    rows = {"todos": [build_todo()], "sessions": [build_session()]}
    await worker.request(user, "POST", "/sync", json={"cursor": 0, "todos": [acknowledged_todo]})

    async with suspend_upload(worker, user, rows) as upload:
        await worker.kill()
    with pytest.raises(httpx.TransportError):
        await upload
    after_kill = await sync_rows(user)
    await worker.start()
    await worker.request(user, "POST", "/sync", json={"cursor": 1, **rows})
    after_retry = await sync_rows(user)

    assert (after_kill["todos"], after_kill["sessions"]) == ([acknowledged_todo], [])
    assert after_retry["todos"] == [acknowledged_todo, *rows["todos"]]
    assert after_retry["sessions"] == rows["sessions"]


async def test_sigterm_closes_sockets_and_finishes_requests(
    worker, user, other_user, suspend_upload, connect_socket, open_context
):
    socket = await connect_socket(other_user, worker.url)

    async with suspend_upload(worker, user, {"sessions": [build_session()]}) as upload:
        worker.process.send_signal(signal.SIGTERM)
        await socket.receive("disconnect")
    await worker.process.wait()

    assert (await upload).status_code == 200
    assert '"level": "ERROR"' not in worker.log_path.read_text()
    async with open_context() as context:
        assert await count_sockets(context, user_id=other_user.id) == 0


async def test_log_is_json_with_request_ids_and_no_secrets(workers, user, connect_socket):
    worker = workers[0]
    credentials = {"email": user.email, "password": DEFAULT_PASSWORD}
    await connect_socket(user, worker.url)
    await worker.request(None, "POST", "/auth/code", json={"email": user.email})
    sign_in = await worker.request(None, "POST", "/auth/password", json=credentials)
    await worker.request(user, "GET", "/me", params={"search": "private words"})

    log = worker.log_path.read_text()
    entries = {entry["requestId"]: entry for entry in map(json.loads, log.splitlines())}

    entry = entries[sign_in.headers["X-Request-Id"]]
    assert (entry["method"], entry["path"], entry["status"]) == ("POST", "/auth/password", 200)
    secrets = [user.email, DEFAULT_PASSWORD, user.token, sign_in.json()["token"], "private"]
    assert [secret for secret in secrets if secret in log] == []
