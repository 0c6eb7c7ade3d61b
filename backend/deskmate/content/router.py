from typing import Annotated

from fastapi import APIRouter, Depends, Query

from deskmate.auth.dependencies import get_current_user
from deskmate.content import daily
from deskmate.content.schemas import DailyContent
from deskmate.core.dependencies import RequestContext
from deskmate.core.schemas import LocalDate

router = APIRouter(prefix="/content", tags=["content"], dependencies=[Depends(get_current_user)])


@router.get("/daily")
async def get_daily_content(
    context: RequestContext, local_date: Annotated[LocalDate, Query(alias="localDate")]
) -> DailyContent:
    return await daily.get_daily_content(context, local_date=local_date)
