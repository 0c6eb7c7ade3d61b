from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from deskmate.core.schemas import Schema, SixDigitCode, limit_text
from deskmate.rooms.models import MessageKind
from deskmate.users.schemas import UserSummary

MAX_CAPACITY = 16
MAX_TIMER_SECONDS = 24 * 60 * 60


class RoomFilter(StrEnum):
    ALL = "all"
    MY_EXAMS = "myExams"
    PARTNERS = "partners"
    NOT_FULL = "notFull"


class RoomCreate(Schema):
    title: Annotated[str, limit_text(min_length=1, max_length=40)]
    topic: Annotated[str, limit_text(min_length=1, max_length=30)]
    exam_id: UUID | None = None
    capacity: Annotated[int, Field(ge=2, le=MAX_CAPACITY)]
    is_private: bool | None = Field(
        default=None, description="By default, true for primary and middle-school learners"
    )


class RoomCodeLookup(Schema):
    code: SixDigitCode


class RoomDetails(Schema):
    id: UUID
    title: str
    topic: str
    exam_id: UUID | None
    capacity: int
    is_private: bool


class RoomSummary(RoomDetails):
    member_count: int
    member_previews: list[UserSummary]
    is_member: bool


class MemberTimer(Schema):
    status: Literal["focusing", "break", "paused"]
    display_seconds: Annotated[float, Field(ge=0, le=MAX_TIMER_SECONDS)]
    is_counting_down: bool


class MemberStatus(Schema):
    """What a member's app reports about itself."""

    is_camera_on: bool = False
    is_microphone_on: bool = False
    timer: MemberTimer | None = None


class RoomMemberState(Schema):
    user: UserSummary
    is_connected: bool
    is_muted_by_host: bool
    status: MemberStatus
    # Lets the app advance `status.timer` without comparing two clocks.
    status_age_seconds: float


class RoomState(RoomDetails):
    """What members see. `members` starts with the one who has been present longest."""

    code: str
    host_id: UUID | None
    revision: int
    members: list[RoomMemberState]


class RoomReference(Schema):
    room_id: UUID


class RoomJoin(RoomReference):
    code: SixDigitCode | None = None


class MemberStatusUpdate(RoomReference):
    status: MemberStatus


class MemberReference(RoomReference):
    user_id: UUID


class MemberMute(MemberReference):
    is_muted: bool


class LeaveReason(StrEnum):
    LEFT = "left"
    REMOVED = "removed"
    BLOCKED = "blocked"
    CLOSED = "closed"
    OTHER_DEVICE = "otherDevice"


class RoomLeft(RoomReference):
    reason: LeaveReason


class RoomHostChanged(RoomReference):
    host_id: UUID


class RoomMessageCreate(RoomReference):
    kind: MessageKind
    parent_id: UUID | None = None
    text: Annotated[str, limit_text(min_length=1, max_length=500)]

    @model_validator(mode="after")
    def check_parent(self) -> Self:
        if (self.kind is MessageKind.ANSWER) != (self.parent_id is not None):
            raise ValueError("parentId is required for an answer, and only for an answer")
        return self


class RoomMessageReference(RoomReference):
    message_id: UUID


class RoomMessageResponse(Schema):
    id: UUID
    sequence: int
    room_id: UUID
    author: UserSummary
    kind: MessageKind
    parent_id: UUID | None
    text: str
    helpful: bool
    created_at: datetime
