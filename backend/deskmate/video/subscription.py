from deskmate.video.janus import NO_SUCH_FEED, JsonObject, PluginMessage
from deskmate.video.media_room import MediaRoom
from deskmate.video.schemas import RemoteStream, TileLayer


class Subscription:
    """Everything that one member receives, on one peer connection.

    It carries each feed's audio and video. Janus forwards the video of visible tiles only, so
    turning a page or enlarging a tile needs no negotiation.
    """

    def __init__(self, media_room: MediaRoom, *, private_id: int) -> None:
        self._media_room = media_room
        self._private_id = private_id
        self._feed_ids: set[str] = set()
        self._streams: list[JsonObject] = []

    async def add_feed(self, feed: JsonObject) -> PluginMessage | None:
        """Subscribe to `feed`. Janus defers its offer while an earlier one is unanswered."""
        if feed["id"] in self._feed_ids:
            return None
        reply = await self._media_room.send_request(
            "subscribe" if self._feed_ids else "join",
            {
                "ptype": "subscriber",
                "private_id": self._private_id,
                "streams": [{"feed": feed["id"]}],
            },
            ignored_error_code=NO_SUCH_FEED,
        )
        if "error_code" not in reply.data:
            self._feed_ids.add(feed["id"])
        return reply

    def update_streams(self, offer: PluginMessage) -> list[RemoteStream]:
        self._streams = [stream for stream in offer.data["streams"] if "feed_display" in stream]
        return [
            RemoteStream(mid=stream["mid"], user_id=stream["feed_display"])
            for stream in self._streams
        ]

    async def accept_answer(self, sdp: str) -> None:
        await self._media_room.send_request("start", jsep={"type": "answer", "sdp": sdp})

    async def apply_layers(self, layers: list[TileLayer]) -> None:
        layers_by_user_id = {str(tile.user_id): tile.layer for tile in layers}
        streams = [
            {
                "mid": stream["mid"],
                "send": stream["feed_display"] in layers_by_user_id,
                "substream": layers_by_user_id.get(stream["feed_display"], 0),
            }
            for stream in self._streams
            if stream["type"] == "video"
        ]
        if streams:
            await self._media_room.send_request("configure", {"streams": streams})
