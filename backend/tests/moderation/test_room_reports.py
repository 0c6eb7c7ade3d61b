import pytest

from tests.support.posts import list_queue, resolve_reports, send_report
from tests.support.rooms import create_room, join_room


@pytest.fixture
async def room_id(user):
    return await create_room(user)


@pytest.fixture
async def message_id(user, room_id, connect_socket):
    host = await join_room(user, await connect_socket(user), room_id)
    return (await host.call("room:message", kind="chat", text="Rude"))["data"]["id"]


async def test_reported_room_is_attributed_to_its_host(admin, other_user, room_id):
    await send_report(other_user, "room", room_id)

    [target] = await list_queue(admin)
    assert (target["author"]["nickname"], target["title"]) == ("Mei", "Early birds")


async def test_remove_closes_the_room(admin, other_user, room_id):
    await send_report(other_user, "room", room_id)

    await resolve_reports(admin, "room", room_id, "remove")

    assert (await other_user.client.get("/rooms")).json()["items"] == []


async def test_reported_message_shows_its_text(admin, other_user, message_id):
    await send_report(other_user, "message", message_id)

    assert [target["text"] for target in await list_queue(admin)] == ["Rude"]


async def test_remove_deletes_the_message(admin, user, other_user, room_id, message_id):
    await send_report(other_user, "message", message_id)

    await resolve_reports(admin, "message", message_id, "remove")

    assert (await user.client.get(f"/rooms/{room_id}/messages")).json()["items"] == []
