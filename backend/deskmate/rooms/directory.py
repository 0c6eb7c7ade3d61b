"""Finding open rooms: the list, one room by id, and one by code."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.blocks.queries import exclude_blocked_users
from deskmate.co_study.limits import WRONG_JOIN_CODES
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.partners.models import Follow
from deskmate.rooms.errors import RoomClosedError, WrongRoomCodeError
from deskmate.rooms.models import Room, RoomMember
from deskmate.rooms.schemas import RoomDetails, RoomFilter, RoomSummary
from deskmate.users.models import CHILD_IDENTITIES, User
from deskmate.users.queries import select_user_summary

MEMBER_PREVIEW_COUNT = 4

_viewer_id = bindparam("viewer_id", type_=Uuid)
_is_member = func.coalesce(
    col(Room.id)
    == select(col(RoomMember.room_id))
    .where(col(RoomMember.user_id) == _viewer_id)
    .scalar_subquery(),
    False,
)
_has_unblocked_host = or_(
    col(Room.host_id).is_(None), exclude_blocked_users(col(Room.host_id), viewer_id=_viewer_id)
)
# Being named on a room's card reveals a live status, which these users show to fewer people.
_has_public_presence = ~col(User.hide_presence) & col(User.identity).not_in(CHILD_IDENTITIES)

_member_previews = (
    select(select_user_summary())
    .join_from(RoomMember, User)
    .where(
        col(RoomMember.room_id) == Room.id,
        _has_public_presence,
        exclude_blocked_users(col(RoomMember.user_id), viewer_id=_viewer_id),
    )
    .order_by(col(RoomMember.joined_revision))
    .limit(MEMBER_PREVIEW_COUNT)
    .scalar_subquery()
)
_select_open_rooms = select(
    *get_columns(Room, RoomDetails),
    col(Room.member_count),
    func.to_json(func.array(_member_previews), type_=JSON).label("member_previews"),
    _is_member.label("is_member"),
).where(col(Room.closed_at).is_(None), _has_unblocked_host)
_select_listed_rooms = _select_open_rooms.where(
    or_(~col(Room.is_private), col(Room.host_id) == _viewer_id, _is_member)
)

_FILTER_CONDITIONS: dict[RoomFilter, ColumnElement[bool]] = {
    RoomFilter.ALL: true(),
    RoomFilter.MY_EXAMS: col(Room.exam_id) == any_(bindparam("exam_ids", type_=ARRAY(Uuid))),
    RoomFilter.PARTNERS: col(Room.id).in_(
        select(col(RoomMember.room_id))
        .join_from(RoomMember, User)
        .join(Follow, col(Follow.followee_id) == RoomMember.user_id)
        .where(col(Follow.follower_id) == _viewer_id, _has_public_presence)
    ),
    RoomFilter.NOT_FULL: col(Room.member_count) < col(Room.capacity),
}
_ROOM_PAGINATORS = {
    room_filter: Paginator(
        RoomSummary,
        _select_listed_rooms.where(condition),
        order_by=[col(Room.created_at), col(Room.id)],
        descending=True,
    )
    for room_filter, condition in _FILTER_CONDITIONS.items()
}
_SELECT_ROOM_BY_ID = _select_listed_rooms.where(col(Room.id) == bindparam("room_id"))
_SELECT_ROOM_BY_CODE = _select_open_rooms.where(col(Room.code) == bindparam("code"))


async def list_rooms(
    context: Context,
    *,
    viewer: AuthenticatedUser,
    room_filter: RoomFilter,
    exam_id: UUID | None,
    page: PageRequest,
) -> Page[RoomSummary]:
    """List the open rooms, newest first. `exam_id` overrides `room_filter`."""
    own_exam_ids = [*viewer.target_exam_ids, *filter(None, [viewer.pinned_exam_id])]
    paginator = _ROOM_PAGINATORS[RoomFilter.MY_EXAMS if exam_id else room_filter]
    parameters = {"viewer_id": viewer.id, "exam_ids": [exam_id] if exam_id else own_exam_ids}
    return await paginator.fetch_page(context, page, parameters)


async def get_room(context: Context, *, room_id: UUID, viewer_id: UUID) -> RoomSummary:
    room = await context.fetch_first(
        RoomSummary, _SELECT_ROOM_BY_ID, {"room_id": room_id, "viewer_id": viewer_id}
    )
    if room is None:
        raise RoomClosedError
    return room


async def find_room_by_code(context: Context, *, code: str, viewer_id: UUID) -> RoomSummary:
    await WRONG_JOIN_CODES.consume(context.resources, viewer_id)
    room = await context.fetch_first(
        RoomSummary, _SELECT_ROOM_BY_CODE, {"code": code, "viewer_id": viewer_id}
    )
    if room is None:
        raise WrongRoomCodeError
    await WRONG_JOIN_CODES.refund(context.resources, viewer_id)
    return room
