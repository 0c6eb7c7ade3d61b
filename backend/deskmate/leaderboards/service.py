from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users, select_blocked_user_ids
from deskmate.core.context import Context
from deskmate.core.database import build_json_object
from deskmate.leaderboards.models import WeeklyFocusCount, WeeklyFocusTotal
from deskmate.leaderboards.schemas import (
    RANKING_SIZE,
    FocusLeaderboard,
    LeaderboardScope,
    Ranking,
)
from deskmate.leaderboards.weeks import get_current_week_start, get_week_start_time
from deskmate.partners.models import Follow
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_USER_ID = col(WeeklyFocusTotal.user_id)
_MINUTES = col(WeeklyFocusTotal.focus_minutes)
_IS_RANKED = (col(WeeklyFocusTotal.week_start) == bindparam("week_start")) & ~col(
    WeeklyFocusTotal.is_hidden
)
_OwnTotal = aliased(WeeklyFocusTotal)


def _select_top_entries(condition: ColumnElement[bool]) -> ColumnElement[Any]:
    top_totals = (
        select(_USER_ID, _MINUTES)
        .where(_IS_RANKED, condition)
        .order_by(_MINUTES.desc(), _USER_ID)
        # With a bound limit, PostgreSQL would plan the prepared statement again on every call.
        .limit(literal_column(str(RANKING_SIZE)))
        .subquery()
    )
    rank = func.rank().over(order_by=top_totals.c.focus_minutes.desc())
    totals = select(top_totals, rank.label("rank")).subquery()
    entry = build_json_object(
        rank=totals.c.rank, user=select_user_summary(), value=totals.c.focus_minutes
    )
    entries = func.json_agg(aggregate_order_by(entry, totals.c.rank, totals.c.user_id))
    return (
        select(func.coalesce(entries, func.json_build_array(), type_=JSON))
        .join_from(totals, User, col(User.id) == totals.c.user_id)
        .scalar_subquery()
    )


def _count_higher_totals(condition: ColumnElement[bool]) -> ColumnElement[int]:
    is_higher = col(_OwnTotal.focus_minutes) < _MINUTES
    return select(func.count()).where(_IS_RANKED, is_higher, condition).scalar_subquery()


def _select_own_entry(higher_count: ColumnElement[int]) -> ColumnElement[Any]:
    entry = build_json_object(
        rank=higher_count + 1, user=select_user_summary(), value=_OwnTotal.focus_minutes
    )
    return (
        select(entry)
        .join_from(_OwnTotal, User)
        .where(
            col(_OwnTotal.user_id) == _VIEWER_ID,
            col(_OwnTotal.week_start) == bindparam("week_start"),
            ~col(_OwnTotal.is_hidden),
        )
        .scalar_subquery()
    )


def _select_ranking(
    condition: ColumnElement[bool], *, higher_count: ColumnElement[int]
) -> Select[*tuple[Any, ...]]:
    """Select a `Ranking` as one row, which the driver decodes faster than a row per entry."""
    return select(
        _select_top_entries(condition).label("items"),
        _select_own_entry(higher_count).label("own_entry"),
    )


# A block deletes the follows between its two users, so partners need no check for one.
_IS_VIEWER_OR_FOLLOWEE = _USER_ID.in_(
    union_all(
        select(_VIEWER_ID),
        select(col(Follow.followee_id)).where(col(Follow.follower_id) == _VIEWER_ID),
    )
)
_IS_BLOCKED = _USER_ID.in_(select_blocked_user_ids(_VIEWER_ID))
_ALL_HIGHER_COUNT = (
    select(func.coalesce(func.sum(col(WeeklyFocusCount.user_count)), 0))
    .where(
        col(WeeklyFocusCount.week_start) == bindparam("week_start"),
        col(WeeklyFocusCount.focus_minutes) > _OwnTotal.focus_minutes,
    )
    .scalar_subquery()
)
_STATEMENT_BY_SCOPE = {
    LeaderboardScope.PARTNERS: _select_ranking(
        _IS_VIEWER_OR_FOLLOWEE, higher_count=_count_higher_totals(_IS_VIEWER_OR_FOLLOWEE)
    ),
    LeaderboardScope.EVERYONE: _select_ranking(
        exclude_blocked_users(_USER_ID, viewer_id=_VIEWER_ID),
        higher_count=_ALL_HIGHER_COUNT - _count_higher_totals(_IS_BLOCKED),
    ),
}


async def get_focus_leaderboard(
    context: Context, *, viewer_id: UUID, scope: LeaderboardScope
) -> FocusLeaderboard:
    parameters = {"viewer_id": viewer_id, "week_start": get_current_week_start(context)}
    [ranking] = await context.fetch_all(Ranking, _STATEMENT_BY_SCOPE[scope], parameters)
    return FocusLeaderboard(**dict(ranking), resets_at=get_week_start_time(context, week_offset=1))
