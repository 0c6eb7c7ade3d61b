"""Properties of windows and streaks in every time zone."""

from datetime import UTC, date, datetime, timedelta, timezone

from hypothesis import given
from hypothesis import strategies as st

from deskmate.check_ins.streaks import count_streak, get_streak_expiry
from deskmate.check_ins.windows import CheckInKind, Window, get_check_in_time, parse_window

tz_offsets = st.integers(-12 * 4, 14 * 4).map(lambda quarter_hours: quarter_hours * 15)
dates = st.dates(date(2026, 1, 1), date(2029, 1, 1))
sleep_minutes = st.integers(19 * 60, 27 * 60)
sleep_windows = st.sets(sleep_minutes, min_size=2, max_size=2).map(
    lambda minutes: Window(*sorted(minutes))
)


def build_time(local_date, minute, tz_offset_min):
    zone = timezone(timedelta(minutes=tz_offset_min))
    midnight = datetime(local_date.year, local_date.month, local_date.day, tzinfo=zone)
    return (midnight + timedelta(minutes=minute)).astimezone(UTC)


def format_minute(minute):
    return f"{minute // 60 % 24:02}:{minute % 60:02}"


@given(dates, st.integers(3 * 60, 27 * 60 - 1), tz_offsets)
def test_check_in_date_spans_03_00_to_03_00_in_every_zone(local_date, minute, tz_offset_min):
    now = build_time(local_date, minute, tz_offset_min)

    check_in_time = get_check_in_time(now, tz_offset_min)

    assert (check_in_time.local_date, check_in_time.day_second) == (local_date, minute * 60)


@given(sleep_windows)
def test_parse_window_restores_any_sleep_window(window):
    start, end = format_minute(window.start_minute), format_minute(window.end_minute)

    assert parse_window(CheckInKind.SLEEP, start, end) == window


@given(dates, sleep_windows, tz_offsets)
def test_window_opens_and_closes_on_the_second_in_every_zone(local_date, window, tz_offset_min):
    start = build_time(local_date, window.start_minute, tz_offset_min)
    end = build_time(local_date, window.end_minute, tz_offset_min)
    second = timedelta(seconds=1)

    open_states = [
        window.contains(get_check_in_time(now, tz_offset_min))
        for now in (start - second, start, end - second, end)
    ]

    assert open_states == [False, True, True, False]


@given(dates, sleep_windows, tz_offsets)
def test_streak_lasts_through_the_next_sleep_window_in_every_zone(last_date, window, tz_offset_min):
    expiry = get_streak_expiry(last_date, window, tz_offset_min)

    last_second = get_check_in_time(expiry - timedelta(seconds=1), tz_offset_min)

    assert last_second.local_date == last_date + timedelta(days=1)
    assert last_second.day_second == window.end_minute * 60 - 1


@given(dates, st.integers(1, 400), st.sets(st.integers(1, 50)))
def test_count_streak_ignores_dates_before_a_gap(last_date, day_count, earlier_offsets):
    offsets = {*range(day_count), *(day_count + offset for offset in earlier_offsets)}

    streak = count_streak({last_date - timedelta(days=offset) for offset in offsets})

    assert streak == day_count
