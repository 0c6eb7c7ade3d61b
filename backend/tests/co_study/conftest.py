import pytest

from tests.support.partners import create_co_study, join_co_study


@pytest.fixture
async def host_socket(user, connect_socket):
    return await connect_socket(user)


@pytest.fixture
async def other_socket(other_user, connect_socket):
    return await connect_socket(other_user)


@pytest.fixture
async def co_study(host_socket):
    """Hosted by Mei, who is alone in it."""
    return await create_co_study(host_socket)


@pytest.fixture
async def guest_socket(co_study, host_socket, other_socket, clock):
    """Jun's socket, after he has joined. Neither member has an unread event."""
    clock.advance(seconds=1)
    await join_co_study(other_socket, co_study)
    await host_socket.drain("costudy:status")
    await other_socket.drain("costudy:status")
    return other_socket


@pytest.fixture
def get_co_study(co_study):
    async def get(account):
        return (await account.client.get(f"/co-studies/{co_study['id']}")).json()

    return get
