from uuid import UUID

from fastapi import APIRouter, Depends

from deskmate.auth.dependencies import get_admin_user
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.exams import catalogue
from deskmate.exams.schemas import CatalogueExamInput, CatalogueExamResponse

router = APIRouter(prefix="/admin/exams", tags=["admin"], dependencies=[Depends(get_admin_user)])


@router.get("")
async def list_catalogue_exams(
    context: RequestContext, page: PageQuery
) -> Page[CatalogueExamResponse]:
    return await catalogue.list_catalogue_exams(context, page=page)


@router.post("", status_code=201)
async def create_catalogue_exam(
    context: RequestContext, values: CatalogueExamInput
) -> CatalogueExamResponse:
    return await catalogue.create_catalogue_exam(context, values=values)


@router.put("/{exam_id}")
async def update_catalogue_exam(
    context: RequestContext, exam_id: UUID, values: CatalogueExamInput
) -> CatalogueExamResponse:
    return await catalogue.update_catalogue_exam(context, exam_id=exam_id, values=values)
