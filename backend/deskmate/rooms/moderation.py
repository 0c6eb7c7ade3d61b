"""What a host, a block or an admin can do to a room."""

from uuid import UUID

from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.rooms.errors import MemberNotFoundError, NotRoomHostError
from deskmate.rooms.models import RestrictionKind, Room, RoomMember, RoomRestriction
from deskmate.rooms.queries import (
    find_member,
    list_members_blocked_with_host,
    lock_membership,
    lock_room,
    lock_room_if_open,
)
from deskmate.rooms.schemas import LeaveReason
from deskmate.rooms.signals import MemberMuteChanged
from deskmate.rooms.state import (
    broadcast_state,
    close_locked_room,
    lift_mute,
    remove_members,
)


async def set_member_muted(
    context: Context, *, room_id: UUID, host_id: UUID, user_id: UUID, is_muted: bool
) -> None:
    """Lifting a mute only allows the member to switch their microphone on."""
    room = await _lock_hosted_room(context, room_id=room_id, host_id=host_id)
    await _get_other_member(context, room=room, user_id=user_id)
    if is_muted:
        await _restrict_user(context, room=room, user_id=user_id, kind=RestrictionKind.MUTED)
        await context.publish(MemberMuteChanged(room_id, user_id, is_muted=True))
    else:
        await lift_mute(context, room=room, user_id=user_id)
    await broadcast_state(context, room=room)


async def remove_member(context: Context, *, room_id: UUID, host_id: UUID, user_id: UUID) -> None:
    room = await _lock_hosted_room(context, room_id=room_id, host_id=host_id)
    member = await _get_other_member(context, room=room, user_id=user_id)
    await _restrict_user(context, room=room, user_id=user_id, kind=RestrictionKind.REMOVED)
    await remove_members(context, room=room, members=[member], reason=LeaveReason.REMOVED)


async def close_hosted_room(context: Context, *, room_id: UUID, host_id: UUID) -> None:
    room = await _lock_hosted_room(context, room_id=room_id, host_id=host_id)
    await close_locked_room(context, room=room)


async def close_room(context: Context, *, room_id: UUID) -> None:
    """Close a reported room for an admin. Does nothing if it is already closed."""
    if room := await lock_room_if_open(context, room_id=room_id):
        await close_locked_room(context, room=room)


async def separate_blocked_users(context: Context, block: UserBlocked) -> None:
    """If one of the two users hosts the other, the one who is not the host leaves."""
    if membership := await lock_membership(context, user_id=block.blocker_id):
        room, _ = membership
        if members := await list_members_blocked_with_host(context, room=room):
            await remove_members(context, room=room, members=members, reason=LeaveReason.BLOCKED)


async def _lock_hosted_room(context: Context, *, room_id: UUID, host_id: UUID) -> Room:
    room = await lock_room(context, room_id=room_id)
    if room.host_id != host_id:
        raise NotRoomHostError
    return room


async def _get_other_member(context: Context, *, room: Room, user_id: UUID) -> RoomMember:
    member = await find_member(context, room_id=room.id, user_id=user_id)
    if member is None or user_id == room.host_id:
        raise MemberNotFoundError
    return member


async def _restrict_user(
    context: Context, *, room: Room, user_id: UUID, kind: RestrictionKind
) -> None:
    await context.session.merge(RoomRestriction(room_id=room.id, user_id=user_id, kind=kind))
