from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field

from deskmate.core.schemas import Schema, limit_text
from deskmate.users.models import Grade, Identity, Interest, Role

ItemT = TypeVar("ItemT")


def _remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


# The default of a PATCH field that can be left out but not set to null.
OMITTED: Any = None

Nickname = Annotated[str, limit_text(min_length=2, max_length=20)]
SchoolName = Annotated[str, limit_text(max_length=80)]
Interests = Annotated[list[Interest], Field(max_length=5), AfterValidator(_remove_duplicates)]
TargetExamIds = Annotated[list[UUID], Field(max_length=10), AfterValidator(_remove_duplicates)]
DailyGoalMinutes = Annotated[int, Field(ge=5, le=960)]


class UserSummary(Schema):
    """What any signed-in user may see of another."""

    id: UUID
    nickname: str


class Profile(Schema):
    """A user's own account. It is never sent to anyone else."""

    id: UUID
    email: str
    role: Role
    created_at: datetime
    has_password: bool
    is_profile_complete: bool
    nickname: str
    identity: Identity | None
    grade: Grade | None
    school: str | None
    interests: list[Interest]
    target_exam_ids: list[UUID]
    pinned_exam_id: UUID | None
    daily_goal_minutes: int
    hide_from_rankings: bool
    hide_presence: bool


class ProfileUpdate(Schema):
    """Changes only the fields that are present."""

    nickname: Nickname = OMITTED
    identity: Identity = OMITTED
    grade: Grade | None = None
    school: SchoolName | None = None
    interests: Interests = OMITTED
    target_exam_ids: TargetExamIds = OMITTED
    pinned_exam_id: UUID | None = None
    daily_goal_minutes: DailyGoalMinutes = OMITTED
    hide_from_rankings: bool = OMITTED
    hide_presence: bool = OMITTED
