from calendar import monthrange
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.check_ins.errors import (
    AlreadyCheckedInError,
    CheckInWindowClosedError,
    DeviceClockSkewError,
    InvalidSleepWindowError,
    InvalidWakeWindowError,
)
from deskmate.check_ins.models import CheckIn, CheckInSettings, CheckInStreak
from deskmate.check_ins.schemas import (
    CheckInList,
    CheckInRequest,
    CheckInResponse,
    CheckInStatus,
    CheckInWindows,
)
from deskmate.check_ins.streaks import count_streak, get_streak_expiry
from deskmate.check_ins.windows import CheckInKind, get_check_in_time, parse_window
from deskmate.core.context import Context
from deskmate.core.database import get_columns

MAX_CLOCK_SKEW = timedelta(seconds=300)
RECENT_DATE_COUNT = 7
DEFAULT_WINDOWS = CheckInWindows(
    wake_start="05:00", wake_end="10:00", sleep_start="21:00", sleep_end="01:00"
)
WAKE_WINDOW_LIMITS = parse_window(CheckInKind.WAKE, "03:00", "12:00")
SLEEP_WINDOW_LIMITS = parse_window(CheckInKind.SLEEP, "19:00", "03:00")

_SELECT_WINDOWS = select(*get_columns(CheckInSettings, CheckInWindows)).where(
    col(CheckInSettings.user_id) == bindparam("user_id")
)
_SELECT_STREAK = select(col(CheckInStreak.day_count), col(CheckInStreak.last_date)).where(
    col(CheckInStreak.user_id) == bindparam("user_id")
)
_SELECT_CHECK_INS = (
    select(*get_columns(CheckIn, CheckInResponse))
    .where(
        col(CheckIn.user_id) == bindparam("user_id"),
        col(CheckIn.local_date).between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(col(CheckIn.local_date), col(CheckIn.day_second))
)
_SELECT_COMPLETE_DATES = (
    select(col(CheckIn.local_date))
    .where(col(CheckIn.user_id) == bindparam("user_id"))
    .group_by(col(CheckIn.local_date))
    .having(func.count() == len(CheckInKind))
)


async def get_status(context: Context, *, user_id: UUID, tz_offset_min: int) -> CheckInStatus:
    windows = await _get_windows(context, user_id)
    last_date = get_check_in_time(context.now, tz_offset_min).local_date
    first_date = last_date - timedelta(days=RECENT_DATE_COUNT - 1)
    return CheckInStatus(
        windows=windows,
        streak=await _get_streak(context, user_id, windows, tz_offset_min),
        check_ins=await _list_check_ins(context, user_id, first_date, last_date),
    )


async def list_month(context: Context, *, user_id: UUID, year: int, month: int) -> CheckInList:
    _, day_count = monthrange(year, month)
    first_date, last_date = date(year, month, 1), date(year, month, day_count)
    return CheckInList(items=await _list_check_ins(context, user_id, first_date, last_date))


async def create_check_in(
    context: Context, *, user_id: UUID, request: CheckInRequest
) -> CheckInStatus:
    if abs(request.device_time - context.now) > MAX_CLOCK_SKEW:
        raise DeviceClockSkewError
    windows = await _get_windows(context, user_id)
    check_in_time = get_check_in_time(context.now, request.tz_offset_min)
    if not windows.get_window(request.kind).contains(check_in_time):
        start, end = windows.get_clock_times(request.kind)
        raise CheckInWindowClosedError(start=start, end=end)

    check_in = CheckIn(
        user_id=user_id,
        kind=request.kind,
        local_date=check_in_time.local_date,
        time=context.now,
        tz_offset_min=request.tz_offset_min,
        day_second=check_in_time.day_second,
    )
    result = await context.execute(
        insert(CheckIn)
        .values(check_in.model_dump())
        .on_conflict_do_nothing()
        .returning(col(CheckIn.id))
    )
    if result.first() is None:
        raise AlreadyCheckedInError
    await store_streak(context, user_id, windows, request.tz_offset_min)
    return await get_status(context, user_id=user_id, tz_offset_min=request.tz_offset_min)


async def update_windows(context: Context, *, user_id: UUID, windows: CheckInWindows) -> None:
    if not windows.get_window(CheckInKind.WAKE).is_within(WAKE_WINDOW_LIMITS):
        raise InvalidWakeWindowError
    if not windows.get_window(CheckInKind.SLEEP).is_within(SLEEP_WINDOW_LIMITS):
        raise InvalidSleepWindowError
    values = windows.model_dump(by_alias=False)
    await context.execute(
        insert(CheckInSettings)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    streak = await context.session.get(CheckInStreak, user_id)
    if streak is not None:
        await store_streak(context, user_id, windows, streak.tz_offset_min)


async def store_streak(
    context: Context, user_id: UUID, windows: CheckInWindows, tz_offset_min: int
) -> None:
    """Derive the user's `CheckInStreak` row from their check-ins."""
    result = await context.execute(_SELECT_COMPLETE_DATES, {"user_id": user_id})
    complete_dates = result.scalars().all()
    if not complete_dates:
        return
    last_date = max(complete_dates)
    sleep_window = windows.get_window(CheckInKind.SLEEP)
    values = {
        "day_count": count_streak(complete_dates),
        "last_date": last_date,
        "tz_offset_min": tz_offset_min,
        "expires_at": get_streak_expiry(last_date, sleep_window, tz_offset_min),
    }
    await context.execute(
        insert(CheckInStreak)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


async def _get_windows(context: Context, user_id: UUID) -> CheckInWindows:
    windows = await context.fetch_first(CheckInWindows, _SELECT_WINDOWS, {"user_id": user_id})
    return windows or DEFAULT_WINDOWS


async def _get_streak(
    context: Context, user_id: UUID, windows: CheckInWindows, tz_offset_min: int
) -> int:
    """Use the current offset: the stored `expires_at` is stale after a change of time zone."""
    streak = (await context.execute(_SELECT_STREAK, {"user_id": user_id})).first()
    if streak is None:
        return 0
    sleep_window = windows.get_window(CheckInKind.SLEEP)
    is_current = context.now < get_streak_expiry(streak.last_date, sleep_window, tz_offset_min)
    return int(streak.day_count) if is_current else 0


async def _list_check_ins(
    context: Context, user_id: UUID, first_date: date, last_date: date
) -> list[CheckInResponse]:
    parameters = {"user_id": user_id, "first_date": first_date, "last_date": last_date}
    return await context.fetch_all(CheckInResponse, _SELECT_CHECK_INS, parameters)
