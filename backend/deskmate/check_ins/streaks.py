"""A streak is a run of consecutive dates that each have both kinds of check-in."""

from collections.abc import Collection
from datetime import date, datetime, timedelta

from deskmate.check_ins.windows import Window, get_start_of_day


def count_streak(complete_dates: Collection[date]) -> int:
    """Count the consecutive dates that end with the latest of `complete_dates`."""
    dates = sorted(complete_dates, reverse=True)
    return sum(
        complete_date == dates[0] - timedelta(days=index)
        for index, complete_date in enumerate(dates)
    )


def get_streak_expiry(last_date: date, sleep_window: Window, tz_offset_min: int) -> datetime:
    """Return when the sleep window of the date after `last_date` closes, which ends the streak."""
    next_day_start = get_start_of_day(last_date + timedelta(days=1), tz_offset_min)
    return next_day_start + timedelta(minutes=sleep_window.end_minute)
