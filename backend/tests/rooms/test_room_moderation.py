from uuid import UUID

import pytest

from deskmate.rooms.moderation import close_room
from tests.support.rooms import get_nicknames


async def is_muted(member):
    members = (await member.get_state())["members"]
    return next(item["isMutedByHost"] for item in members if item["user"]["id"] == member.id)


async def block(blocker, blocked):
    await blocker.account.client.put(f"/blocks/{blocked.id}")


@pytest.mark.parametrize("event", ["room:mute", "room:remove", "room:close"])
async def test_only_the_host_can_moderate(host, guest, event):
    assert await guest.get_error_code(event, userId=host.id, isMuted=True) == "not_room_host"


async def test_host_cannot_remove_a_non_member(host, visitor):
    assert await host.get_error_code("room:remove", userId=visitor.id) == "room_member_not_found"


async def test_mute_survives_leaving_and_rejoining(host, guest):
    await host.call("room:mute", userId=guest.id, isMuted=True)

    await guest.call("room:leave")

    assert await is_muted(guest)


async def test_host_can_lift_a_mute(host, guest):
    await host.call("room:mute", userId=guest.id, isMuted=True)

    await host.call("room:mute", userId=guest.id, isMuted=False)

    assert not await is_muted(guest)


async def test_becoming_the_host_lifts_a_mute(host, guest):
    await host.call("room:mute", userId=guest.id, isMuted=True)

    await host.call("room:leave")

    assert not await is_muted(guest)


async def test_removed_member_is_told_and_cannot_rejoin(host, guest):
    await host.call("room:remove", userId=guest.id)

    assert (await guest.socket.receive("room:leave"))["reason"] == "removed"
    assert await guest.get_error_code("room:join") == "removed_from_room"


async def test_closing_ejects_every_member(host, guest):
    await host.call("room:close")

    assert (await guest.socket.receive("room:leave"))["reason"] == "closed"
    assert await guest.get_error_code("room:join") == "room_closed"


async def test_admin_closing_ejects_the_host(host, open_context):
    async with open_context() as context:
        await close_room(context, room_id=UUID(host.room_id))

    assert (await host.socket.receive("room:leave"))["reason"] == "closed"


async def test_user_who_blocks_the_host_cannot_join(host, visitor):
    await block(visitor, host)

    assert await visitor.get_error_code("room:join") == "room_unavailable"


async def test_member_leaves_when_the_host_blocks_them(host, guest):
    await block(host, guest)

    assert get_nicknames(await host.get_state()) == ["Mei"]


async def test_member_leaves_when_they_block_the_host(host, guest):
    await block(guest, host)

    assert get_nicknames(await host.get_state()) == ["Mei"]


async def test_member_leaves_when_hosting_passes_to_their_blocker(host, guest, second_guest):
    await block(guest, second_guest)

    await host.call("room:leave")

    assert get_nicknames(await guest.get_state()) == ["Jun"]
