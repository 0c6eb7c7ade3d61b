from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from deskmate.check_ins.windows import CheckInKind
from deskmate.core.database import Table, build_enum_type


class CheckIn(Table, table=True):
    __tablename__ = "check_ins"
    __table_args__ = (
        UniqueConstraint("user_id", "local_date", "kind", postgresql_include=["day_second"]),
        # Without `user_id` PostgreSQL deduplicates equal entries, which makes counting faster.
        Index("ix_check_ins_ranking", "local_date", "kind", "day_second"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: CheckInKind = Field(sa_type=build_enum_type(CheckInKind))
    local_date: date
    time: datetime
    tz_offset_min: int
    # The local clock time in seconds since the midnight that starts `local_date`.
    day_second: int


class CheckInSettings(Table, table=True):
    """A user without a row has the default windows."""

    __tablename__ = "check_in_settings"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    wake_start: str
    wake_end: str
    sleep_start: str
    sleep_end: str


class CheckInStreak(Table, table=True):
    """A user's latest streak, derived from their check-ins so that the ranking can use an index."""

    __tablename__ = "check_in_streaks"
    __table_args__ = (Index("ix_check_in_streaks_ranking", "day_count", "expires_at"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    day_count: int
    last_date: date
    tz_offset_min: int
    expires_at: datetime
