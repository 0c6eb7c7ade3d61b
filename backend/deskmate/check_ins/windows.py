"""Check-in dates and windows, as pure functions of the time and the device's UTC offset."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, timezone
from enum import StrEnum

MINUTES_PER_DAY = 24 * 60
DATE_ROLLOVER_MINUTE = 3 * 60


class CheckInKind(StrEnum):
    WAKE = "wake"
    SLEEP = "sleep"


@dataclass(frozen=True)
class CheckInTime:
    """A local time on a check-in date. That date changes at 03:00, not at midnight."""

    local_date: date
    day_second: int
    """Seconds since the midnight that starts `local_date`: 00:30 of the next day is 88,200."""


@dataclass(frozen=True)
class Window:
    """Minutes since the check-in date's midnight, including the start and excluding the end."""

    start_minute: int
    end_minute: int

    def contains(self, check_in_time: CheckInTime) -> bool:
        return self.start_minute * 60 <= check_in_time.day_second < self.end_minute * 60

    def is_within(self, limits: "Window") -> bool:
        return limits.start_minute <= self.start_minute < self.end_minute <= limits.end_minute


def to_day_minute(kind: CheckInKind, clock_time: str) -> int:
    """Convert `HH:mm` to minutes since the check-in date's midnight."""
    parsed_time = time.fromisoformat(clock_time)
    minute = parsed_time.hour * 60 + parsed_time.minute
    is_after_midnight = kind is CheckInKind.SLEEP and minute <= DATE_ROLLOVER_MINUTE
    return minute + MINUTES_PER_DAY if is_after_midnight else minute


def parse_window(kind: CheckInKind, start: str, end: str) -> Window:
    return Window(to_day_minute(kind, start), to_day_minute(kind, end))


def get_start_of_day(local_date: date, tz_offset_min: int) -> datetime:
    return datetime.combine(local_date, time.min, timezone(timedelta(minutes=tz_offset_min)))


def get_check_in_time(now: datetime, tz_offset_min: int) -> CheckInTime:
    local_time = now.astimezone(timezone(timedelta(minutes=tz_offset_min)))
    local_date = (local_time - timedelta(minutes=DATE_ROLLOVER_MINUTE)).date()
    elapsed_time = now - get_start_of_day(local_date, tz_offset_min)
    return CheckInTime(local_date, int(elapsed_time.total_seconds()))
