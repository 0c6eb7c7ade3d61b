import asyncio

from deskmate.auth.service import set_suspension
from deskmate.rooms.expiry import delete_old_rooms, expire_members_and_rooms
from deskmate.rooms.models import Room
from deskmate.users.signals import UserDeleting
from tests.support.rooms import Member, create_room, get_nicknames, join_room


async def drop_socket(member, *, observer):
    await observer.socket.drain("room:state")
    await member.socket.close()
    return await observer.socket.receive("room:state")


async def is_room_open(account, room_id):
    return (await account.client.get(f"/rooms/{room_id}")).status_code == 200


async def test_join_room_rejects_third_member_at_capacity_2(user, create_visitor):
    room_id = await create_room(user, capacity=2)
    await (await create_visitor(room_id)).call("room:join")

    reply = await (await create_visitor(room_id)).call("room:join")

    assert reply["error"] == {"code": "room_full", "message": "Room full"}


async def test_simultaneous_joins_fill_exactly_the_capacity(room_id, create_visitor):
    visitors = [await create_visitor(room_id) for _ in range(8)]

    codes = await asyncio.gather(*(visitor.get_error_code("room:join") for visitor in visitors))

    assert (codes.count(None), codes.count("room_full")) == (3, 5)


async def test_private_room_admits_only_with_its_code(user, connect_socket, create_visitor):
    room_id = await create_room(user, isPrivate=True)
    host = await join_room(user, await connect_socket(user), room_id)
    code = (await host.get_state())["code"]
    visitor = await create_visitor(room_id)

    assert await visitor.get_error_code("room:join") == "wrong_room_code"
    assert await visitor.get_error_code("room:join", code=code) is None


async def test_joining_another_room_leaves_the_first(host, guest, create_user):
    await join_room(guest.account, guest.socket, await create_room(await create_user()))

    assert get_nicknames(await host.get_state()) == ["Mei"]


async def test_refused_join_keeps_the_current_membership(host, guest, create_user):
    private_room_id = await create_room(await create_user(), isPrivate=True)

    await Member(guest.account, guest.socket, private_room_id).call("room:join")

    assert get_nicknames(await host.get_state()) == ["Mei", "Jun"]


async def test_second_device_takes_the_membership_over(host, connect_socket):
    second_device = await join_room(host.account, await connect_socket(host.account), host.room_id)

    assert (await host.socket.receive("room:leave"))["reason"] == "otherDevice"
    assert get_nicknames(await second_device.get_state()) == ["Mei"]


async def test_hosting_passes_to_the_longest_present_member(host, guest, second_guest):
    await host.call("room:leave")

    assert (await second_guest.socket.receive("room:host"))["hostId"] == guest.id


async def test_first_to_join_an_empty_room_becomes_its_host(host, visitor):
    await host.call("room:leave")

    assert (await visitor.get_state())["hostId"] == visitor.id


async def test_deleting_the_hosts_account_passes_hosting_on(host, guest, open_context):
    async with open_context() as context:
        await context.publish(UserDeleting(host.account.id))

    assert (await guest.get_state())["hostId"] == guest.id


async def test_suspension_ends_the_membership_at_once(host, guest, open_context):
    async with open_context() as context:
        await set_suspension(context, user_id=guest.account.id, is_suspended=True)

    assert get_nicknames(await host.get_state()) == ["Mei"]


async def test_dropped_host_keeps_the_role_for_119_seconds(host, guest, clock, run_job):
    await drop_socket(host, observer=guest)
    clock.advance(seconds=119)

    await run_job(expire_members_and_rooms)

    state = await guest.get_state()
    assert (state["hostId"], state["members"][0]["isConnected"]) == (host.id, False)


async def test_dropped_host_loses_the_membership_after_120_seconds(host, guest, clock, run_job):
    await drop_socket(host, observer=guest)
    clock.advance(seconds=120)

    await run_job(expire_members_and_rooms)

    state = await guest.get_state()
    assert (state["hostId"], get_nicknames(state)) == (guest.id, ["Jun"])


async def test_reconnected_member_does_not_expire(host, guest, clock, run_job, connect_socket):
    await drop_socket(guest, observer=host)
    await join_room(guest.account, await connect_socket(guest.account), guest.room_id)
    clock.advance(minutes=10)

    await run_job(expire_members_and_rooms)

    assert get_nicknames(await host.get_state()) == ["Mei", "Jun"]


async def test_empty_room_closes_after_120_seconds(host, clock, run_job):
    await host.call("room:leave")

    clock.advance(seconds=119)
    await run_job(expire_members_and_rooms)
    assert await is_room_open(host.account, host.room_id)

    clock.advance(seconds=1)
    await run_job(expire_members_and_rooms)
    assert await host.get_error_code("room:join") == "room_closed"


async def test_rejoining_an_empty_room_keeps_it_open(host, clock, run_job):
    await host.call("room:leave")
    await host.call("room:join")
    clock.advance(minutes=10)

    await run_job(expire_members_and_rooms)

    assert await is_room_open(host.account, host.room_id)


async def test_closed_room_is_deleted_after_30_days(host, clock, run_job, open_context):
    await host.call("room:close")
    clock.advance(days=30)

    await run_job(delete_old_rooms)

    async with open_context() as context:
        assert await context.session.get(Room, host.room_id) is None


async def test_late_joiner_sees_a_timer_with_its_age(host, visitor, clock):
    timer = {"status": "focusing", "displaySeconds": 1500, "isCountingDown": True}
    await host.call("room:status", status={"isCameraOn": True, "timer": timer})
    clock.advance(seconds=90)

    member = (await visitor.get_state())["members"][0]

    assert member["status"] == {"isCameraOn": True, "isMicrophoneOn": False, "timer": timer}
    assert member["statusAgeSeconds"] == 90


async def test_non_member_cannot_report_a_status(visitor):
    assert await visitor.get_error_code("room:status", status={}) == "not_room_member"
