from datetime import date

from deskmate.check_ins.models import CheckIn
from deskmate.check_ins.service import DEFAULT_WINDOWS
from dev.users import create_user as create_user_row
from tests.support.fakes import START_TIME


async def get_time_ranking(account, kind="wake"):
    parameters = {"kind": kind, "localDate": "2027-01-10"}
    return (await account.client.get("/check-ins/rankings/time", params=parameters)).json()


async def get_streak_ranking(account):
    return (await account.client.get("/check-ins/rankings/streak")).json()


def list_ranks(ranking):
    return [(entry["rank"], entry["user"]["nickname"]) for entry in ranking["items"]]


async def test_bedtime_of_23_00_ranks_before_00_30(user, other_user, check_in):
    await check_in(user, "sleep", "01-11T00:30")
    await check_in(other_user, "sleep", "01-10T23:00")

    assert list_ranks(await get_time_ranking(user, "sleep")) == [(1, "Jun"), (2, "Mei")]


async def test_ranking_compares_local_clock_times_across_zones(user, other_user, check_in):
    await check_in(user, "wake", "01-10T07:00")
    await check_in(other_user, "wake", "01-10T22:00", tz_offset_min=-480)

    assert list_ranks(await get_time_ranking(user)) == [(1, "Jun"), (2, "Mei")]


async def test_equal_times_share_a_rank(user, other_user, admin, check_in):
    await check_in(user, "wake", "01-10T06:00")
    await check_in(other_user, "wake", "01-10T06:00")
    await check_in(admin, "wake", "01-10T06:01")

    ranking = await get_time_ranking(user)

    assert [entry["rank"] for entry in ranking["items"]] == [1, 1, 3]


async def test_ranking_omits_hidden_and_blocking_users(user, create_user, check_in):
    blocking_user = await create_user()
    await blocking_user.client.put(f"/blocks/{user.id}")
    await check_in(blocking_user, "wake", "01-10T05:00")
    await check_in(await create_user(hide_from_rankings=True), "wake", "01-10T05:00")
    await check_in(user, "wake", "01-10T06:00")

    ranking = await get_time_ranking(user)

    assert (list_ranks(ranking), ranking["ownEntry"]["rank"]) == ([(1, "Mei")], 1)


async def test_own_rank_discounts_a_hidden_and_blocked_user_once(user, create_user, check_in):
    hidden_user = await create_user(hide_from_rankings=True)
    await user.client.put(f"/blocks/{hidden_user.id}")
    await check_in(hidden_user, "wake", "01-10T05:00")
    await check_in(user, "wake", "01-10T06:00")

    assert (await get_time_ranking(user))["ownEntry"]["rank"] == 1


async def test_hidden_user_has_no_own_entry(create_user, check_in):
    account = await create_user(hide_from_rankings=True)
    await check_in(account, "wake", "01-10T06:00")

    assert await get_time_ranking(account) == {"items": [], "ownEntry": None}


async def create_wake_check_ins(open_context, user_count, **user_columns):
    async with open_context() as context:
        for index in range(user_count):
            row = await create_user_row(context, **user_columns)
            context.session.add(
                CheckIn(
                    user_id=row.id,
                    kind="wake",
                    local_date=date(2027, 1, 10),
                    time=START_TIME,
                    tz_offset_min=480,
                    day_second=5 * 3600 + index,
                )
            )


async def test_ranking_omits_suspended_users(user, open_context):
    await create_wake_check_ins(open_context, 1, suspended_at=START_TIME)

    assert list_ranks(await get_time_ranking(user)) == []


async def test_ranking_has_the_top_100_and_the_own_rank_below_them(user, check_in, open_context):
    await create_wake_check_ins(open_context, 102)
    await check_in(user, "wake", "01-10T09:00")

    ranking = await get_time_ranking(user)

    assert (len(ranking["items"]), ranking["ownEntry"]["rank"]) == (100, 103)


async def test_streak_ranking_puts_the_longest_first(user, other_user, complete_days):
    await complete_days(other_user, [8, 9, 10])
    await complete_days(user, [10])

    ranking = await get_streak_ranking(user)

    assert [entry["value"] for entry in ranking["items"]] == [3, 1]
    assert ranking["ownEntry"]["rank"] == 2


async def test_streak_ranking_omits_a_broken_streak(user, other_user, complete_days):
    await complete_days(other_user, [6, 7, 8])
    await complete_days(user, [10])

    assert list_ranks(await get_streak_ranking(user)) == [(1, "Mei")]


async def test_later_sleep_window_keeps_a_streak_ranked_for_longer(user, complete_days, set_time):
    await complete_days(user, [9])
    windows = {**DEFAULT_WINDOWS.model_dump(), "sleepEnd": "03:00"}

    await user.client.put("/check-ins/windows", json=windows)

    set_time("01-11T02:59")
    assert list_ranks(await get_streak_ranking(user)) == [(1, "Mei")]
