from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from deskmate.core.schemas import Schema, limit_text
from deskmate.moderation.models import ReportReason, ReportTargetType
from deskmate.uploads.schemas import ThumbnailUrl
from deskmate.users.schemas import UserSummary


class ReportCreate(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, limit_text(max_length=300)] = ""


class ReasonCount(Schema):
    reason: ReportReason
    count: int


class ReportedTarget(Schema):
    """A target with its open reports. `title` and `text` are as they were first reported."""

    target_type: ReportTargetType
    target_id: UUID
    author: UserSummary
    title: str
    text: str
    thumbnail_urls: list[ThumbnailUrl]
    is_hidden: bool
    is_existing_post: bool
    report_count: int
    reasons: list[ReasonCount]
    details: list[str]
    first_reported_at: datetime


class ModerationAction(StrEnum):
    RESTORE = "restore"
    REMOVE = "remove"
    SUSPEND = "suspend"


class ReportResolution(Schema):
    action: ModerationAction


class SuspendedUser(Schema):
    user: UserSummary
    suspended_at: datetime
