"""What an admin does to the exam catalogue."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.exams.errors import ExamNotFoundError
from deskmate.exams.models import Exam
from deskmate.exams.schemas import CatalogueExamInput, CatalogueExamResponse
from deskmate.exams.service import IS_IN_CATALOGUE

_CATALOGUE_EXAMS = Paginator(
    CatalogueExamResponse,
    select(*get_columns(Exam, CatalogueExamResponse)).where(IS_IN_CATALOGUE),
    order_by=[col(Exam.date), col(Exam.id)],
)


async def list_catalogue_exams(
    context: Context, *, page: PageRequest
) -> Page[CatalogueExamResponse]:
    return await _CATALOGUE_EXAMS.fetch_page(context, page)


async def create_catalogue_exam(
    context: Context, *, values: CatalogueExamInput
) -> CatalogueExamResponse:
    exam = Exam(**values.model_dump(by_alias=False))
    context.session.add(exam)
    return CatalogueExamResponse.model_validate(exam)


async def update_catalogue_exam(
    context: Context, *, exam_id: UUID, values: CatalogueExamInput
) -> CatalogueExamResponse:
    exam = await context.session.get(Exam, exam_id)
    if exam is None or exam.owner_id is not None:
        raise ExamNotFoundError
    exam.sqlmodel_update(values.model_dump(by_alias=False))
    return CatalogueExamResponse.model_validate(exam)
