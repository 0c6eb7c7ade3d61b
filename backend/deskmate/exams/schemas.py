from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from deskmate.check_ins.schemas import TzOffsetMin
from deskmate.core.schemas import LocalDate, Schema, limit_text
from deskmate.exams.models import DateStatus, ExamCategory
from deskmate.users.schemas import UserSummary

ExamName = Annotated[str, limit_text(min_length=1, max_length=60)]


class ExamSource(StrEnum):
    CATALOGUE = "catalogue"
    PERSONAL = "personal"


class PersonalExamInput(Schema):
    name: ExamName
    date: LocalDate
    tz_offset_min: TzOffsetMin


class CatalogueExamInput(Schema):
    name_en: ExamName
    name_zh: ExamName
    category: ExamCategory
    date: LocalDate
    end_date: LocalDate | None = None
    date_status: DateStatus
    is_active: bool = True

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date is not None and self.end_date < self.date:
            raise ValueError("endDate should not be before date")
        return self


class CatalogueExamResponse(Schema):
    id: UUID
    name_en: str
    name_zh: str
    category: ExamCategory
    date: LocalDate
    end_date: LocalDate | None
    date_status: DateStatus
    is_active: bool
    member_count: int


class ExamResponse(CatalogueExamResponse):
    source: ExamSource
    is_joined: bool


class PinnedExam(Schema):
    exam: ExamResponse | None


class ExamGroupMemberResponse(Schema):
    user: UserSummary
    joined_at: datetime
