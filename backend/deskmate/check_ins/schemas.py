from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from deskmate.check_ins.windows import CheckInKind, Window, parse_window
from deskmate.core.schemas import Schema, Timestamp

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TzOffsetMin = Annotated[
    int, Field(ge=-12 * 60, le=14 * 60, description="Minutes east of UTC: 480 in Shanghai")
]


class CheckInWindows(Schema):
    wake_start: ClockTime
    wake_end: ClockTime
    sleep_start: ClockTime
    sleep_end: ClockTime

    def get_clock_times(self, kind: CheckInKind) -> tuple[str, str]:
        if kind is CheckInKind.WAKE:
            return self.wake_start, self.wake_end
        return self.sleep_start, self.sleep_end

    def get_window(self, kind: CheckInKind) -> Window:
        return parse_window(kind, *self.get_clock_times(kind))


class CheckInRequest(Schema):
    kind: CheckInKind
    tz_offset_min: TzOffsetMin
    device_time: Timestamp


class CheckInResponse(Schema):
    id: UUID
    kind: CheckInKind
    local_date: date
    time: datetime
    tz_offset_min: int
    day_second: int = Field(description="Local seconds since the midnight that starts localDate")


class CheckInList(Schema):
    items: list[CheckInResponse]


class CheckInStatus(Schema):
    windows: CheckInWindows
    streak: int
    check_ins: list[CheckInResponse] = Field(description="Those of the last 7 check-in dates")
