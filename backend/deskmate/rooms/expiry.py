"""Jobs. Their deadlines are stored in PostgreSQL, so a restart neither loses nor resets them."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlmodel import col

from deskmate.core.context import Context, Resources
from deskmate.rooms.models import Room, RoomMember
from deskmate.rooms.queries import list_members, lock_room_if_open
from deskmate.rooms.schemas import LeaveReason
from deskmate.rooms.state import close_locked_room, remove_members

DISCONNECTED_MEMBER_TIMEOUT = timedelta(minutes=2)
EMPTY_ROOM_TIMEOUT = timedelta(minutes=2)
CLOSED_ROOM_RETENTION = timedelta(days=30)
ROOM_BATCH_SIZE = 500


async def expire_members_and_rooms(context: Context) -> None:
    result = await context.execute(
        union(
            select(col(RoomMember.room_id)).where(
                col(RoomMember.disconnected_at) <= context.now - DISCONNECTED_MEMBER_TIMEOUT
            ),
            select(col(Room.id)).where(
                col(Room.closed_at).is_(None),
                col(Room.empty_since) <= context.now - EMPTY_ROOM_TIMEOUT,
            ),
        ).limit(ROOM_BATCH_SIZE)
    )
    # One transaction a room, so that a join waits for no other room's work.
    for room_id in result.scalars():
        context.run_after_commit(partial(_expire_in_room, context.resources, room_id))


async def _expire_in_room(resources: Resources, room_id: UUID) -> None:
    async with resources.open_context() as context:
        room = await lock_room_if_open(context, room_id=room_id)
        if room is None:
            return
        deadline = context.now - DISCONNECTED_MEMBER_TIMEOUT
        expired_members = [
            member
            for member in await list_members(context, room_id=room_id)
            if member.disconnected_at and member.disconnected_at <= deadline
        ]
        if expired_members:
            await remove_members(
                context, room=room, members=expired_members, reason=LeaveReason.LEFT
            )
        elif room.empty_since and room.empty_since <= context.now - EMPTY_ROOM_TIMEOUT:
            await close_locked_room(context, room=room)


async def delete_old_rooms(context: Context) -> None:
    """Delete closed rooms with their messages, once reports about them have had time."""
    await context.execute(
        delete(Room).where(col(Room.closed_at) <= context.now - CLOSED_ROOM_RETENTION)
    )
