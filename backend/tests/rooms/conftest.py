import pytest

from tests.support.rooms import Member, create_room, join_room
from tests.support.video import janus  # noqa: F401


@pytest.fixture
async def room_id(user):
    return await create_room(user)


@pytest.fixture
def create_visitor(create_user, connect_socket):
    """Create a connected user who has not joined `room_id`."""

    async def create(room_id, **columns):
        account = await create_user(**columns)
        return Member(account, await connect_socket(account), room_id)

    return create


@pytest.fixture
async def host(user, connect_socket, room_id):
    return await join_room(user, await connect_socket(user), room_id)


@pytest.fixture
async def guest(other_user, connect_socket, host):
    return await join_room(other_user, await connect_socket(other_user), host.room_id)


@pytest.fixture
async def second_guest(create_visitor, guest):
    visitor = await create_visitor(guest.room_id, nickname="Kai")
    return await join_room(visitor.account, visitor.socket, guest.room_id)


@pytest.fixture
async def visitor(create_visitor, host):
    return await create_visitor(host.room_id, nickname="Noor")
