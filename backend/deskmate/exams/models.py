import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type


class ExamCategory(StrEnum):
    ENTRANCE = "entrance"
    POSTGRADUATE = "postgraduate"
    LANGUAGE = "language"
    TEACHER = "teacher"
    CIVIL_SERVICE = "civilService"
    ACCOUNTING = "accounting"
    LAW = "law"
    MEDICAL = "medical"
    COMPUTING = "computing"
    OTHER = "other"


class DateStatus(StrEnum):
    CONFIRMED = "confirmed"
    ESTIMATED = "estimated"


class Exam(Table, table=True):
    """A catalogue exam, or a personal exam if it has an `owner_id`."""

    __tablename__ = "exams"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="CASCADE", index=True
    )
    # A personal exam has the same text in both names.
    name_en: str
    name_zh: str
    category: ExamCategory = Field(
        default=ExamCategory.OTHER, sa_type=build_enum_type(ExamCategory)
    )
    date: dt.date
    end_date: dt.date | None = None
    date_status: DateStatus = Field(
        default=DateStatus.CONFIRMED, sa_type=build_enum_type(DateStatus)
    )
    is_active: bool = True
    member_count: int = 0


class ExamGroupMember(Table, table=True):
    __tablename__ = "exam_group_members"
    __table_args__ = (Index(None, "exam_id", "joined_at", "user_id"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    exam_id: UUID = Field(foreign_key="exams.id", ondelete="CASCADE", primary_key=True)
    joined_at: dt.datetime
