import pytest

from tests.support.partners import PRESET, block, follow, get_statuses, send_co_study_event


async def invite(socket, co_study, invitee):
    return await send_co_study_event(socket, "costudy:invite", co_study, userId=str(invitee.id))


async def list_invitations(account):
    return (await account.client.get("/co-study-invitations")).json()["items"]


@pytest.fixture
async def invitee_socket(user, other_user, co_study, host_socket, other_socket):
    await follow(user, other_user)
    await invite(host_socket, co_study, other_user)
    return other_socket


async def test_invitation_is_sent_and_listed(user, other_user, co_study, invitee_socket):
    expected = {
        "coStudyId": co_study["id"],
        "inviter": {"id": str(user.id), "nickname": "Mei"},
        "preset": PRESET,
    }

    assert await invitee_socket.receive("costudy:invite") == expected
    assert await list_invitations(other_user) == [expected]


async def test_match_can_be_invited_without_a_follow(user, create_user, co_study, host_socket):
    await user.client.patch("/me", json={"interests": ["law"]})
    match = await create_user(interests=["law"])

    reply = await invite(host_socket, co_study, match)

    assert reply["data"]["inviteeIds"] == [str(match.id)]


async def test_unrelated_user_cannot_be_invited(other_user, co_study, host_socket):
    reply = await invite(host_socket, co_study, other_user)

    assert reply["error"]["code"] == "co_study_not_partner"


async def test_non_member_cannot_invite(other_user, admin, co_study, other_socket):
    await follow(other_user, admin)

    reply = await invite(other_socket, co_study, admin)

    assert reply["error"]["code"] == "co_study_not_member"


async def test_joining_ends_the_invitation(other_user, co_study, invitee_socket):
    reply = await send_co_study_event(invitee_socket, "costudy:join", co_study)

    assert get_statuses(reply["data"]) == {"Mei": "waiting", "Jun": "waiting"}
    assert await list_invitations(other_user) == []


async def test_declined_invitation_is_not_repeated(
    other_user, co_study, host_socket, invitee_socket
):
    await send_co_study_event(invitee_socket, "costudy:decline", co_study)

    await invite(host_socket, co_study, other_user)

    assert len(await invitee_socket.drain("costudy:invite")) == 1
    assert await list_invitations(other_user) == []


async def test_closing_withdraws_the_invitation(other_user, co_study, host_socket, invitee_socket):
    await send_co_study_event(host_socket, "costudy:status", co_study, status="left")

    assert await invitee_socket.receive("costudy:withdraw") == {"coStudyId": co_study["id"]}
    assert await list_invitations(other_user) == []


async def test_block_withdraws_the_invitation(user, other_user, invitee_socket):
    await block(other_user, user)

    assert await list_invitations(other_user) == []


async def test_guest_cannot_reach_a_user_who_blocks_the_host(
    user, other_user, admin, co_study, guest_socket
):
    await follow(other_user, admin)
    await block(admin, user)

    await invite(guest_socket, co_study, admin)

    assert await list_invitations(admin) == []
