"""One socket's connection to a room's media, held by the worker that holds the socket."""

import asyncio
import logging
from uuid import UUID, uuid4

from deskmate.core.context import Resources
from deskmate.core.errors import ApiError, InvalidInputError
from deskmate.core.events import PayloadT, ServerEvent
from deskmate.video import server_events
from deskmate.video.access import exclude_blocked_feeds, is_member_muted
from deskmate.video.janus import JanusError, JanusServer, JsonObject, PluginMessage
from deskmate.video.media_room import AUDIO_MID, VIDEO_MID, MediaRoom, open_media_room
from deskmate.video.schemas import (
    PublisherAnswer,
    SubscriberAnswer,
    SubscriberOffer,
    VideoConnection,
    VideoLayers,
    VideoStart,
)
from deskmate.video.subscription import Subscription

logger = logging.getLogger(__name__)

# None means that the Janus session has ended.
SessionInput = PluginMessage | SubscriberAnswer | VideoLayers | None


class VideoSession:
    """Handles the inputs from Janus and from the app in one task, in order.

    Any failure ends the session with `video:closed`, and the app then starts a new one.
    """

    def __init__(
        self,
        resources: Resources,
        server: JanusServer,
        *,
        user_id: UUID,
        socket_id: str,
        request: VideoStart,
    ) -> None:
        self._resources = resources
        self._server = server
        self._user_id = user_id
        self._socket_id = socket_id
        self._request = request
        self._connection_id = request.connection_id
        self._layers = request.layers
        self._inputs: asyncio.Queue[SessionInput] = asyncio.Queue()

    def enqueue_input(self, session_input: SessionInput) -> None:
        self._inputs.put_nowait(session_input)

    async def run(self) -> None:
        room_id = self._request.room_id
        try:
            async with open_media_room(self._server, room_id, self.enqueue_input) as media_room:
                subscription = await self._publish_feed(media_room)
                await self._handle_inputs(subscription)
        except (JanusError, ApiError) as error:
            logger.warning("Video session in room %s ended: %s", room_id, error)
        except Exception:
            logger.exception("Video session in room %s failed", room_id)
        await self._emit(
            server_events.CONNECTION_CLOSED, VideoConnection(connection_id=self._connection_id)
        )

    async def _publish_feed(self, media_room: MediaRoom) -> Subscription:
        await media_room.create_if_missing()
        await media_room.kick_users([self._user_id])
        joined = await media_room.send_request(
            "join", {"ptype": "publisher", "id": uuid4().hex, "display": str(self._user_id)}
        )
        published = await media_room.send_request(
            "publish", jsep={"type": "offer", "sdp": self._request.sdp, "rid_order": "lmh"}
        )
        # A mute addresses AUDIO_MID, so no other section may carry audio.
        sections = [(stream["mid"], stream["type"]) for stream in published.data["streams"]]
        if published.sdp is None or sections != [(AUDIO_MID, "audio"), (VIDEO_MID, "video")]:
            raise InvalidInputError(f"sdp must have one audio and one video section: {sections}")

        # Read after the feed exists: a concurrent mute or removal is then either visible here, or
        # finds the feed in Janus. No media flows until the app has the answer.
        async with self._resources.open_context(autocommit=True) as context:
            is_muted = await is_member_muted(
                context, room_id=media_room.room_id, user_id=self._user_id
            )
        if is_muted:
            await media_room.set_user_muted(self._user_id, is_muted=True)
        await self._emit(
            server_events.PUBLISHER_ANSWERED,
            PublisherAnswer(connection_id=self._connection_id, sdp=published.sdp),
        )

        self.enqueue_input(joined)
        return Subscription(await media_room.attach_handle(), private_id=joined.data["private_id"])

    async def _handle_inputs(self, subscription: Subscription) -> None:
        while True:
            match await self._inputs.get():
                case None | PluginMessage(data={"reason": "kicked"} | {"videoroom": "destroyed"}):
                    return
                case PluginMessage(data={"publishers": feeds}):
                    await self._subscribe_to_feeds(subscription, feeds)
                case PluginMessage(sdp=str(sdp)) as offer:
                    streams = subscription.update_streams(offer)
                    await subscription.apply_layers(self._layers)
                    await self._emit(
                        server_events.SUBSCRIBER_OFFERED,
                        SubscriberOffer(
                            connection_id=self._connection_id, sdp=sdp, streams=streams
                        ),
                    )
                case SubscriberAnswer(sdp=sdp):
                    await subscription.accept_answer(sdp)
                case VideoLayers(layers=layers):
                    self._layers = layers
                    await subscription.apply_layers(layers)

    async def _subscribe_to_feeds(
        self, subscription: Subscription, feeds: list[JsonObject]
    ) -> None:
        # Blocks are read each time, because one can be newer than this session.
        async with self._resources.open_context(autocommit=True) as context:
            feeds = await exclude_blocked_feeds(context, viewer_id=self._user_id, feeds=feeds)
        for feed in feeds:
            self._enqueue_offer(await subscription.add_feed(feed))

    def _enqueue_offer(self, reply: PluginMessage | None) -> None:
        if reply is not None and reply.sdp is not None:
            self.enqueue_input(reply)

    async def _emit(self, event: ServerEvent[PayloadT], payload: PayloadT) -> None:
        # The socket is on this worker, so the event need not pass through Redis.
        await self._resources.socket_server.emit(
            event.name, payload.model_dump(mode="json"), to=self._socket_id, ignore_queue=True
        )
