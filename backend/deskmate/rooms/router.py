from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.rooms import directory, membership, messages
from deskmate.rooms.schemas import (
    RoomCodeLookup,
    RoomCreate,
    RoomFilter,
    RoomMessageResponse,
    RoomSummary,
)

router = APIRouter(prefix="/rooms", tags=["rooms"])


@router.get("")
async def list_rooms(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    room_filter: Annotated[RoomFilter, Query(alias="filter")] = RoomFilter.ALL,
    exam_id: Annotated[UUID | None, Query(alias="examId")] = None,
) -> Page[RoomSummary]:
    return await directory.list_rooms(
        context, viewer=user, room_filter=room_filter, exam_id=exam_id, page=page
    )


@router.post("", status_code=201)
async def create_room(context: RequestContext, user: CurrentUser, body: RoomCreate) -> RoomSummary:
    room_id = await membership.create_room(context, host=user, request=body)
    return await directory.get_room(context, room_id=room_id, viewer_id=user.id)


@router.post("/lookup")
async def find_room_by_code(
    context: RequestContext, user: CurrentUser, body: RoomCodeLookup
) -> RoomSummary:
    return await directory.find_room_by_code(context, code=body.code, viewer_id=user.id)


@router.get("/{room_id}")
async def get_room(context: RequestContext, user: CurrentUser, room_id: UUID) -> RoomSummary:
    return await directory.get_room(context, room_id=room_id, viewer_id=user.id)


@router.get("/{room_id}/messages")
async def list_room_messages(
    context: RequestContext, user: CurrentUser, room_id: UUID, page: PageQuery
) -> Page[RoomMessageResponse]:
    return await messages.list_messages(context, room_id=room_id, viewer_id=user.id, page=page)
