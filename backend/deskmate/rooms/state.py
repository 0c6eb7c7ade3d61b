"""Changes to a locked room, and the events that announce them."""

from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, delete, select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.presence.service import set_room_presence
from deskmate.rooms import server_events
from deskmate.rooms.models import RestrictionKind, Room, RoomMember, RoomRestriction
from deskmate.rooms.queries import get_socket_ids, list_members, list_members_blocked_with_host
from deskmate.rooms.schemas import (
    LeaveReason,
    RoomHostChanged,
    RoomLeft,
    RoomMemberState,
    RoomState,
)
from deskmate.rooms.signals import MemberMuteChanged, MembershipEnded, RoomClosed
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

_SELECT_MEMBERS: Executable = (
    select(
        select_user_summary().label("user"),
        col(RoomMember.socket_id),
        col(RoomMember.status),
        col(RoomMember.status_updated_at),
        col(RoomRestriction.kind).label("restriction"),
    )
    .join_from(RoomMember, User)
    .outerjoin(
        RoomRestriction,
        and_(
            col(RoomRestriction.room_id) == RoomMember.room_id,
            col(RoomRestriction.user_id) == RoomMember.user_id,
        ),
    )
    .where(col(RoomMember.room_id) == bindparam("room_id"))
    .order_by(col(RoomMember.joined_revision))
)


async def broadcast_state(context: Context, *, room: Room) -> RoomState:
    """Record a new revision of `room`, and send it to the members."""
    rows = (await context.execute(_SELECT_MEMBERS, {"room_id": room.id})).all()
    room.revision += 1
    room.member_count = len(rows)
    room.empty_since = None if rows else context.now
    members = [
        RoomMemberState(
            user=row.user,
            is_connected=row.socket_id is not None,
            is_muted_by_host=row.restriction is RestrictionKind.MUTED,
            status=row.status,
            status_age_seconds=max((context.now - row.status_updated_at).total_seconds(), 0),
        )
        for row in rows
    ]
    state = RoomState(**room.model_dump(), members=members)
    socket_ids = [row.socket_id for row in rows if row.socket_id]
    context.emit(server_events.STATE_CHANGED, state, socket_ids=socket_ids)
    return state


async def remove_members(
    context: Context, *, room: Room, members: list[RoomMember], reason: LeaveReason
) -> None:
    """End the memberships, and pass hosting on if the host's is among them."""
    await _delete_members(context, members=members, reason=reason)
    await replace_absent_host(context, room=room)
    await broadcast_state(context, room=room)


async def replace_absent_host(context: Context, *, room: Room) -> None:
    members = await list_members(context, room_id=room.id)
    if not members or any(member.user_id == room.host_id for member in members):
        return
    room.host_id = host_id = members[0].user_id
    await lift_mute(context, room=room, user_id=host_id)
    context.emit(
        server_events.HOST_CHANGED,
        RoomHostChanged(room_id=room.id, host_id=host_id),
        socket_ids=get_socket_ids(members),
    )
    blocked_members = await list_members_blocked_with_host(context, room=room)
    await _delete_members(context, members=blocked_members, reason=LeaveReason.BLOCKED)


async def lift_mute(context: Context, *, room: Room, user_id: UUID) -> None:
    result = await context.execute(
        delete(RoomRestriction).where(
            col(RoomRestriction.room_id) == room.id,
            col(RoomRestriction.user_id) == user_id,
            col(RoomRestriction.kind) == RestrictionKind.MUTED,
        )
    )
    if result.rowcount:
        await context.publish(MemberMuteChanged(room.id, user_id, is_muted=False))


async def close_locked_room(context: Context, *, room: Room) -> None:
    members = await list_members(context, room_id=room.id)
    await _delete_members(context, members=members, reason=LeaveReason.CLOSED)
    room.member_count = 0
    room.closed_at = context.now
    await context.publish(RoomClosed(room.id))


def notify_membership_ended(context: Context, *, member: RoomMember, reason: LeaveReason) -> None:
    context.emit(
        server_events.MEMBERSHIP_ENDED,
        RoomLeft(room_id=member.room_id, reason=reason),
        socket_ids=get_socket_ids([member]),
    )


async def _delete_members(
    context: Context, *, members: list[RoomMember], reason: LeaveReason
) -> None:
    for member in members:
        notify_membership_ended(context, member=member, reason=reason)
        await context.session.delete(member)
        await set_room_presence(context, user_id=member.user_id, is_in_room=False)
        await context.publish(MembershipEnded(member.room_id, member.user_id))
