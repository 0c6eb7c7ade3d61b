from uuid import UUID

from fastapi import APIRouter

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.exams import groups, service
from deskmate.exams.schemas import (
    ExamGroupMemberResponse,
    ExamResponse,
    PersonalExamInput,
    PinnedExam,
)

router = APIRouter(prefix="/exams", tags=["exams"])


@router.get("")
async def list_exams(
    context: RequestContext, user: CurrentUser, page: PageQuery
) -> Page[ExamResponse]:
    """List the active catalogue and the caller's personal exams, by date."""
    return await service.list_exams(context, user_id=user.id, page=page)


@router.post("", status_code=201)
async def create_personal_exam(
    context: RequestContext, user: CurrentUser, values: PersonalExamInput
) -> ExamResponse:
    return await service.create_personal_exam(context, owner_id=user.id, values=values)


@router.get("/pinned")
async def get_pinned_exam(context: RequestContext, user: CurrentUser) -> PinnedExam:
    return await service.get_pinned_exam(context, user_id=user.id, exam_id=user.pinned_exam_id)


@router.get("/{exam_id}")
async def get_exam(context: RequestContext, user: CurrentUser, exam_id: UUID) -> ExamResponse:
    return await service.get_exam(context, user_id=user.id, exam_id=exam_id)


@router.put("/{exam_id}")
async def update_personal_exam(
    context: RequestContext, user: CurrentUser, exam_id: UUID, values: PersonalExamInput
) -> ExamResponse:
    return await service.update_personal_exam(
        context, owner_id=user.id, exam_id=exam_id, values=values
    )


@router.delete("/{exam_id}", status_code=204)
async def delete_personal_exam(context: RequestContext, user: CurrentUser, exam_id: UUID) -> None:
    await service.delete_personal_exam(context, owner_id=user.id, exam_id=exam_id)


@router.get("/{exam_id}/members")
async def list_exam_group_members(
    context: RequestContext, user: CurrentUser, exam_id: UUID, page: PageQuery
) -> Page[ExamGroupMemberResponse]:
    return await groups.list_members(context, viewer_id=user.id, exam_id=exam_id, page=page)


@router.put("/{exam_id}/membership")
async def join_exam_group(
    context: RequestContext, user: CurrentUser, exam_id: UUID
) -> ExamResponse:
    return await groups.join_group(context, user_id=user.id, exam_id=exam_id)


@router.delete("/{exam_id}/membership")
async def leave_exam_group(
    context: RequestContext, user: CurrentUser, exam_id: UUID
) -> ExamResponse:
    return await groups.leave_group(context, user_id=user.id, exam_id=exam_id)
