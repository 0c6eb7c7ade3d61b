from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users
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


@dataclass(frozen=True)
class _Statements:
    top_entries: Select[*tuple[Any, ...]]
    own_entry: Select[*tuple[Any, ...]]


def _build_statements(scope_condition: ColumnElement[bool]) -> _Statements:
    conditions = (
        col(WeeklyFocusTotal.week_start) == bindparam("week_start"),
        ~col(WeeklyFocusTotal.is_hidden),
        scope_condition,
    )
    top_totals = (
        select(_USER_ID, _MINUTES)
        .where(*conditions)
        .order_by(_MINUTES.desc(), _USER_ID)
        .limit(RANKING_SIZE)
        .subquery()
    )
    top_entries = (
        select(
            func.rank().over(order_by=top_totals.c.focus_minutes.desc()).label("rank"),
            select_user_summary().label("user"),
            top_totals.c.focus_minutes.label("value"),
        )
        .join_from(top_totals, User, col(User.id) == top_totals.c.user_id)
        .order_by(top_totals.c.focus_minutes.desc(), top_totals.c.user_id)
    )

    own_total = aliased(WeeklyFocusTotal)
    higher_count = select(func.count()).where(*conditions, own_total.focus_minutes < _MINUTES)
    own_entry = (
        select(
            (higher_count.scalar_subquery() + 1).label("rank"),
            select_user_summary().label("user"),
            col(own_total.focus_minutes).label("value"),
        )
        .join_from(own_total, User)
        .where(
            col(own_total.user_id) == _VIEWER_ID,
            col(own_total.week_start) == bindparam("week_start"),
            ~col(own_total.is_hidden),
        )
    )
    return _Statements(top_entries, own_entry)


_viewer_and_followee_ids = union_all(
    select(_VIEWER_ID), select(col(Follow.followee_id)).where(col(Follow.follower_id) == _VIEWER_ID)
)
_STATEMENTS_BY_SCOPE = {
    # A block deletes the follows between its two users.
    LeaderboardScope.PARTNERS: _build_statements(_USER_ID.in_(_viewer_and_followee_ids)),
    LeaderboardScope.EVERYONE: _build_statements(
        exclude_blocked_users(_USER_ID, viewer_id=_VIEWER_ID)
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
