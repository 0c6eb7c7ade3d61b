from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users, select_blocked_user_ids
from deskmate.core.context import Context
from deskmate.leaderboards.models import WeeklyFocusTotal
from deskmate.leaderboards.schemas import (
    RANKING_SIZE,
    FocusLeaderboard,
    LeaderboardScope,
    RankingEntry,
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


@dataclass(frozen=True)
class _Statements:
    top_entries: Select[*tuple[Any, ...]]
    own_entry: Select[*tuple[Any, ...]]


def _select_top_entries(condition: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    totals = (
        select(_USER_ID, _MINUTES)
        .where(_IS_RANKED, condition)
        .order_by(_MINUTES.desc(), _USER_ID)
        .limit(RANKING_SIZE)
        .subquery()
    )
    return (
        select(
            func.rank().over(order_by=totals.c.focus_minutes.desc()).label("rank"),
            select_user_summary().label("user"),
            totals.c.focus_minutes.label("value"),
        )
        .join_from(totals, User, col(User.id) == totals.c.user_id)
        .order_by(totals.c.focus_minutes.desc(), totals.c.user_id)
    )


def _count_higher_totals(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    is_higher = col(_OwnTotal.focus_minutes) < _MINUTES
    return select(func.count()).where(_IS_RANKED, is_higher, *conditions).scalar_subquery()


def _select_own_entry(higher_count: ColumnElement[int]) -> Select[*tuple[Any, ...]]:
    return (
        select(
            (higher_count + 1).label("rank"),
            select_user_summary().label("user"),
            col(_OwnTotal.focus_minutes).label("value"),
        )
        .join_from(_OwnTotal, User)
        .where(
            col(_OwnTotal.user_id) == _VIEWER_ID,
            col(_OwnTotal.week_start) == bindparam("week_start"),
            ~col(_OwnTotal.is_hidden),
        )
    )


# A block deletes the follows between its two users, so partners need no check for one.
_IS_VIEWER_OR_FOLLOWEE = _USER_ID.in_(
    union_all(
        select(_VIEWER_ID),
        select(col(Follow.followee_id)).where(col(Follow.follower_id) == _VIEWER_ID),
    )
)
_IS_BLOCKED = _USER_ID.in_(select_blocked_user_ids(_VIEWER_ID))
_STATEMENTS_BY_SCOPE = {
    LeaderboardScope.PARTNERS: _Statements(
        _select_top_entries(_IS_VIEWER_OR_FOLLOWEE),
        _select_own_entry(_count_higher_totals(_IS_VIEWER_OR_FOLLOWEE)),
    ),
    LeaderboardScope.EVERYONE: _Statements(
        _select_top_entries(exclude_blocked_users(_USER_ID, viewer_id=_VIEWER_ID)),
        # Subtracting the few blocked users lets the large count read nothing but the index.
        _select_own_entry(_count_higher_totals() - _count_higher_totals(_IS_BLOCKED)),
    ),
}


async def get_focus_leaderboard(
    context: Context, *, viewer_id: UUID, scope: LeaderboardScope
) -> FocusLeaderboard:
    statements = _STATEMENTS_BY_SCOPE[scope]
    parameters = {"viewer_id": viewer_id, "week_start": get_current_week_start(context)}
    items = await context.fetch_all(RankingEntry, statements.top_entries, parameters)
    own_entry = next((item for item in items if item.user.id == viewer_id), None)
    if own_entry is None and len(items) == RANKING_SIZE:
        own_entry = await context.fetch_first(RankingEntry, statements.own_entry, parameters)
    return FocusLeaderboard(
        items=items, own_entry=own_entry, resets_at=get_week_start_time(context, week_offset=1)
    )
