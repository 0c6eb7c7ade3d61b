"""Operations on one VideoRoom. They need no local state, so any worker can moderate any room."""

from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from deskmate.video.janus import (
    NO_SUCH_FEED,
    NO_SUCH_ROOM,
    ROOM_EXISTS,
    JanusServer,
    JanusSession,
    JsonObject,
    MessageListener,
    PluginMessage,
    open_janus_session,
)

# Twice a room's largest capacity, since a replaced feed can outlive the start of its successor.
MAX_FEED_COUNT = 32
AUDIO_MID = "0"
VIDEO_MID = "1"


@dataclass(frozen=True)
class MediaRoom:
    """A feed is one member's outgoing media. Its id is random, and its `display` is the user id."""

    janus: JanusSession
    handle_id: int
    room_id: UUID

    async def send_request(
        self,
        request: str,
        fields: JsonObject | None = None,
        *,
        jsep: JsonObject | None = None,
        ignored_error_code: int | None = None,
    ) -> PluginMessage:
        body = {"request": request, "room": str(self.room_id), **(fields or {})}
        return await self.janus.send_message(
            self.handle_id, body, jsep=jsep, ignored_error_code=ignored_error_code
        )

    async def attach_handle(self) -> "MediaRoom":
        return MediaRoom(self.janus, await self.janus.attach_handle(), self.room_id)

    async def create_if_missing(self) -> None:
        options = {
            "publishers": MAX_FEED_COUNT,
            "videocodec": "vp8",
            "opus_dtx": True,
            # Ties each subscription to a feed, so that a kick also stops what the member receives.
            "require_pvtid": True,
            "fir_freq": 3,
        }
        await self.send_request("create", options, ignored_error_code=ROOM_EXISTS)

    async def destroy(self) -> None:
        await self.send_request("destroy", ignored_error_code=NO_SUCH_ROOM)

    async def kick_users(self, user_ids: Collection[UUID]) -> None:
        for feed_id in await self._list_feed_ids(user_ids):
            await self.send_request("kick", {"id": feed_id}, ignored_error_code=NO_SUCH_FEED)

    async def set_user_muted(self, user_id: UUID, *, is_muted: bool) -> None:
        for feed_id in await self._list_feed_ids([user_id]):
            await self.send_request(
                "moderate",
                {"id": feed_id, "mid": AUDIO_MID, "mute": is_muted},
                ignored_error_code=NO_SUCH_FEED,
            )

    async def _list_feed_ids(self, user_ids: Collection[UUID]) -> list[str]:
        reply = await self.send_request("listparticipants", ignored_error_code=NO_SUCH_ROOM)
        participants = reply.data.get("participants", [])
        return [item["id"] for item in participants if UUID(item["display"]) in user_ids]


@asynccontextmanager
async def open_media_room(
    server: JanusServer, room_id: UUID, listener: MessageListener = lambda _: None
) -> AsyncIterator[MediaRoom]:
    async with open_janus_session(server, listener) as janus:
        yield MediaRoom(janus, await janus.attach_handle(), room_id)
