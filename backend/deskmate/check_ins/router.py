from typing import Annotated

from fastapi import APIRouter, Query

from deskmate.auth.dependencies import CurrentUser
from deskmate.check_ins import rankings, service
from deskmate.check_ins.schemas import (
    CheckInList,
    CheckInRequest,
    CheckInStatus,
    CheckInWindows,
    TzOffsetMin,
)
from deskmate.check_ins.windows import CheckInKind
from deskmate.core.dependencies import RequestContext
from deskmate.core.schemas import LocalDate
from deskmate.leaderboards.schemas import Ranking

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


@router.get("/rankings/time")
async def get_check_in_time_ranking(
    context: RequestContext,
    user: CurrentUser,
    kind: CheckInKind,
    local_date: Annotated[LocalDate, Query(alias="localDate")],
) -> Ranking:
    """Rank one date's check-ins, earliest first. Each `value` is a `daySecond`."""
    return await rankings.get_time_ranking(
        context, viewer_id=user.id, kind=kind, local_date=local_date
    )


@router.get("/rankings/streak")
async def get_check_in_streak_ranking(context: RequestContext, user: CurrentUser) -> Ranking:
    """Rank the current streaks, longest first. Each `value` is a number of days."""
    return await rankings.get_streak_ranking(context, viewer_id=user.id)
