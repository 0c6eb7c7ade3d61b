from typing import Any

from deskmate.core.context import Context
from deskmate.core.schemas import Empty
from deskmate.realtime.events import ClientEvent, SocketCaller
from deskmate.rooms.queries import get_member
from deskmate.rooms.schemas import RoomReference
from deskmate.video import service
from deskmate.video.schemas import SubscriberAnswer, VideoConfiguration, VideoLayers, VideoStart


async def get_configuration(
    context: Context, caller: SocketCaller, payload: RoomReference
) -> VideoConfiguration:
    await get_member(context, room_id=payload.room_id, user_id=caller.user.id)
    if context.settings.janus_url is None:
        raise service.VideoUnavailableError
    return VideoConfiguration.model_validate({"ice_servers": context.settings.janus_ice_servers})


async def start_video(context: Context, caller: SocketCaller, payload: VideoStart) -> Empty:
    await service.start_session(
        context, user_id=caller.user.id, socket_id=caller.socket_id, request=payload
    )
    return Empty()


async def forward_to_session(
    _context: Context, caller: SocketCaller, payload: SubscriberAnswer | VideoLayers
) -> Empty:
    service.forward_to_session(socket_id=caller.socket_id, payload=payload)
    return Empty()


async def stop_video(_context: Context, caller: SocketCaller, _payload: Empty) -> Empty:
    service.stop_session(socket_id=caller.socket_id)
    return Empty()


CLIENT_EVENTS: list[ClientEvent[Any, Any]] = [
    ClientEvent("video:configuration", RoomReference, VideoConfiguration, get_configuration),
    ClientEvent("video:start", VideoStart, Empty, start_video),
    ClientEvent("video:subscriberAnswer", SubscriberAnswer, Empty, forward_to_session),
    ClientEvent("video:layers", VideoLayers, Empty, forward_to_session),
    ClientEvent("video:stop", Empty, Empty, stop_video),
]
