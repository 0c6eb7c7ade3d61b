from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
def set_time(clock):
    """Set the server's clock to a time in Shanghai, such as `01-10T06:30`, in 2027."""

    def set_server_time(local_time):
        clock.now = datetime.fromisoformat(f"2027-{local_time}+08:00").astimezone(UTC)

    return set_server_time


@pytest.fixture
def check_in(clock, set_time):
    """Check in at a time in Shanghai, from a device in the zone `tz_offset_min`."""

    async def send_check_in(account, kind, local_time, *, skew_seconds=0, tz_offset_min=480):
        set_time(local_time)
        device_time = clock.now + timedelta(seconds=skew_seconds)
        body = {"kind": kind, "tzOffsetMin": tz_offset_min, "deviceTime": device_time.isoformat()}
        return await account.client.post("/check-ins", json=body)

    return send_check_in


@pytest.fixture
def complete_days(check_in):
    """Make both check-ins on each of the given days of January."""

    async def complete(account, days):
        for day in days:
            await check_in(account, "wake", f"01-{day:02}T06:30")
            await check_in(account, "sleep", f"01-{day:02}T22:30")

    return complete
