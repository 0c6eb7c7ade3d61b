import json
import subprocess
import sys
from datetime import datetime, timedelta

import httpx
import pytest

from deskmate.core.settings import BACKEND_DIRECTORY
from dev.demo.accounts import ACCOUNTS_PATH
from dev.processes import ListeningProcess, find_free_port, run_processes

COMMAND = [sys.executable, "-m", "dev", "--host", "127.0.0.1"]


@pytest.fixture(scope="module")
async def dev_client(tmp_path_factory):
    port = find_free_port()
    process = ListeningProcess(
        [*COMMAND, "--throwaway-database"],
        port=port,
        log_path=tmp_path_factory.mktemp("dev") / "server.log",
        environment={"API_PORT": str(port)},
    )
    async with (
        run_processes(process),
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        yield client


@pytest.mark.parametrize(
    "account", json.loads(ACCOUNTS_PATH.read_bytes()), ids=lambda a: a["email"]
)
async def test_each_test_login_signs_in_with_its_role(dev_client, account):
    response = await dev_client.post("/auth/password", json=account)

    assert response.json()["user"]["role"] == account["role"]


async def test_sign_in_code_route_returns_the_mailed_code(dev_client):
    email = {"email": "new@example.com"}
    await dev_client.post("/auth/code", json=email)

    code = (await dev_client.get("/dev/sign-in-code", params=email)).json()

    assert (await dev_client.post("/auth/verify", json=email | code)).status_code == 200


async def test_clock_offset_header_shifts_only_its_own_request(dev_client):
    shifted = await dev_client.get("/time", headers={"X-Dev-Clock-Offset-Ms": "864000000"})
    unshifted = await dev_client.get("/time")

    times = [datetime.fromisoformat(response.json()["now"]) for response in (shifted, unshifted)]

    assert round((times[0] - times[1]) / timedelta(days=1)) == 10


async def test_production_app_has_no_dev_routes(client):
    assert (await client.post("/dev/users", json={})).status_code == 404


def test_missing_postgresql_is_reported_in_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/deskmate")

    result = subprocess.run(COMMAND, cwd=BACKEND_DIRECTORY, capture_output=True, text=True)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.endswith("start PostgreSQL, or set DATABASE_URL in .env.")
