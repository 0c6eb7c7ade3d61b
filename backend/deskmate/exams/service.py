"""The exams that a learner sees: the catalogue and their own."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, func, or_, select, update
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.exams.errors import (
    MAX_PERSONAL_EXAM_COUNT,
    ExamDateInPastError,
    ExamNotFoundError,
    TooManyPersonalExamsError,
)
from deskmate.exams.models import Exam, ExamGroupMember
from deskmate.exams.schemas import (
    CatalogueExamResponse,
    ExamResponse,
    ExamSource,
    PersonalExamInput,
    PinnedExam,
)
from deskmate.users.models import User
from deskmate.users.service import lock_user
from deskmate.users.signals import ProfileUpdated

IS_IN_CATALOGUE = col(Exam.owner_id).is_(None)

_JOINED_EXAM_IDS = select(col(ExamGroupMember.exam_id)).where(
    col(ExamGroupMember.user_id) == bindparam("user_id")
)
_SELECT_VISIBLE_EXAMS = select(
    *get_columns(Exam, CatalogueExamResponse),
    case((IS_IN_CATALOGUE, ExamSource.CATALOGUE), else_=ExamSource.PERSONAL).label("source"),
    col(Exam.id).in_(_JOINED_EXAM_IDS).label("is_joined"),
).where(or_(IS_IN_CATALOGUE, col(Exam.owner_id) == bindparam("user_id")))
_SELECT_EXAM = _SELECT_VISIBLE_EXAMS.where(col(Exam.id) == bindparam("exam_id"))
_ACTIVE_EXAMS = Paginator(
    ExamResponse,
    _SELECT_VISIBLE_EXAMS.where(col(Exam.is_active)),
    order_by=[col(Exam.date), col(Exam.id)],
)


async def list_exams(context: Context, *, user_id: UUID, page: PageRequest) -> Page[ExamResponse]:
    return await _ACTIVE_EXAMS.fetch_page(context, page, {"user_id": user_id})


async def get_exam(context: Context, *, user_id: UUID, exam_id: UUID) -> ExamResponse:
    """Return a deactivated exam too, since pins, targets and rooms still refer to it."""
    exam = await context.fetch_first(
        ExamResponse, _SELECT_EXAM, {"user_id": user_id, "exam_id": exam_id}
    )
    if exam is None:
        raise ExamNotFoundError
    return exam


async def require_catalogue_exams(context: Context, *, exam_ids: Collection[UUID]) -> None:
    """Raise `ExamNotFoundError` unless every id names an active catalogue exam."""
    if not exam_ids:
        return
    result = await context.execute(
        select(col(Exam.id)).where(col(Exam.id).in_(exam_ids), IS_IN_CATALOGUE, col(Exam.is_active))
    )
    if set(result.scalars()) != set(exam_ids):
        raise ExamNotFoundError


async def validate_profile_exams(context: Context, signal: ProfileUpdated) -> None:
    """Check only newly chosen exams, so that a deactivated one does not block other edits."""
    previous, current = signal.previous, signal.current
    added_exam_ids = set(current.target_exam_ids) - set(previous.target_exam_ids)
    await require_catalogue_exams(context, exam_ids=added_exam_ids)
    if current.pinned_exam_id is not None and current.pinned_exam_id != previous.pinned_exam_id:
        await get_exam(context, user_id=current.id, exam_id=current.pinned_exam_id)


async def get_pinned_exam(context: Context, *, user_id: UUID, exam_id: UUID | None) -> PinnedExam:
    parameters = {"user_id": user_id, "exam_id": exam_id}
    return PinnedExam(exam=await context.fetch_first(ExamResponse, _SELECT_EXAM, parameters))


async def create_personal_exam(
    context: Context, *, owner_id: UUID, values: PersonalExamInput
) -> ExamResponse:
    _require_upcoming_date(context, values)
    await lock_user(context, user_id=owner_id)
    result = await context.execute(select(func.count()).where(col(Exam.owner_id) == owner_id))
    if result.scalar_one() >= MAX_PERSONAL_EXAM_COUNT:
        raise TooManyPersonalExamsError

    exam = Exam(owner_id=owner_id, name_en=values.name, name_zh=values.name, date=values.date)
    context.session.add(exam)
    return await get_exam(context, user_id=owner_id, exam_id=exam.id)


async def update_personal_exam(
    context: Context, *, owner_id: UUID, exam_id: UUID, values: PersonalExamInput
) -> ExamResponse:
    exam = await _lock_personal_exam(context, owner_id=owner_id, exam_id=exam_id)
    if values.date != exam.date:
        _require_upcoming_date(context, values)
    exam.sqlmodel_update({"name_en": values.name, "name_zh": values.name, "date": values.date})
    return await get_exam(context, user_id=owner_id, exam_id=exam_id)


async def delete_personal_exam(context: Context, *, owner_id: UUID, exam_id: UUID) -> None:
    exam = await _lock_personal_exam(context, owner_id=owner_id, exam_id=exam_id)
    await context.session.delete(exam)
    await context.execute(
        update(User)
        .where(col(User.id) == owner_id, col(User.pinned_exam_id) == exam_id)
        .values(pinned_exam_id=None)
    )


async def _lock_personal_exam(context: Context, *, owner_id: UUID, exam_id: UUID) -> Exam:
    exam = await context.session.get(Exam, exam_id, with_for_update=True)
    if exam is None or exam.owner_id != owner_id:
        raise ExamNotFoundError
    return exam


def _require_upcoming_date(context: Context, values: PersonalExamInput) -> None:
    today = (context.now + timedelta(minutes=values.tz_offset_min)).date()
    if values.date < today:
        raise ExamDateInPastError
