from uuid import UUID

from sqlalchemy import exists, select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.posts.errors import CategoryNotFoundError, CategoryUnavailableError
from deskmate.posts.models import Category, Post
from deskmate.posts.schemas import CategoryResponse, CategoryUpdate

_SELECT_CATEGORIES = select(*get_columns(Category, CategoryResponse))
_ORDER = [col(Category.position), col(Category.id)]
_ALL_CATEGORIES = Paginator(CategoryResponse, _SELECT_CATEGORIES, order_by=_ORDER)
_ACTIVE_CATEGORIES = Paginator(
    CategoryResponse, _SELECT_CATEGORIES.where(col(Category.is_active)), order_by=_ORDER
)


async def list_active_categories(context: Context, *, page: PageRequest) -> Page[CategoryResponse]:
    return await _ACTIVE_CATEGORIES.fetch_page(context, page)


async def list_all_categories(context: Context, *, page: PageRequest) -> Page[CategoryResponse]:
    return await _ALL_CATEGORIES.fetch_page(context, page)


async def require_active_category(context: Context, *, category_id: UUID) -> None:
    category = await context.session.get(Category, category_id)
    if category is None or not category.is_active:
        raise CategoryUnavailableError


async def create_category(context: Context, *, request: CategoryUpdate) -> CategoryResponse:
    category = Category(**request.model_dump(by_alias=False))
    context.session.add(category)
    return CategoryResponse.model_validate(category)


async def update_category(
    context: Context, *, category_id: UUID, request: CategoryUpdate
) -> CategoryResponse:
    category = await _lock_category(context, category_id=category_id)
    category.sqlmodel_update(request.model_dump(by_alias=False))
    return CategoryResponse.model_validate(category)


async def delete_category(context: Context, *, category_id: UUID) -> None:
    category = await _lock_category(context, category_id=category_id)
    is_in_use = await context.execute(select(exists().where(col(Post.category_id) == category_id)))
    if is_in_use.scalar_one():
        category.is_active = False
    else:
        await context.session.delete(category)


async def _lock_category(context: Context, *, category_id: UUID) -> Category:
    category = await context.session.get(Category, category_id, with_for_update=True)
    if category is None:
        raise CategoryNotFoundError
    return category
