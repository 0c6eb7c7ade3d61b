from datetime import timedelta
from random import Random

from deskmate.check_ins.models import CheckIn
from deskmate.check_ins.service import DEFAULT_WINDOWS, store_streak
from deskmate.check_ins.windows import CheckInKind, get_check_in_time, get_start_of_day
from deskmate.core.context import Context
from dev.demo.accounts import DemoUsers

HISTORY_DAY_COUNT = 45
STREAK_DAY_COUNTS = {
    "mei": 12,
    "jun": 5,
    "amara": 21,
    "leo": 3,
    "xiaoyu": 8,
    "hana": 34,
    "zihan": 17,
    "omar": 2,
    "sofia": 9,
    "haoran": 26,
    "priya": 14,
    "noah": 6,
}
DAY_SECOND_RANGES = {
    CheckInKind.WAKE: (5 * 3600 + 1800, 8 * 3600),
    CheckInKind.SLEEP: (22 * 3600, 24 * 3600 + 1800),
}


async def load_demo_data(context: Context, users: DemoUsers) -> None:
    """Use this machine's time zone. Users who can sign in have today's check-ins still to make."""
    random = Random(1)
    tz_offset_min = int((context.now.astimezone().utcoffset() or timedelta()).total_seconds() / 60)
    today = get_check_in_time(context.now, tz_offset_min).local_date
    for name, streak_day_count in STREAK_DAY_COUNTS.items():
        user = users[name]
        for days_ago in range(1 if user.password_hash else 0, HISTORY_DAY_COUNT):
            local_date = today - timedelta(days=days_ago)
            day_start = get_start_of_day(local_date, tz_offset_min)
            for kind, day_second_range in DAY_SECOND_RANGES.items():
                day_second = random.randrange(*day_second_range)
                time = day_start + timedelta(seconds=day_second)
                is_missed = days_ago == streak_day_count + 1 or (
                    days_ago > streak_day_count and random.random() < 0.2
                )
                if time < context.now and not is_missed:
                    context.session.add(
                        CheckIn(
                            user_id=user.id,
                            kind=kind,
                            local_date=local_date,
                            time=time,
                            tz_offset_min=tz_offset_min,
                            day_second=day_second,
                        )
                    )
        await store_streak(context, user.id, DEFAULT_WINDOWS, tz_offset_min)
