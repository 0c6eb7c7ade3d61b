from uuid import UUID

from fastapi import APIRouter, Depends

from deskmate.auth.dependencies import get_admin_user, get_current_user
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.posts import categories
from deskmate.posts.schemas import CategoryResponse, CategoryUpdate

router = APIRouter(prefix="/categories", tags=["posts"], dependencies=[Depends(get_current_user)])
admin_router = APIRouter(
    prefix="/admin/categories", tags=["admin"], dependencies=[Depends(get_admin_user)]
)


@router.get("")
async def list_categories(context: RequestContext, page: PageQuery) -> Page[CategoryResponse]:
    return await categories.list_active_categories(context, page=page)


@admin_router.get("")
async def list_admin_categories(context: RequestContext, page: PageQuery) -> Page[CategoryResponse]:
    return await categories.list_all_categories(context, page=page)


@admin_router.post("", status_code=201)
async def create_category(context: RequestContext, request: CategoryUpdate) -> CategoryResponse:
    return await categories.create_category(context, request=request)


@admin_router.put("/{category_id}")
async def update_category(
    context: RequestContext, category_id: UUID, request: CategoryUpdate
) -> CategoryResponse:
    return await categories.update_category(context, category_id=category_id, request=request)


@admin_router.delete("/{category_id}", status_code=204)
async def delete_category(context: RequestContext, category_id: UUID) -> None:
    """A category that has posts is deactivated instead, and they stay in the feed."""
    await categories.delete_category(context, category_id=category_id)
