from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.schemas import Empty
from deskmate.partners.models import Follow
from deskmate.partners.signals import FollowChanged
from deskmate.presence.models import Presence
from deskmate.presence.schemas import PresenceReport
from deskmate.presence.visibility import resend_presence, send_presence
from deskmate.realtime.events import SocketCaller
from deskmate.realtime.signals import SocketDisconnected
from deskmate.users.signals import ProfileUpdated, UserDeleting, UserSuspended

_NOT_FOCUSING = {"focusing_since": None, "socket_id": None, "expires_at": None}

_insert_presence = insert(Presence)
_UPSERT_FOCUS = _insert_presence.on_conflict_do_update(
    index_elements=[col(Presence.user_id)],
    set_={name: _insert_presence.excluded[name] for name in _NOT_FOCUSING},
)
_UPSERT_ROOM = _insert_presence.on_conflict_do_update(
    index_elements=[col(Presence.user_id)],
    set_={"in_room_since": _insert_presence.excluded.in_room_since},
)


async def report_presence(context: Context, caller: SocketCaller, report: PresenceReport) -> Empty:
    values: dict[str, object] = {"user_id": caller.user.id, **_NOT_FOCUSING}
    if report.is_focusing:
        values["focusing_since"] = context.now - timedelta(seconds=report.elapsed_seconds)
        if report.locked_seconds is None:
            values["socket_id"] = caller.socket_id
        else:
            values["expires_at"] = context.now + timedelta(seconds=report.locked_seconds)
    await context.execute(_UPSERT_FOCUS, values)
    await send_presence(context, user_id=caller.user.id)
    return Empty()


async def set_room_presence(context: Context, *, user_id: UUID, is_in_room: bool) -> None:
    in_room_since = context.now if is_in_room else None
    await context.execute(_UPSERT_ROOM, {"user_id": user_id, "in_room_since": in_room_since})
    await send_presence(context, user_id=user_id)


async def _clear_focus(context: Context, *conditions: ColumnElement[bool]) -> None:
    result = await context.execute(
        update(Presence).where(*conditions).values(_NOT_FOCUSING).returning(col(Presence.user_id))
    )
    for user_id in result.scalars().all():
        await send_presence(context, user_id=user_id)


async def clear_disconnected_focus(context: Context, signal: SocketDisconnected) -> None:
    await _clear_focus(
        context,
        col(Presence.user_id) == signal.user_id,
        col(Presence.socket_id) == signal.socket_id,
    )


async def clear_expired_focus(context: Context) -> None:
    await _clear_focus(context, col(Presence.expires_at) <= context.now)


async def clear_presence(context: Context, signal: UserSuspended | UserDeleting) -> None:
    await context.execute(
        update(Presence)
        .where(col(Presence.user_id) == signal.user_id)
        .values(in_room_since=None, **_NOT_FOCUSING)
    )
    await send_presence(context, user_id=signal.user_id)


async def apply_follow_change(context: Context, signal: FollowChanged) -> None:
    await resend_presence(context, user_id=signal.followee_id, recipient_ids=[signal.follower_id])
    # Whether the follow is mutual decides who sees a child's presence.
    await resend_presence(context, user_id=signal.follower_id, recipient_ids=[signal.followee_id])


async def apply_profile_update(context: Context, signal: ProfileUpdated) -> None:
    previous, current = signal.previous, signal.current
    if (previous.hide_presence, previous.identity) == (current.hide_presence, current.identity):
        return
    follower_ids = await context.execute(
        select(col(Follow.follower_id)).where(col(Follow.followee_id) == current.id)
    )
    await resend_presence(context, user_id=current.id, recipient_ids=follower_ids.scalars().all())
