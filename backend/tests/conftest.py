"""One app and one throwaway database serve a whole test run. Each test starts with no rows."""

import asyncio
import socket
from dataclasses import dataclass
from uuid import UUID

import httpx
import pytest
import uvicorn
from hypothesis import settings as hypothesis_settings
from sqlalchemy import select, text

from deskmate.auth.tokens import issue_token
from deskmate.core.database import Table
from deskmate.core.settings import Settings
from deskmate.main import create_app
from deskmate.realtime.models import SocketConnection
from deskmate.server import UVICORN_OPTIONS
from deskmate.users.models import Role
from dev import users as dev_users
from dev.databases import create_throwaway_database
from tests.support.fakes import START_TIME, FakeClock, RecordingMailer
from tests.support.sockets import SocketClient, wait_until

pytest_plugins = ["tests.support.workers"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_addoption(parser):
    parser.addoption(
        "--examples",
        type=int,
        default=3,
        help="valid examples, and invalid examples, that tests/contract sends to each operation",
    )


@dataclass
class Account:
    """A signed-in user. `client` sends the user's token with every request."""

    id: UUID
    email: str
    nickname: str
    token: str
    client: httpx.AsyncClient


@pytest.fixture(scope="session")
def database_url():
    with create_throwaway_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=4,
        jwt_secret="test-secret-of-at-least-32-characters",
        jobs_enabled=False,
        leaderboard_time_zone="Asia/Shanghai",
        upload_directory=tmp_path_factory.mktemp("uploads"),
        redis_url=None,
        janus_url=None,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, RecordingMailer(), FakeClock())


@pytest.fixture(scope="session")
async def server_url(app):
    """Serve `app` on a loopback port, in the tests' own event loop."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, **UVICORN_OPTIONS))

    async def is_started():
        return server.started

    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(is_started)
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def resources(app, server_url):
    resources = app.state.resources
    resources.clock.now = START_TIME
    resources.mailer.mails.clear()
    deletes = "".join(
        f'DELETE FROM "{table.name}";' for table in Table.metadata.sorted_tables[::-1]
    )
    async with resources.open_context() as context:
        await context.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    return resources


@pytest.fixture
def clock(resources):
    return resources.clock


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture
def open_context(resources):
    """`async with open_context() as context:` calls services or arranges rows directly."""
    return resources.open_context


@pytest.fixture
def run_job(open_context):
    async def run(function):
        async with open_context() as context:
            await function(context)

    return run


@pytest.fixture
def create_client(app, resources):
    def create(token=None):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create


@pytest.fixture
def client(create_client):
    """An anonymous client."""
    return create_client()


@pytest.fixture
def create_user(open_context, create_client):
    """Create a signed-in `Account`. Keyword arguments set `password` or any column of `User`."""

    async def create(**columns):
        async with open_context() as context:
            user = await dev_users.create_user(context, **columns)
            token = await issue_token(context, user_id=user.id)
        return Account(user.id, user.email, user.nickname, token, create_client(token))

    return create


@pytest.fixture
async def user(create_user):
    return await create_user(nickname="Mei")


@pytest.fixture
async def other_user(create_user):
    return await create_user(nickname="Jun")


@pytest.fixture
async def admin(create_user):
    return await create_user(nickname="Admin", role=Role.ADMIN)


@pytest.fixture
async def connect_socket(server_url, resources):
    """Connect a `SocketClient` as `account`, to the test server unless `url` names another."""
    socket_clients = []

    async def connect(account, url=server_url):
        socket_client = SocketClient()
        socket_clients.append(socket_client)
        await socket_client.connect(url, account.token)
        return socket_client

    yield connect

    # The disconnect hooks must finish before the next test deletes their rows.
    socket_ids = [item.socket_id for item in socket_clients]

    async def are_disconnects_handled():
        async with resources.open_context() as context:
            result = await context.execute(
                select(SocketConnection.id).where(SocketConnection.id.in_(socket_ids))
            )
        return not result.all() and not resources.socket_server.manager.rooms.get("/")

    for socket_client in socket_clients:
        await socket_client.close()
    await wait_until(are_disconnects_handled)
