from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskmate.core.schemas import Schema
from deskmate.rooms.schemas import MAX_CAPACITY

Sdp = Annotated[str, Field(min_length=1, max_length=128 * 1024)]


class IceServer(Schema):
    urls: list[str]
    username: str = ""
    credential: str = ""


class VideoConfiguration(Schema):
    ice_servers: list[IceServer]


class VideoConnection(Schema):
    """The app chooses `connection_id`, and ignores events about its earlier connections."""

    connection_id: UUID


class TileLayer(Schema):
    user_id: UUID
    layer: Annotated[int, Field(ge=0, le=2)]


class VideoLayers(Schema):
    """The tiles that are visible. No other member's video is forwarded."""

    layers: Annotated[list[TileLayer], Field(max_length=MAX_CAPACITY)]


class VideoStart(VideoConnection, VideoLayers):
    room_id: UUID
    sdp: Sdp


class SubscriberAnswer(Schema):
    sdp: Sdp


class PublisherAnswer(VideoConnection):
    sdp: str


class RemoteStream(Schema):
    mid: str
    user_id: UUID


class SubscriberOffer(VideoConnection):
    sdp: str
    streams: list[RemoteStream]
