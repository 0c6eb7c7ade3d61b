"""Keeps each user's weekly total equal to the sum of their ranked sessions."""

from bisect import bisect_left
from collections import Counter
from collections.abc import Iterable, Mapping
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    delete,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.leaderboards.counts import TOTAL_COLUMNS, TotalRows, update_counts
from deskmate.leaderboards.models import RankingCandidate, WeeklyFocusCount, WeeklyFocusTotal
from deskmate.leaderboards.weeks import get_current_week_start, get_week_start, get_week_start_time
from deskmate.sync.models import FocusSession
from deskmate.sync.queries import CREDITED_SECONDS
from deskmate.sync.row_store import select_rows_by_ids
from deskmate.sync.signals import SessionsStored
from deskmate.users.models import User
from deskmate.users.service import lock_user
from deskmate.users.signals import ProfileUpdated, UserDeleting, UserReinstated, UserSuspended

MAX_CLOCK_SKEW = timedelta(minutes=5)


class CreditedSession(NamedTuple):
    started_at: datetime
    ended_at: datetime
    credited_seconds: int


def remove_overlapping_sessions(sessions: Iterable[CreditedSession]) -> list[CreditedSession]:
    """Keep each session, in the given order, unless it overlaps one that is already kept."""
    kept: list[CreditedSession] = []
    for session in sessions:
        # Kept sessions are sorted and disjoint, so only the last to start earlier can overlap.
        index = bisect_left(kept, session.ended_at, key=lambda other: other.started_at)
        if index == 0 or kept[index - 1].ended_at <= session.started_at:
            kept.insert(index, session)
    return kept


def _select_is_hidden(user_id: UUID) -> ColumnElement[bool]:
    is_hidden = or_(col(User.hide_from_rankings), col(User.suspended_at).is_not(None))
    return select(is_hidden).where(col(User.id) == user_id).scalar_subquery()


async def update_totals(context: Context, signal: SessionsStored) -> None:
    # Only the current week is ever shown, so an upload of older sessions costs nothing.
    if signal.latest_ended_at <= get_week_start_time(context):
        return
    await _add_candidates(context, signal)
    sessions = await _list_candidates(context, user_id=signal.user_id)
    seconds_by_week: Counter[date] = Counter()
    for session in remove_overlapping_sessions(sessions):
        week_start = get_week_start(session.started_at, context.settings.leaderboard_time_zone)
        seconds_by_week[week_start] += session.credited_seconds
    # Rounds half up, as the app's statistics do.
    minutes_by_week = {week: (seconds + 30) // 60 for week, seconds in seconds_by_week.items()}
    await replace_totals(context, user_id=signal.user_id, minutes_by_week=minutes_by_week)


async def _add_candidates(context: Context, signal: SessionsStored) -> None:
    sessions = select_rows_by_ids(FocusSession).c
    candidates: Select[*tuple[Any, ...]] = select(
        sessions.user_id, sessions.id, sessions.revision, literal(context.now)
    ).where(
        sessions.ended_at > get_week_start_time(context),
        sessions.ended_at <= context.now + MAX_CLOCK_SKEW,
    )
    await context.execute(
        insert(RankingCandidate)
        .from_select(["user_id", "session_id", "first_revision", "created_at"], candidates)
        .on_conflict_do_nothing(),
        {"user_id": signal.user_id, "ids": list(signal.session_ids)},
    )


async def _list_candidates(context: Context, *, user_id: UUID) -> list[CreditedSession]:
    """List the user's candidate sessions in order of arrival."""
    # Joined here, because PostgreSQL expects few rows per user and may pick a quadratic join.
    candidates = await context.execute(
        select(col(RankingCandidate.session_id), col(RankingCandidate.first_revision)).where(
            col(RankingCandidate.user_id) == user_id
        )
    )
    revision_by_id = {row.session_id: row.first_revision for row in candidates}
    sessions = await context.execute(
        select(
            col(FocusSession.id),
            col(FocusSession.started_at),
            col(FocusSession.ended_at),
            CREDITED_SECONDS.label("credited_seconds"),
        ).where(
            col(FocusSession.user_id) == user_id,
            # Keeps the index scan out of a long history.
            col(FocusSession.started_at) >= get_week_start_time(context, week_offset=-1),
            col(FocusSession.deleted_at).is_(None),
            col(FocusSession.ended_at) <= context.now + MAX_CLOCK_SKEW,
            CREDITED_SECONDS > 0,
        )
    )
    rows = [row for row in sessions if row.id in revision_by_id]
    rows.sort(key=lambda row: (revision_by_id[row.id], row.started_at))
    return [CreditedSession(row.started_at, row.ended_at, row.credited_seconds) for row in rows]


async def replace_totals(
    context: Context, *, user_id: UUID, minutes_by_week: Mapping[date, int]
) -> None:
    """The only writer of current totals. The caller holds the lock on the user's row."""
    # Past weeks are left to `delete_past_weeks`, which could otherwise deadlock with this.
    current_week_start = get_current_week_start(context)
    removed = await context.execute(
        delete(WeeklyFocusTotal)
        .where(
            col(WeeklyFocusTotal.user_id) == user_id,
            col(WeeklyFocusTotal.week_start) >= current_week_start,
        )
        .returning(*TOTAL_COLUMNS)
    )
    totals = [
        {"user_id": user_id, "week_start": week_start, "focus_minutes": focus_minutes}
        for week_start, focus_minutes in minutes_by_week.items()
        if week_start >= current_week_start
    ]
    added: TotalRows = []
    if totals:
        statement = insert(WeeklyFocusTotal).values(is_hidden=_select_is_hidden(user_id))
        added = await context.execute(statement.returning(*TOTAL_COLUMNS), totals)
    await update_counts(context, removed=removed, added=added)


async def _copy_visibility(context: Context, *, user_id: UUID) -> None:
    totals = await context.execute(
        select(*TOTAL_COLUMNS).where(col(WeeklyFocusTotal.user_id) == user_id)
    )
    minutes_by_week = {total.week_start: total.focus_minutes for total in totals}
    await replace_totals(context, user_id=user_id, minutes_by_week=minutes_by_week)


async def apply_profile_update(context: Context, signal: ProfileUpdated) -> None:
    await _copy_visibility(context, user_id=signal.current.id)


async def apply_suspension_change(context: Context, signal: UserSuspended | UserReinstated) -> None:
    await _copy_visibility(context, user_id=signal.user_id)


async def delete_user_totals(context: Context, signal: UserDeleting) -> None:
    """The foreign key's cascade would leave the totals counted in `WeeklyFocusCount`."""
    # The row lock keeps a concurrent sync from adding a total before the user is deleted.
    await lock_user(context, user_id=signal.user_id)
    await replace_totals(context, user_id=signal.user_id, minutes_by_week={})


async def delete_past_weeks(context: Context) -> None:
    week_start = get_current_week_start(context)
    for model in (WeeklyFocusTotal, WeeklyFocusCount):
        await context.execute(delete(model).where(col(model.week_start) < week_start))
    await context.execute(
        delete(RankingCandidate).where(
            col(RankingCandidate.created_at) < get_week_start_time(context) - MAX_CLOCK_SKEW
        )
    )
