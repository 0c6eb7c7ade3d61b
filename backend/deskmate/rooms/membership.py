"""Creating, joining and leaving rooms."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.blocks.service import is_blocked
from deskmate.co_study.limits import WRONG_JOIN_CODES
from deskmate.core.codes import generate_six_digit_code
from deskmate.core.context import Context
from deskmate.core.rate_limits import RateLimit
from deskmate.exams.service import require_catalogue_exams
from deskmate.presence.service import set_room_presence
from deskmate.rooms.errors import (
    RemovedFromRoomError,
    RoomClosedError,
    RoomFullError,
    RoomUnavailableError,
    TooManyRoomsError,
    WrongRoomCodeError,
)
from deskmate.rooms.models import RestrictionKind, Room, RoomMember
from deskmate.rooms.queries import (
    find_membership,
    get_member,
    get_restriction,
    lock_membership,
    lock_open_rooms,
    lock_room,
)
from deskmate.rooms.schemas import LeaveReason, MemberStatus, RoomCreate, RoomState
from deskmate.rooms.state import (
    broadcast_state,
    notify_membership_ended,
    remove_members,
    replace_absent_host,
)
from deskmate.users.models import CHILD_IDENTITIES

ROOM_CREATION_LIMIT = RateLimit("room_creation", 30, timedelta(hours=1), TooManyRoomsError)


async def create_room(context: Context, *, host: AuthenticatedUser, request: RoomCreate) -> UUID:
    """Create a room. Its host starts as a disconnected member, which reserves capacity."""
    if request.exam_id is not None:
        await require_catalogue_exams(context, exam_ids=[request.exam_id])
    await ROOM_CREATION_LIMIT.consume(context.resources, host.id)
    is_private = (
        host.identity in CHILD_IDENTITIES if request.is_private is None else request.is_private
    )
    await end_membership(context, user_id=host.id, reason=LeaveReason.OTHER_DEVICE)

    room_id = None
    while room_id is None:
        room = Room(
            **request.model_dump(by_alias=False, exclude={"is_private"}),
            is_private=is_private,
            host_id=host.id,
            code=generate_six_digit_code(),
            member_count=1,
            created_at=context.now,
        )
        # Inserts nothing if an open room already has the code.
        statement = insert(Room).on_conflict_do_nothing().returning(col(Room.id))
        room_id = (await context.execute(statement, room.model_dump())).scalar()
    context.session.add(
        RoomMember(
            user_id=host.id,
            room_id=room.id,
            joined_revision=-1,
            disconnected_at=context.now,
            status_updated_at=context.now,
        )
    )
    await set_room_presence(context, user_id=host.id, is_in_room=True)
    return room.id


async def join_room(
    context: Context, *, room_id: UUID, code: str | None, user_id: UUID, socket_id: str
) -> RoomState:
    """Add the user, or move their existing membership to `socket_id`."""
    previous = await find_membership(context, user_id=user_id)
    room_ids = {room_id, previous.room_id} if previous else {room_id}
    room = (await lock_open_rooms(context, room_ids=room_ids)).get(room_id)
    if room is None:
        raise RoomClosedError

    member = await find_membership(context, user_id=user_id)
    if member is None or member.room_id != room_id:
        await _check_admission(context, room=room, user_id=user_id, code=code)
        await end_membership(context, user_id=user_id, reason=LeaveReason.OTHER_DEVICE)
        member = RoomMember(
            user_id=user_id,
            room_id=room_id,
            joined_revision=room.revision,
            status_updated_at=context.now,
        )
        context.session.add(member)
        await set_room_presence(context, user_id=user_id, is_in_room=True)
    elif member.socket_id != socket_id:
        notify_membership_ended(context, member=member, reason=LeaveReason.OTHER_DEVICE)
    member.socket_id = socket_id
    member.disconnected_at = None

    await replace_absent_host(context, room=room)
    return await broadcast_state(context, room=room)


async def _check_admission(
    context: Context, *, room: Room, user_id: UUID, code: str | None
) -> None:
    if room.is_private and room.host_id != user_id:
        await WRONG_JOIN_CODES.consume(context.resources, user_id)
        if code != room.code:
            raise WrongRoomCodeError
        await WRONG_JOIN_CODES.refund(context.resources, user_id)
    restriction = await get_restriction(context, room_id=room.id, user_id=user_id)
    if restriction is RestrictionKind.REMOVED:
        raise RemovedFromRoomError
    if room.host_id and await is_blocked(context, user_id=user_id, other_id=room.host_id):
        raise RoomUnavailableError
    if room.member_count >= room.capacity:
        raise RoomFullError


async def leave_room(context: Context, *, room_id: UUID, user_id: UUID) -> None:
    """End the user's membership of `room_id`. Repeating it changes nothing."""
    membership = await lock_membership(context, user_id=user_id)
    if membership and membership[0].id == room_id:
        room, member = membership
        await remove_members(context, room=room, members=[member], reason=LeaveReason.LEFT)


async def end_membership(
    context: Context, *, user_id: UUID, reason: LeaveReason = LeaveReason.LEFT
) -> None:
    """Take the user out of whichever room they are in, and pass its hosting on."""
    if membership := await lock_membership(context, user_id=user_id):
        room, member = membership
        await remove_members(context, room=room, members=[member], reason=reason)


async def mark_disconnected(context: Context, *, user_id: UUID, socket_id: str) -> None:
    membership = await lock_membership(context, user_id=user_id)
    if membership and membership[1].socket_id == socket_id:
        room, member = membership
        member.socket_id = None
        member.disconnected_at = context.now
        await broadcast_state(context, room=room)


async def update_status(
    context: Context, *, room_id: UUID, user_id: UUID, status: MemberStatus
) -> None:
    room = await lock_room(context, room_id=room_id)
    member = await get_member(context, room_id=room_id, user_id=user_id)
    member.status = status.model_dump()
    member.status_updated_at = context.now
    await broadcast_state(context, room=room)
