import pytest

from tests.support.partners import PRESET, get_statuses, send_co_study_event

COUNTDOWN = PRESET | {"timingMode": "countdown", "targetMinutes": 45}


async def test_members_receive_the_preset_that_the_host_picks(co_study, host_socket, guest_socket):
    await send_co_study_event(host_socket, "costudy:preset", co_study, preset=COUNTDOWN)

    assert (await guest_socket.receive("costudy:status"))["preset"] == COUNTDOWN


async def test_preset_is_fixed_after_the_start(co_study, host_socket):
    await send_co_study_event(host_socket, "costudy:start", co_study)

    reply = await send_co_study_event(host_socket, "costudy:preset", co_study, preset=COUNTDOWN)

    assert reply["error"]["code"] == "co_study_started"


async def test_members_receive_the_start(co_study, host_socket, guest_socket):
    await send_co_study_event(host_socket, "costudy:start", co_study)

    assert (await guest_socket.receive("costudy:status"))["startedAt"] == "2027-01-13T04:00:01Z"


@pytest.mark.parametrize("event", ["costudy:start", "costudy:preset"])
async def test_only_the_host_starts_or_picks_the_preset(co_study, guest_socket, event):
    reply = await send_co_study_event(guest_socket, event, co_study, preset=COUNTDOWN)

    assert reply["error"]["code"] == "co_study_not_host"


async def test_members_receive_each_status_in_order(co_study, host_socket, guest_socket):
    await send_co_study_event(host_socket, "costudy:start", co_study)

    for status in ("focusing", "paused", "left"):
        await send_co_study_event(guest_socket, "costudy:status", co_study, status=status)

    updates = await host_socket.drain("costudy:status")
    statuses = [get_statuses(update)["Jun"] for update in updates]
    assert statuses == ["waiting", "focusing", "paused", "left"]
    assert [update["revision"] for update in updates] == [3, 4, 5, 6]


async def test_status_before_the_start_is_refused(co_study, guest_socket):
    reply = await send_co_study_event(guest_socket, "costudy:status", co_study, status="focusing")

    assert reply["error"]["code"] == "co_study_not_started"


async def test_status_of_a_non_member_is_refused_and_reaches_nobody(
    co_study, host_socket, other_socket
):
    await host_socket.drain("costudy:status")

    reply = await send_co_study_event(other_socket, "costudy:status", co_study, status="left")

    assert reply["error"]["code"] == "co_study_not_member"
    assert await host_socket.drain("costudy:status") == []


async def test_malformed_status_is_refused_and_reaches_nobody(co_study, host_socket, guest_socket):
    reply = await send_co_study_event(guest_socket, "costudy:status", co_study, status="asleep")

    assert reply["error"]["code"] == "invalid_input"
    assert await host_socket.drain("costudy:status") == []


async def test_closed_co_study_tells_who_took_part(
    user, co_study, host_socket, guest_socket, get_co_study
):
    await send_co_study_event(host_socket, "costudy:start", co_study)
    for socket in (host_socket, guest_socket):
        for status in ("focusing", "left"):
            await send_co_study_event(socket, "costudy:status", co_study, status=status)

    detail = await get_co_study(user)

    assert (detail["state"], get_statuses(detail)) == ("closed", {"Mei": "left", "Jun": "left"})
