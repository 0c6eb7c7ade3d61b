"""Keeps `WeeklyFocusCount` equal to the histogram of the totals that are not hidden."""

from collections import Counter
from collections.abc import Iterable
from datetime import date
from typing import Any

from sqlalchemy import Row
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.leaderboards.models import WeeklyFocusCount, WeeklyFocusTotal

TOTAL_COLUMNS = (
    col(WeeklyFocusTotal.week_start),
    col(WeeklyFocusTotal.focus_minutes),
    col(WeeklyFocusTotal.is_hidden),
)

_insert_count = insert(WeeklyFocusCount)
_ADD_TO_COUNT = _insert_count.on_conflict_do_update(
    index_elements=["week_start", "focus_minutes"],
    set_={"user_count": col(WeeklyFocusCount.user_count) + _insert_count.excluded.user_count},
)

TotalRows = Iterable[Row[*tuple[Any, ...]]]


def _count_totals(totals: TotalRows) -> Counter[tuple[date, int]]:
    return Counter(
        (total.week_start, total.focus_minutes) for total in totals if not total.is_hidden
    )


async def update_counts(context: Context, *, removed: TotalRows, added: TotalRows) -> None:
    """Apply a change of totals. `removed` and `added` are rows of `TOTAL_COLUMNS`."""
    changes = _count_totals(added)
    changes.subtract(_count_totals(removed))
    # Every transaction locks the rows in the same order, so concurrent ones cannot deadlock.
    rows = [
        {"week_start": week_start, "focus_minutes": focus_minutes, "user_count": change}
        for (week_start, focus_minutes), change in sorted(changes.items())
        if change != 0
    ]
    if rows:
        await context.execute(_ADD_TO_COUNT, rows)
