from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.core.events import Hook
from deskmate.core.jobs import Job
from deskmate.feature import Feature
from deskmate.realtime.signals import SocketDisconnected
from deskmate.rooms import membership, server_events
from deskmate.rooms.events import CLIENT_EVENTS
from deskmate.rooms.expiry import delete_old_rooms, expire_members_and_rooms
from deskmate.rooms.moderation import separate_blocked_users
from deskmate.rooms.router import router
from deskmate.users.signals import UserDeleting, UserSuspended


async def _mark_disconnected(context: Context, signal: SocketDisconnected) -> None:
    await membership.mark_disconnected(context, user_id=signal.user_id, socket_id=signal.socket_id)


async def _end_membership(context: Context, signal: UserSuspended | UserDeleting) -> None:
    await membership.end_membership(context, user_id=signal.user_id)


feature = Feature(
    routers=[router],
    client_events=CLIENT_EVENTS,
    server_events=[
        server_events.STATE_CHANGED,
        server_events.HOST_CHANGED,
        server_events.MEMBERSHIP_ENDED,
        server_events.MESSAGE_POSTED,
        server_events.ANSWER_MARKED_HELPFUL,
        server_events.MESSAGE_REMOVED,
    ],
    hooks=[
        Hook(SocketDisconnected, _mark_disconnected),
        Hook(UserBlocked, separate_blocked_users),
        Hook(UserSuspended, _end_membership),
        Hook(UserDeleting, _end_membership),
    ],
    jobs=[
        Job(expire_members_and_rooms, interval_seconds=5),
        Job(delete_old_rooms, interval_seconds=60 * 60),
    ],
)
