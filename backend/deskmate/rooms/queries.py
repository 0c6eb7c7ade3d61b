"""Reads that the other modules of this package share."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select

from deskmate.blocks.queries import exclude_blocked_users
from deskmate.core.context import Context
from deskmate.rooms.errors import NotRoomMemberError, RoomClosedError
from deskmate.rooms.models import RestrictionKind, Room, RoomMember, RoomRestriction


async def lock_open_rooms(context: Context, *, room_ids: Iterable[UUID]) -> dict[UUID, Room]:
    """Lock in id order, so that two users who swap rooms cannot deadlock."""
    rooms = await context.session.exec(
        select(Room)
        .where(col(Room.id).in_(room_ids), col(Room.closed_at).is_(None))
        .order_by(col(Room.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {room.id: room for room in rooms}


async def lock_room_if_open(context: Context, *, room_id: UUID) -> Room | None:
    return (await lock_open_rooms(context, room_ids=[room_id])).get(room_id)


async def lock_room(context: Context, *, room_id: UUID) -> Room:
    room = await lock_room_if_open(context, room_id=room_id)
    if room is None:
        raise RoomClosedError
    return room


async def find_membership(context: Context, *, user_id: UUID) -> RoomMember | None:
    return await context.session.get(RoomMember, user_id, populate_existing=True)


async def find_member(context: Context, *, room_id: UUID, user_id: UUID) -> RoomMember | None:
    member = await find_membership(context, user_id=user_id)
    return member if member and member.room_id == room_id else None


async def get_member(context: Context, *, room_id: UUID, user_id: UUID) -> RoomMember:
    member = await find_member(context, room_id=room_id, user_id=user_id)
    if member is None:
        raise NotRoomMemberError
    return member


async def lock_membership(context: Context, *, user_id: UUID) -> tuple[Room, RoomMember] | None:
    """Lock whichever room the user is in."""
    member = await find_membership(context, user_id=user_id)
    room = await lock_room_if_open(context, room_id=member.room_id) if member else None
    if room is None:
        return None
    # The membership can have ended while this transaction waited for the lock.
    member = await find_member(context, room_id=room.id, user_id=user_id)
    return (room, member) if member else None


async def list_members(context: Context, *, room_id: UUID) -> list[RoomMember]:
    """Return the members, starting with the one who has been present longest."""
    members = await context.session.exec(
        select(RoomMember)
        .where(col(RoomMember.room_id) == room_id)
        .order_by(col(RoomMember.joined_revision))
        .execution_options(populate_existing=True)
    )
    return list(members)


async def list_members_blocked_with_host(context: Context, *, room: Room) -> list[RoomMember]:
    members = await context.session.exec(
        select(RoomMember).where(
            col(RoomMember.room_id) == room.id,
            ~exclude_blocked_users(col(RoomMember.user_id), viewer_id=room.host_id),
        )
    )
    return list(members)


async def get_restriction(
    context: Context, *, room_id: UUID, user_id: UUID
) -> RestrictionKind | None:
    restriction = await context.session.get(RoomRestriction, (room_id, user_id))
    return restriction.kind if restriction else None


def get_socket_ids(members: Iterable[RoomMember]) -> list[str]:
    return [member.socket_id for member in members if member.socket_id]
