import asyncio

import pytest

DEFAULT_WINDOWS = {
    "wakeStart": "05:00",
    "wakeEnd": "10:00",
    "sleepStart": "21:00",
    "sleepEnd": "01:00",
}


async def get_status(account):
    return (await account.client.get("/check-ins/status", params={"tzOffsetMin": 480})).json()


async def update_windows(account, **changes):
    return await account.client.put("/check-ins/windows", json={**DEFAULT_WINDOWS, **changes})


async def test_new_user_has_the_default_windows_and_no_streak(user):
    assert await get_status(user) == {"windows": DEFAULT_WINDOWS, "streak": 0, "checkIns": []}


@pytest.mark.parametrize(
    ("kind", "clock_time", "status_code"),
    [
        ("wake", "04:59:59", 409),
        ("wake", "05:00:00", 201),
        ("wake", "09:59:59", 201),
        ("wake", "10:00:00", 409),
        ("sleep", "20:59:59", 409),
        ("sleep", "21:00:00", 201),
        ("sleep", "00:59:59", 201),
        ("sleep", "01:00:00", 409),
    ],
)
async def test_window_includes_start_and_excludes_end(
    user, check_in, kind, clock_time, status_code
):
    response = await check_in(user, kind, f"01-11T{clock_time}")

    assert response.status_code == status_code


async def test_check_in_outside_the_window_names_the_window(user, check_in):
    response = await check_in(user, "wake", "01-11T11:00")

    assert response.json() == {
        "code": "check_in_window_closed",
        "message": "This check-in is open from 05:00 to 10:00",
    }


async def test_second_check_in_is_refused(user, check_in):
    await check_in(user, "wake", "01-11T06:30")

    response = await check_in(user, "wake", "01-11T06:31")

    assert (response.status_code, response.json()["code"]) == (409, "already_checked_in")


async def test_second_sleep_check_in_after_midnight_is_refused(user, check_in):
    await check_in(user, "sleep", "01-10T23:00")

    response = await check_in(user, "sleep", "01-11T00:30")

    assert response.json()["code"] == "already_checked_in"


async def test_ten_simultaneous_check_ins_store_one_row(user, check_in):
    responses = await asyncio.gather(*(check_in(user, "wake", "01-11T06:30") for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert len((await get_status(user))["checkIns"]) == 1


@pytest.mark.parametrize("skew_seconds", [-300, 300])
async def test_skew_of_300_seconds_stores_the_server_time(user, check_in, skew_seconds):
    response = await check_in(user, "wake", "01-11T06:30", skew_seconds=skew_seconds)

    assert response.json()["checkIns"][0]["time"] == "2027-01-10T22:30:00Z"


@pytest.mark.parametrize("skew_seconds", [-301, 301])
async def test_skew_of_301_seconds_is_refused(user, check_in, skew_seconds):
    response = await check_in(user, "wake", "01-11T06:30", skew_seconds=skew_seconds)

    assert (response.status_code, response.json()["code"]) == (422, "device_clock_skew")


async def test_window_follows_the_device_zone(user, check_in):
    response = await check_in(user, "wake", "01-11T22:30", tz_offset_min=-480)

    [stored] = response.json()["checkIns"]
    assert (stored["localDate"], stored["daySecond"]) == ("2027-01-11", 23_400)


async def test_sleep_check_in_after_midnight_extends_the_streak_of_the_previous_date(
    user, check_in, complete_days, set_time
):
    await complete_days(user, [6, 7, 8, 9])
    await check_in(user, "wake", "01-10T06:30")
    set_time("01-11T00:15")
    assert (await get_status(user))["streak"] == 4

    status = (await check_in(user, "sleep", "01-11T00:30")).json()

    assert (status["checkIns"][-1]["localDate"], status["streak"]) == ("2027-01-10", 5)


@pytest.mark.parametrize(("clock_time", "streak"), [("00:59:59", 2), ("01:00:00", 0)])
async def test_streak_ends_when_the_missed_sleep_window_closes(
    user, complete_days, set_time, clock_time, streak
):
    await complete_days(user, [8, 9])

    set_time(f"01-11T{clock_time}")

    assert (await get_status(user))["streak"] == streak


async def test_date_with_one_kind_restarts_the_streak(user, check_in, complete_days):
    await complete_days(user, [7, 8])
    await check_in(user, "sleep", "01-09T22:00")

    await complete_days(user, [10])

    assert (await get_status(user))["streak"] == 1


async def test_list_check_ins_returns_one_month(user, check_in):
    await check_in(user, "sleep", "01-01T00:30")
    await check_in(user, "wake", "01-01T06:00")
    await check_in(user, "sleep", "02-01T00:30")

    response = await user.client.get("/check-ins", params={"year": 2027, "month": 1})

    assert [row["localDate"] for row in response.json()["items"]] == ["2027-01-01", "2027-01-31"]


async def test_moved_window_accepts_a_check_in(user, check_in):
    await update_windows(user, wakeEnd="12:00")

    response = await check_in(user, "wake", "01-11T11:00")

    assert response.status_code == 201


async def test_sleep_window_that_opens_after_midnight_belongs_to_the_evening(user, check_in):
    await update_windows(user, sleepStart="00:30", sleepEnd="03:00")

    response = await check_in(user, "sleep", "01-11T02:59")

    assert response.json()["checkIns"][0]["localDate"] == "2027-01-10"


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"wakeStart": "02:59"}, "invalid_wake_window"),
        ({"wakeEnd": "12:01"}, "invalid_wake_window"),
        ({"wakeStart": "10:00"}, "invalid_wake_window"),
        ({"sleepStart": "18:59"}, "invalid_sleep_window"),
        ({"sleepEnd": "03:01"}, "invalid_sleep_window"),
        ({"sleepStart": "00:30", "sleepEnd": "23:00"}, "invalid_sleep_window"),
        ({"wakeEnd": "24:00"}, "invalid_input"),
    ],
)
async def test_update_windows_rejects_an_invalid_window(user, changes, code):
    response = await update_windows(user, **changes)

    assert (response.status_code, response.json()["code"]) == (422, code)
