import asyncio
from uuid import UUID

import pytest

from deskmate.video.janus import JanusServer, PluginMessage
from deskmate.video.media_room import open_media_room
from deskmate.video.service import forward_to_session
from deskmate.video.subscription import Subscription
from tests.support.rooms import join_room
from tests.support.sockets import TIMEOUT_SECONDS, wait_until
from tests.support.video import build_offer, publish_video, request_video


@pytest.fixture
def janus_server(janus, settings, monkeypatch):
    monkeypatch.setattr(settings, "janus_url", janus.url)
    monkeypatch.setattr(settings, "janus_api_secret", janus.api_secret)
    return JanusServer(janus.url, janus.api_secret)


@pytest.fixture
async def receive_moderation(janus_server, room_id):
    """Join the media room as an observer, to whom Janus announces each mute."""
    moderations = asyncio.Queue()

    def listen(message):
        if message and "moderation" in message.data:
            moderations.put_nowait((message.data["mid"], message.data["moderation"]))

    async with open_media_room(janus_server, UUID(room_id), listen) as media_room:
        await media_room.create_if_missing()
        await media_room.send_request("join", {"ptype": "publisher", "display": str(UUID(int=0))})
        yield lambda: asyncio.wait_for(moderations.get(), TIMEOUT_SECONDS)


async def count_feeds(janus_server, room_id):
    async with open_media_room(janus_server, UUID(room_id)) as media_room:
        return len((await media_room.send_request("listparticipants")).data["participants"])


async def test_video_is_unavailable_without_janus(host):
    assert await host.get_error_code("video:configuration") == "video_unavailable"


async def test_member_gets_an_answer_to_their_offer(janus_server, host):
    assert "a=rtpmap:96 VP8/90000" in (await publish_video(host))["sdp"]


async def test_non_member_cannot_start_video(janus_server, visitor):
    assert (await request_video(visitor))["error"]["code"] == "not_room_member"


async def test_replaced_socket_cannot_start_video(janus_server, host, connect_socket):
    await join_room(host.account, await connect_socket(host.account), host.room_id)

    assert (await request_video(host))["error"]["code"] == "not_room_member"


@pytest.mark.parametrize(
    "sdp", ["not SDP", build_offer(["audio", "video", "audio"])], ids=["malformed", "extra audio"]
)
async def test_invalid_offer_gets_no_answer(janus_server, host, sdp):
    await request_video(host, sdp)

    await host.socket.receive("video:closed")
    assert await host.socket.drain("video:publisherAnswer") == []


async def test_starting_again_replaces_the_feed(janus_server, host):
    await publish_video(host)

    await publish_video(host)

    assert await count_feeds(janus_server, host.room_id) == 1


async def test_dropped_socket_ends_the_feed(janus_server, host):
    await publish_video(host)

    await host.socket.close()

    async def has_no_feed():
        return await count_feeds(janus_server, host.room_id) == 0

    assert await wait_until(has_no_feed)


async def test_mute_is_applied_at_the_media_server(receive_moderation, host, guest):
    await publish_video(guest)

    await host.call("room:mute", userId=guest.id, isMuted=True)

    assert await receive_moderation() == ("0", "muted")


async def test_mute_is_applied_again_to_a_new_feed(receive_moderation, host, guest):
    await host.call("room:mute", userId=guest.id, isMuted=True)

    await publish_video(guest)

    assert await receive_moderation() == ("0", "muted")


@pytest.mark.parametrize("event", ["room:remove", "room:close"])
async def test_moderation_ends_the_members_session(janus_server, host, guest, event):
    answer = await publish_video(guest)

    await host.call(event, userId=guest.id)

    assert (await guest.socket.receive("video:closed"))["connectionId"] == answer["connectionId"]


async def test_block_between_guests_restarts_their_sessions(janus_server, guest, second_guest):
    answer = await publish_video(guest)

    await second_guest.account.client.put(f"/blocks/{guest.id}")

    assert (await guest.socket.receive("video:closed"))["connectionId"] == answer["connectionId"]


async def test_member_receives_no_feed_of_a_user_who_blocked_them_before_joining(
    janus_server, host, guest, visitor, monkeypatch
):
    subscribed_user_ids = asyncio.Queue()

    async def record_feed(_subscription, feed):
        subscribed_user_ids.put_nowait(feed["display"])

    monkeypatch.setattr(Subscription, "add_feed", record_feed)
    await publish_video(guest)
    await visitor.account.client.put(f"/blocks/{guest.id}")
    await visitor.call("room:join")

    # Janus announces a feed only once its media flows, so the test supplies the announcement.
    feeds = [{"id": "a", "display": visitor.id}, {"id": "b", "display": host.id}]
    forward_to_session(
        socket_id=guest.socket.socket_id, payload=PluginMessage({"publishers": feeds})
    )

    assert await asyncio.wait_for(subscribed_user_ids.get(), TIMEOUT_SECONDS) == host.id


async def test_video_starts_again_after_janus_restarts(janus, janus_server, host):
    await publish_video(host)

    janus.stop()
    await host.socket.receive("video:closed")
    await asyncio.to_thread(janus.start)

    assert "a=recvonly" in (await publish_video(host))["sdp"]


async def test_host_can_remove_a_member_while_janus_is_down(host, guest, settings, monkeypatch):
    monkeypatch.setattr(settings, "janus_url", "ws://127.0.0.1:0")

    assert await host.get_error_code("room:remove", userId=guest.id) is None
