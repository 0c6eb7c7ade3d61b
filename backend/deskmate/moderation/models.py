from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type

IS_OPEN = text("state = 'open'")


class ReportTargetType(StrEnum):
    USER = "user"
    ROOM = "room"
    MESSAGE = "message"
    POST = "post"
    COMMENT = "comment"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    PRIVACY = "privacy"
    CHEATING = "cheating"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class Report(Table, table=True):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            None, "target_id", "target_type", "reporter_id", unique=True, postgresql_where=IS_OPEN
        ),
        Index(None, "created_at", "id", postgresql_where=IS_OPEN),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    target_type: ReportTargetType = Field(sa_type=build_enum_type(ReportTargetType))
    target_id: UUID
    # A report outlives its reporter, or a hidden post could drop out of the queue.
    reporter_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    details: str = ""
    state: ReportState = Field(default=ReportState.OPEN, sa_type=build_enum_type(ReportState))
    created_at: datetime

    # The target as it was reported, which editing or deleting it does not change.
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    target_title: str = ""
    target_text: str = ""
