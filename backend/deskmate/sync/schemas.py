from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, SkipValidation, model_validator

from deskmate.core.schemas import LocalDate, Schema, Timestamp, limit_text
from deskmate.sync.models import (
    POMODORO_SECONDS,
    Noise,
    RepeatRule,
    SessionState,
    StudyMode,
    TimingMode,
    TodoColor,
    TodoStatus,
)

MAX_SYNC_ROWS = 1000
MAX_SYNC_BYTES = 1024 * 1024
MAX_FOCUS_SECONDS = 12 * 3600
MAX_SAFE_INTEGER = 2**53 - 1

TodoTitle = Annotated[str, limit_text(min_length=1, max_length=60)]
Note = Annotated[str, limit_text(max_length=2000)]
TargetMinutes = Annotated[int, Field(ge=1, le=240)]
PomodoroTarget = Annotated[int, Field(ge=1, le=12)]
PomodoroCount = Annotated[int, Field(ge=0, le=100_000)]


class SyncedRow(Schema):
    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None = None


class TodoRow(SyncedRow):
    title: TodoTitle
    notes: Note | None = None
    due_date: LocalDate | None = None
    timing_mode: TimingMode
    target_minutes: TargetMinutes | None = None
    pomodoro_target: PomodoroTarget | None = None
    study_mode: StudyMode
    order: int = Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)
    status: TodoStatus
    color: TodoColor = TodoColor.INDIGO
    repeat: RepeatRule | None = None
    completed_date: LocalDate | None = None

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if self.timing_mode is TimingMode.COUNTDOWN and self.target_minutes is None:
            raise ValueError("targetMinutes is required when timingMode is countdown")
        if self.timing_mode is TimingMode.POMODORO and self.pomodoro_target is None:
            raise ValueError("pomodoroTarget is required when timingMode is pomodoro")
        return self


class FocusSessionRow(SyncedRow):
    todo_id: UUID | None = None
    todo_title: TodoTitle | None = None
    timing_mode: TimingMode
    study_mode: StudyMode
    noise: Noise
    started_at: Timestamp
    ended_at: Timestamp
    focus_seconds: int = Field(ge=0, le=MAX_FOCUS_SECONDS)
    pomodoros_completed: PomodoroCount
    pomodoros_void: PomodoroCount
    state: SessionState
    co_study_id: UUID | None = None
    local_date: LocalDate
    note: Note | None = None

    @model_validator(mode="after")
    def check_numbers(self) -> Self:
        elapsed_seconds = (self.ended_at - self.started_at).total_seconds()
        if elapsed_seconds < 0:
            raise ValueError("endedAt is before startedAt")
        # One second allows for rounding.
        if self.focus_seconds > elapsed_seconds + 1:
            raise ValueError("focusSeconds exceeds the time from startedAt to endedAt")
        if self.pomodoros_completed * POMODORO_SECONDS > self.focus_seconds:
            raise ValueError("pomodorosCompleted exceeds the 25-minute blocks in focusSeconds")
        if abs((self.local_date - self.started_at.date()).days) > 1:
            raise ValueError("localDate is not the date of startedAt in any time zone")
        return self


class SyncRequest(Schema):
    """Holds at most 1,000 rows. Each is validated on its own; an invalid one is `rejected`."""

    cursor: int = Field(ge=0, le=MAX_SAFE_INTEGER)
    todos: list[SkipValidation[TodoRow]] = Field(default=[], max_length=MAX_SYNC_ROWS)
    sessions: list[SkipValidation[FocusSessionRow]] = Field(default=[], max_length=MAX_SYNC_ROWS)

    @model_validator(mode="after")
    def check_row_count(self) -> Self:
        if len(self.todos) + len(self.sessions) > MAX_SYNC_ROWS:
            raise ValueError(f"todos and sessions should hold at most {MAX_SYNC_ROWS} rows in all")
        return self


class RejectedRow(Schema):
    id: str | None
    code: str
    message: str


class SyncResponse(Schema):
    cursor: int
    epoch: str
    has_more: bool
    todos: list[TodoRow]
    sessions: list[FocusSessionRow]
    rejected: list[RejectedRow]


class SyncChanged(Schema):
    """`cursor` is the user's newest revision. A device that already has it need not pull."""

    cursor: int
