from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.core.events import Hook
from deskmate.feature import Feature
from deskmate.realtime.signals import SocketDisconnected
from deskmate.rooms.signals import MemberMuteChanged, MembershipEnded, RoomClosed
from deskmate.video import enforcement, server_events, service
from deskmate.video.events import CLIENT_EVENTS


async def _stop_session(_context: Context, signal: SocketDisconnected) -> None:
    service.stop_session(socket_id=signal.socket_id)


feature = Feature(
    client_events=CLIENT_EVENTS,
    server_events=[
        server_events.PUBLISHER_ANSWERED,
        server_events.SUBSCRIBER_OFFERED,
        server_events.CONNECTION_CLOSED,
    ],
    hooks=[
        Hook(SocketDisconnected, _stop_session),
        Hook(MembershipEnded, enforcement.kick_former_member),
        Hook(MemberMuteChanged, enforcement.apply_mute),
        Hook(RoomClosed, enforcement.destroy_media_room),
        Hook(UserBlocked, enforcement.reconnect_blocked_users),
    ],
)
