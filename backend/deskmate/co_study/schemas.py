from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from deskmate.co_study.models import CoStudyMemberStatus, CoStudyState
from deskmate.core.schemas import Schema, SixDigitCode
from deskmate.presence.schemas import SessionSeconds
from deskmate.sync.models import StudyMode, TimingMode
from deskmate.sync.schemas import PomodoroTarget, TargetMinutes
from deskmate.users.schemas import UserSummary


class CoStudyPreset(Schema):
    timing_mode: TimingMode
    study_mode: StudyMode
    target_minutes: TargetMinutes
    pomodoro_target: PomodoroTarget


class CoStudyReference(Schema):
    co_study_id: UUID


class CoStudyJoinRequest(Schema):
    """Anyone can join by `code`. Only an invitee or a former member can join by `co_study_id`."""

    code: SixDigitCode | None = None
    co_study_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_field(self) -> Self:
        if (self.code is None) == (self.co_study_id is None):
            raise ValueError("Exactly one of code and coStudyId should be set")
        return self


class CoStudyPresetRequest(CoStudyReference):
    preset: CoStudyPreset


class CoStudyInviteRequest(CoStudyReference):
    user_id: UUID


class CoStudyStatusReport(CoStudyReference):
    status: Literal["focusing", "paused", "left"]
    # Set while the screen is locked: the time until the session ends by itself.
    locked_seconds: SessionSeconds | None = None


class CoStudyMemberDetail(Schema):
    user: UserSummary
    status: CoStudyMemberStatus
    is_connected: bool
    has_focused: bool


class CoStudyDetail(Schema):
    id: UUID
    code: str
    state: CoStudyState
    revision: int
    host_id: UUID | None
    capacity: int
    preset: CoStudyPreset
    started_at: datetime | None
    members: list[CoStudyMemberDetail]
    invitee_ids: list[UUID]


class PendingInvitation(CoStudyReference):
    inviter: UserSummary
    preset: CoStudyPreset


class PendingInvitationList(Schema):
    items: list[PendingInvitation]
