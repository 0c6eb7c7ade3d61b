from uuid import UUID

from deskmate.core.schemas import Schema
from deskmate.users.models import Grade, Identity, Interest
from deskmate.users.schemas import UserSummary


class PublicProfile(Schema):
    """What a learner may see of another: never the e-mail address or the school's name."""

    user: UserSummary
    identity: Identity
    grade: Grade | None
    interests: list[Interest]
    target_exam_ids: list[UUID]
    is_same_school: bool
    is_following: bool
    # Null if the user hides from rankings.
    week_minutes: int | None


class Match(PublicProfile):
    score: int


class MatchFilters(Schema):
    grade: Grade | None = None
    interest: Interest | None = None
    exam_id: UUID | None = None
    # A filter by the school's name would reveal other learners' schools.
    same_school: bool = False
