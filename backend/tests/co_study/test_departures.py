import pytest

from deskmate.auth.service import delete_user, set_suspension
from deskmate.co_study.departures import remove_expired_members
from tests.support.partners import block, get_statuses, join_co_study, send_co_study_event


@pytest.fixture
def disconnect_host(host_socket, guest_socket):
    async def disconnect():
        await host_socket.close()
        return await guest_socket.receive("costudy:status")

    return disconnect


async def test_host_role_passes_to_the_longest_present_member(
    other_user, admin, co_study, host_socket, guest_socket, connect_socket, clock
):
    clock.advance(seconds=1)
    await join_co_study(await connect_socket(admin), co_study)

    reply = await send_co_study_event(host_socket, "costudy:status", co_study, status="left")

    assert reply["data"]["hostId"] == str(other_user.id)


async def test_members_see_a_dropped_connection(disconnect_host):
    update = await disconnect_host()

    assert [member["isConnected"] for member in update["members"]] == [False, True]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(119, ["Mei", "Jun"]), (120, ["Jun"])])
async def test_dropped_host_keeps_membership_and_role_for_2_minutes(
    other_user, disconnect_host, clock, run_job, get_co_study, elapsed_seconds, expected
):
    await disconnect_host()

    clock.advance(seconds=elapsed_seconds)
    await run_job(remove_expired_members)

    detail = await get_co_study(other_user)
    assert list(get_statuses(detail)) == expected
    assert detail["hostId"] == detail["members"][0]["user"]["id"]


async def test_new_socket_resumes_the_membership(
    user, co_study, disconnect_host, connect_socket, clock, run_job, get_co_study
):
    await disconnect_host()

    await send_co_study_event(await connect_socket(user), "costudy:join", co_study)
    clock.advance(minutes=5)
    await run_job(remove_expired_members)

    detail = await get_co_study(user)
    assert (detail["hostId"], detail["members"][0]["isConnected"]) == (str(user.id), True)


async def test_expired_member_can_rejoin_without_the_code(
    user, co_study, disconnect_host, connect_socket, clock, run_job
):
    await disconnect_host()
    clock.advance(minutes=5)
    await run_job(remove_expired_members)

    reply = await send_co_study_event(await connect_socket(user), "costudy:join", co_study)

    assert list(get_statuses(reply["data"])) == ["Jun", "Mei"]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(1619, "focusing"), (1620, "left")])
async def test_locked_phone_stays_until_2_minutes_after_its_session(
    user, co_study, host_socket, clock, run_job, get_co_study, elapsed_seconds, expected
):
    await send_co_study_event(host_socket, "costudy:start", co_study)
    await send_co_study_event(
        host_socket, "costudy:status", co_study, status="focusing", lockedSeconds=1500
    )
    await host_socket.close()

    clock.advance(seconds=elapsed_seconds)
    await run_job(remove_expired_members)

    assert get_statuses(await get_co_study(user)) == {"Mei": expected}


async def test_block_removes_the_guest(user, other_user, guest_socket):
    await block(other_user, user)

    assert get_statuses(await guest_socket.receive("costudy:status")) == {"Mei": "waiting"}


async def test_blocked_guest_cannot_read_the_co_study(user, other_user, guest_socket, get_co_study):
    await block(user, other_user)

    assert (await get_co_study(other_user))["code"] == "co_study_not_member"


async def test_member_who_blocks_the_new_host_is_removed(
    other_user, admin, co_study, host_socket, guest_socket, connect_socket, clock
):
    clock.advance(seconds=1)
    await join_co_study(await connect_socket(admin), co_study)
    await block(admin, other_user)

    reply = await send_co_study_event(host_socket, "costudy:status", co_study, status="left")

    assert get_statuses(reply["data"]) == {"Jun": "waiting"}


async def test_suspension_of_the_host_passes_on_the_role(
    user, other_user, guest_socket, open_context
):
    async with open_context() as context:
        await set_suspension(context, user_id=user.id, is_suspended=True)

    assert (await guest_socket.receive("costudy:status"))["hostId"] == str(other_user.id)


async def test_deletion_of_the_host_passes_on_the_role(
    user, other_user, guest_socket, open_context
):
    async with open_context() as context:
        await delete_user(context, user=user)

    assert (await guest_socket.receive("costudy:status"))["hostId"] == str(other_user.id)
