from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from deskmate.core.schemas import Schema
from deskmate.sync.schemas import MAX_FOCUS_SECONDS
from deskmate.users.schemas import UserSummary

SessionSeconds = Annotated[int, Field(ge=0, le=MAX_FOCUS_SECONDS)]


class PresenceStatus(StrEnum):
    IDLE = "idle"
    FOCUSING = "focusing"
    IN_ROOM = "in_room"


class PresenceReport(Schema):
    """The state of the sender's timer. It holds durations, since device clocks can be wrong."""

    is_focusing: bool
    elapsed_seconds: SessionSeconds = 0
    # Set while the screen is locked: the time until the session ends by itself.
    locked_seconds: SessionSeconds | None = None


class UserPresence(Schema):
    user: UserSummary
    status: PresenceStatus
    since: datetime | None


class PresenceList(Schema):
    """Bounded by the limit on followees."""

    items: list[UserPresence]
