from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type

POMODORO_SECONDS = 1500


class TimingMode(StrEnum):
    COUNTDOWN = "countdown"
    COUNTUP = "countup"
    POMODORO = "pomodoro"


class StudyMode(StrEnum):
    LIGHT = "light"
    TOP = "top"
    STRICT = "strict"


class Noise(StrEnum):
    NONE = "none"
    RAIN = "rain"
    CAFE = "cafe"
    FOREST = "forest"
    WAVES = "waves"
    LIBRARY = "library"


class TodoStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class TodoColor(StrEnum):
    INDIGO = "indigo"
    TEAL = "teal"
    AMBER = "amber"
    PINK = "pink"
    SKY = "sky"


class RepeatRule(StrEnum):
    DAILY = "daily"
    WEEKDAYS = "weekdays"
    WEEKLY = "weekly"


class SessionState(StrEnum):
    COMPLETED = "completed"
    ABANDONED = "abandoned"


def _build_range_index(column_name: str) -> Index:
    """Index a user's rows by `column_name`, only for the queries that compare that column.

    The predicate holds for every row. Without it, a planner that expects few rows a user may use
    this index for a lookup by primary key, and scan a long history once for every id.
    """
    return Index(None, "user_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL"))


class SyncedTable(Table):
    """Clients generate `id`, so it is unique only within one user's rows."""

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    revision: int = Field(sa_type=BigInteger)
    updated_at: datetime
    deleted_at: datetime | None = None


class Todo(SyncedTable, table=True):
    __tablename__ = "todos"
    __table_args__ = (_build_range_index("revision"),)

    title: str
    notes: str | None = None
    due_date: date | None = None
    timing_mode: TimingMode = Field(sa_type=build_enum_type(TimingMode))
    target_minutes: int | None = None
    pomodoro_target: int | None = None
    study_mode: StudyMode = Field(sa_type=build_enum_type(StudyMode))
    order: int = Field(sa_type=BigInteger)
    status: TodoStatus = Field(sa_type=build_enum_type(TodoStatus))
    color: TodoColor = Field(sa_type=build_enum_type(TodoColor))
    repeat: RepeatRule | None = Field(default=None, sa_type=build_enum_type(RepeatRule))
    completed_date: date | None = None


class FocusSession(SyncedTable, table=True):
    __tablename__ = "focus_sessions"
    __table_args__ = (_build_range_index("revision"), _build_range_index("started_at"))

    # Not a foreign key: a session can arrive before its to-do.
    todo_id: UUID | None = None
    todo_title: str | None = None
    timing_mode: TimingMode = Field(sa_type=build_enum_type(TimingMode))
    study_mode: StudyMode = Field(sa_type=build_enum_type(StudyMode))
    noise: Noise = Field(sa_type=build_enum_type(Noise))
    started_at: datetime
    ended_at: datetime
    focus_seconds: int
    pomodoros_completed: int
    pomodoros_void: int
    state: SessionState = Field(sa_type=build_enum_type(SessionState))
    co_study_id: UUID | None = None
    local_date: date
    note: str | None = None
