"""Leaderboard weeks start on Monday at 00:00 in `LEADERBOARD_TIME_ZONE`."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from deskmate.core.context import Context


def get_week_start(instant: datetime, time_zone: ZoneInfo) -> date:
    local_date = instant.astimezone(time_zone).date()
    return local_date - timedelta(days=local_date.weekday())


def get_current_week_start(context: Context) -> date:
    return get_week_start(context.now, context.settings.leaderboard_time_zone)


def get_week_start_time(context: Context, *, week_offset: int = 0) -> datetime:
    """Return when the current week began, or the week that is `week_offset` weeks after it."""
    week_start = get_current_week_start(context) + timedelta(weeks=week_offset)
    return datetime.combine(week_start, time.min, context.settings.leaderboard_time_zone)
