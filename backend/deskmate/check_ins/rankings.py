"""The earliest check-ins of a date, and the longest current streaks."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, or_, select, union, union_all
from sqlmodel import col

from deskmate.blocks.queries import select_blocked_user_ids
from deskmate.check_ins.models import CheckIn, CheckInStreak
from deskmate.check_ins.windows import CheckInKind
from deskmate.core.context import Context, Parameters
from deskmate.leaderboards.schemas import RANKING_SIZE, Ranking, RankingEntry
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_IS_UNRANKED = or_(col(User.hide_from_rankings), col(User.suspended_at).is_not(None))
_EXCLUDED_USER_QUERIES = (
    select(col(User.id)).where(_IS_UNRANKED).correlate(None),
    select_blocked_user_ids(_VIEWER_ID),
)


class _RankingQuery:
    """Ranks the rows that meet `conditions` by `value`. They hold one row per `user_id`."""

    def __init__(
        self,
        user_id: Any,
        value: Any,
        conditions: Sequence[ColumnElement[bool]],
        *,
        descending: bool,
    ) -> None:
        rows = select(user_id.label("user_id"), value.label("value")).where(*conditions)
        order = value.desc() if descending else value
        top_rows = (
            rows.add_columns(func.rank().over(order_by=order).label("rank"))
            .where(user_id.not_in(union_all(*_EXCLUDED_USER_QUERIES)))
            .order_by(order, user_id)
            .limit(RANKING_SIZE)
            .subquery()
        )
        self._select_top_entries = (
            select(top_rows.c.rank, select_user_summary().label("user"), top_rows.c.value)
            .join_from(top_rows, User, col(User.id) == top_rows.c.user_id)
            .order_by(top_rows.c.rank, top_rows.c.user_id)
        )

        own_row = rows.where(user_id == _VIEWER_ID).subquery()
        is_better = value > own_row.c.value if descending else value < own_row.c.value
        better_count = select(func.count()).where(*conditions, is_better).scalar_subquery()
        # Subtracting the few excluded rows is faster than checking every row against them.
        # The scalar subquery makes PostgreSQL look each one up instead of scanning again.
        excluded = union(*_EXCLUDED_USER_QUERIES).subquery()
        is_excluded_user_better = (
            select(is_better)
            .where(*conditions, user_id == excluded.c.id)
            .correlate(own_row, excluded)
            .scalar_subquery()
        )
        excluded_count = (
            select(func.count()).select_from(excluded).where(is_excluded_user_better)
        ).scalar_subquery()
        self._select_own_entry = (
            select(
                (better_count - excluded_count + 1).label("rank"),
                select_user_summary().label("user"),
                own_row.c.value,
            )
            .join_from(own_row, User, col(User.id) == own_row.c.user_id)
            .where(~_IS_UNRANKED)
        )

    async def fetch_ranking(
        self, context: Context, viewer_id: UUID, parameters: Parameters
    ) -> Ranking:
        parameters = {**parameters, "viewer_id": viewer_id}
        items = await context.fetch_all(RankingEntry, self._select_top_entries, parameters)
        own_entry = await context.fetch_first(RankingEntry, self._select_own_entry, parameters)
        return Ranking(items=items, own_entry=own_entry)


_TIME_RANKING = _RankingQuery(
    col(CheckIn.user_id),
    col(CheckIn.day_second),
    [col(CheckIn.local_date) == bindparam("local_date"), col(CheckIn.kind) == bindparam("kind")],
    descending=False,
)
_STREAK_RANKING = _RankingQuery(
    col(CheckInStreak.user_id),
    col(CheckInStreak.day_count),
    [col(CheckInStreak.expires_at) > bindparam("now")],
    descending=True,
)


async def get_time_ranking(
    context: Context, *, viewer_id: UUID, kind: CheckInKind, local_date: date
) -> Ranking:
    parameters = {"kind": kind, "local_date": local_date}
    return await _TIME_RANKING.fetch_ranking(context, viewer_id, parameters)


async def get_streak_ranking(context: Context, *, viewer_id: UUID) -> Ranking:
    return await _STREAK_RANKING.fetch_ranking(context, viewer_id, {"now": context.now})
