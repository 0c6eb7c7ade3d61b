"""Prep groups: the learners who prepare for one catalogue exam."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users
from deskmate.core.context import Context
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.exams.models import Exam, ExamGroupMember
from deskmate.exams.schemas import ExamGroupMemberResponse, ExamResponse
from deskmate.exams.service import get_exam, require_catalogue_exams
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary
from deskmate.users.signals import UserDeleting

_MEMBERS = Paginator(
    ExamGroupMemberResponse,
    select(select_user_summary().label("user"), col(ExamGroupMember.joined_at))
    .join_from(ExamGroupMember, User)
    .where(
        col(ExamGroupMember.exam_id) == bindparam("exam_id"),
        col(User.suspended_at).is_(None),
        exclude_blocked_users(col(ExamGroupMember.user_id), viewer_id=bindparam("viewer_id")),
    ),
    order_by=[col(ExamGroupMember.joined_at), col(ExamGroupMember.user_id)],
    descending=True,
)


async def list_members(
    context: Context, *, viewer_id: UUID, exam_id: UUID, page: PageRequest
) -> Page[ExamGroupMemberResponse]:
    return await _MEMBERS.fetch_page(context, page, {"viewer_id": viewer_id, "exam_id": exam_id})


async def join_group(context: Context, *, user_id: UUID, exam_id: UUID) -> ExamResponse:
    await require_catalogue_exams(context, exam_ids=[exam_id])
    result = await context.execute(
        insert(ExamGroupMember)
        .values(user_id=user_id, exam_id=exam_id, joined_at=context.now)
        .on_conflict_do_nothing()
        .returning(col(ExamGroupMember.exam_id))
    )
    await _add_to_member_counts(context, exam_ids=list(result.scalars()), delta=1)
    return await get_exam(context, user_id=user_id, exam_id=exam_id)


async def leave_group(context: Context, *, user_id: UUID, exam_id: UUID) -> ExamResponse:
    await _delete_memberships(
        context, col(ExamGroupMember.user_id) == user_id, col(ExamGroupMember.exam_id) == exam_id
    )
    return await get_exam(context, user_id=user_id, exam_id=exam_id)


async def leave_all_groups(context: Context, signal: UserDeleting) -> None:
    await _delete_memberships(context, col(ExamGroupMember.user_id) == signal.user_id)


async def _delete_memberships(context: Context, *conditions: ColumnElement[Any]) -> None:
    result = await context.execute(
        delete(ExamGroupMember).where(*conditions).returning(col(ExamGroupMember.exam_id))
    )
    await _add_to_member_counts(context, exam_ids=list(result.scalars()), delta=-1)


async def _add_to_member_counts(context: Context, *, exam_ids: list[UUID], delta: int) -> None:
    await context.execute(
        update(Exam)
        .where(col(Exam.id).in_(exam_ids))
        .values(member_count=col(Exam.member_count) + delta)
    )
