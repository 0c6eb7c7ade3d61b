"""Builds the CSV export of a user's sessions, for spreadsheets."""

import asyncio
import csv
import io
from collections.abc import Iterable, Sequence
from datetime import datetime
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import Executable, and_, bindparam, func, select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.sync.models import FocusSession, Todo
from deskmate.sync.queries import CREDITED_SECONDS

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# Spreadsheets in East Asian locales also start a formula with the full-width forms.
FORMULA_PREFIXES = tuple("=+-@\t\r\uff1d\uff0b\uff0d\uff20")

_SELECT_SESSIONS: Executable = (
    select(
        col(FocusSession.local_date).label("Date"),
        func.coalesce(Todo.title, FocusSession.todo_title).label("To-do"),
        col(FocusSession.started_at).label("Start"),
        col(FocusSession.ended_at).label("End"),
        col(FocusSession.timing_mode).label("Timing mode"),
        col(FocusSession.study_mode).label("Study mode"),
        col(FocusSession.noise).label("Sound"),
        col(FocusSession.state).label("Outcome"),
        col(FocusSession.focus_seconds).label("Focus seconds"),
        CREDITED_SECONDS.label("Credited seconds"),
        col(FocusSession.pomodoros_completed).label("Completed Pomodoros"),
        col(FocusSession.pomodoros_void).label("Void Pomodoros"),
        col(FocusSession.note).label("Note"),
    )
    .outerjoin_from(
        FocusSession,
        Todo,
        and_(col(Todo.user_id) == FocusSession.user_id, col(Todo.id) == FocusSession.todo_id),
    )
    .where(
        col(FocusSession.user_id) == bindparam("user_id"), col(FocusSession.deleted_at).is_(None)
    )
    .order_by(col(FocusSession.started_at))
)

_get_time_zone_names = cache(available_timezones)


async def build_sessions_csv(context: Context, *, user_id: UUID, time_zone_name: str) -> str:
    """Times are in `time_zone_name`, or in UTC if that is not an IANA name. A column says which."""
    result = await context.execute(_SELECT_SESSIONS, {"user_id": user_id})
    # Formatting years of sessions would otherwise block the event loop.
    return await asyncio.to_thread(_format_csv, list(result.keys()), result.all(), time_zone_name)


def _format_csv(labels: list[str], rows: Iterable[Sequence[object]], time_zone_name: str) -> str:
    time_zone = ZoneInfo(time_zone_name if time_zone_name in _get_time_zone_names() else "UTC")
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow([*labels, "Time zone"])
    writer.writerows(
        [*(_format_cell(value, time_zone) for value in row), time_zone.key] for row in rows
    )
    return BYTE_ORDER_MARK + output.getvalue()


def _format_cell(value: object, time_zone: ZoneInfo) -> object:
    if isinstance(value, datetime):
        return value.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
