from typing import Annotated

from fastapi import APIRouter, Query

from deskmate.auth.dependencies import CurrentUser
from deskmate.check_ins import service
from deskmate.check_ins.schemas import (
    CheckInList,
    CheckInRequest,
    CheckInStatus,
    CheckInWindows,
    TzOffsetMin,
)
from deskmate.core.dependencies import RequestContext

router = APIRouter(prefix="/check-ins", tags=["check-ins"])


@router.get("")
async def list_check_ins(
    context: RequestContext,
    user: CurrentUser,
    year: Annotated[int, Query(ge=1970, lt=3000)],
    month: Annotated[int, Query(ge=1, le=12)],
) -> CheckInList:
    return await service.list_month(context, user_id=user.id, year=year, month=month)


@router.post("", status_code=201)
async def create_check_in(
    context: RequestContext, user: CurrentUser, request: CheckInRequest
) -> CheckInStatus:
    return await service.create_check_in(context, user_id=user.id, request=request)


@router.get("/status")
async def get_check_in_status(
    context: RequestContext,
    user: CurrentUser,
    tz_offset_min: Annotated[TzOffsetMin, Query(alias="tzOffsetMin")],
) -> CheckInStatus:
    return await service.get_status(context, user_id=user.id, tz_offset_min=tz_offset_min)


@router.put("/windows", status_code=204)
async def update_check_in_windows(
    context: RequestContext, user: CurrentUser, windows: CheckInWindows
) -> None:
    await service.update_windows(context, user_id=user.id, windows=windows)
