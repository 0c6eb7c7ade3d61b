"""The quote and wallpaper of a date. Every learner gets the same ones, in rotation."""

from datetime import date
from typing import Any

from sqlalchemy import Integer, Select, bindparam, func, select
from sqlmodel import col

from deskmate.check_ins.windows import CheckInKind
from deskmate.content.models import Quote, Wallpaper
from deskmate.content.schemas import CheckInContent, DailyContent, QuoteResponse, WallpaperResponse
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.schemas import Schema


def _select_daily_row(
    model: type[Quote] | type[Wallpaper], schema: type[Schema]
) -> Select[*tuple[Any, ...]]:
    conditions = (col(model.kind) == bindparam("kind"), col(model.is_active))
    day_index = select(bindparam("day_number", type_=Integer) % func.greatest(func.count(), 1))
    return (
        select(*get_columns(model, schema))
        .where(*conditions)
        .order_by(col(model.id))
        .offset(day_index.where(*conditions).correlate(None).scalar_subquery())
        .limit(1)
    )


_SELECT_QUOTE = _select_daily_row(Quote, QuoteResponse)
_SELECT_WALLPAPER = _select_daily_row(Wallpaper, WallpaperResponse)


async def get_daily_content(context: Context, *, local_date: date) -> DailyContent:
    return DailyContent(
        wake=await _get_check_in_content(context, CheckInKind.WAKE, local_date),
        sleep=await _get_check_in_content(context, CheckInKind.SLEEP, local_date),
    )


async def _get_check_in_content(
    context: Context, kind: CheckInKind, local_date: date
) -> CheckInContent:
    parameters = {"kind": kind, "day_number": local_date.toordinal()}
    return CheckInContent(
        quote=await context.fetch_first(QuoteResponse, _SELECT_QUOTE, parameters),
        wallpaper=await context.fetch_first(WallpaperResponse, _SELECT_WALLPAPER, parameters),
    )
