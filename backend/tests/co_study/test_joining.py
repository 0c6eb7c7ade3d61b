import pytest

from tests.support.partners import (
    PRESET,
    block,
    create_co_study,
    get_statuses,
    join_co_study,
    send_co_study_event,
)


def build_wrong_code(co_study):
    return {"code": f"{(int(co_study['code']) + 1) % 1_000_000:06}"}


async def test_creator_hosts_a_lobby_with_the_preset(user, co_study):
    assert (co_study["hostId"], co_study["preset"]) == (str(user.id), PRESET)
    assert get_statuses(co_study) == {"Mei": "waiting"}


async def test_host_sees_a_member_join(co_study, host_socket, other_socket):
    await join_co_study(other_socket, co_study)

    updates = await host_socket.drain("costudy:status")

    assert get_statuses(updates[-1]) == {"Mei": "waiting", "Jun": "waiting"}


async def test_code_may_have_full_width_digits_and_spaces(co_study, other_socket):
    typed_code = " ".join(chr(ord("０") + int(digit)) for digit in co_study["code"])

    acknowledgement = await other_socket.call("costudy:join", {"code": typed_code})

    assert acknowledgement["data"]["id"] == co_study["id"]


async def test_wrong_code_is_refused(co_study, other_socket):
    acknowledgement = await other_socket.call("costudy:join", build_wrong_code(co_study))

    assert acknowledgement["error"]["code"] == "co_study_wrong_code"


async def test_code_expires_when_the_last_member_leaves(co_study, host_socket, other_socket):
    await send_co_study_event(host_socket, "costudy:status", co_study, status="left")

    acknowledgement = await join_co_study(other_socket, co_study)

    assert acknowledgement["error"]["code"] == "co_study_closed"


async def test_ninth_member_is_refused(co_study, create_user, connect_socket):
    sockets = [await connect_socket(await create_user()) for _ in range(8)]

    acknowledgements = [await join_co_study(socket, co_study) for socket in sockets]

    assert all(acknowledgement["ok"] for acknowledgement in acknowledgements[:7])
    assert acknowledgements[7]["error"]["code"] == "co_study_full"


async def test_right_code_is_refused_after_10_wrong_ones(co_study, other_socket):
    for _ in range(10):
        await other_socket.call("costudy:join", build_wrong_code(co_study))

    acknowledgement = await join_co_study(other_socket, co_study)

    assert acknowledgement["error"]["code"] == "too_many_wrong_codes"


async def test_right_codes_do_not_count_toward_the_limit(co_study, other_socket):
    acknowledgements = [await join_co_study(other_socket, co_study) for _ in range(11)]

    assert acknowledgements[-1]["ok"] is True


async def test_joining_by_id_needs_an_invitation(co_study, other_socket):
    acknowledgement = await send_co_study_event(other_socket, "costudy:join", co_study)

    assert acknowledgement["error"]["code"] == "co_study_unavailable"


@pytest.mark.parametrize("is_host_blocker", [True, False])
async def test_block_with_the_host_prevents_joining(
    user, other_user, co_study, other_socket, is_host_blocker
):
    await (block(user, other_user) if is_host_blocker else block(other_user, user))

    acknowledgement = await join_co_study(other_socket, co_study)

    assert acknowledgement["error"]["code"] == "co_study_unavailable"


async def test_entering_another_co_study_leaves_the_first(user, guest_socket, get_co_study):
    await create_co_study(guest_socket)

    assert get_statuses(await get_co_study(user)) == {"Mei": "waiting"}


async def test_late_joiner_learns_that_it_has_started(co_study, host_socket, other_socket):
    await send_co_study_event(host_socket, "costudy:start", co_study)

    acknowledgement = await join_co_study(other_socket, co_study)

    assert acknowledgement["data"]["startedAt"] == "2027-01-13T04:00:00Z"


async def test_non_member_cannot_read_the_co_study(other_user, get_co_study):
    assert (await get_co_study(other_user))["code"] == "co_study_not_member"
