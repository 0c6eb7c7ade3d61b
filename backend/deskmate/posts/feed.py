"""Reading posts: the feed and one post's detail."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import String, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import JSON, TSQUERY
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.database import build_json_object, get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.posts.errors import PostNotFoundError
from deskmate.posts.models import Category, Post, PostImage, PostType
from deskmate.posts.queries import (
    IS_OWN_POST,
    IS_POST_PUBLIC,
    IS_POST_READABLE,
    POST_BASE_COLUMNS,
    VISIBLE_COMMENT_COUNT,
    build_reader_parameters,
    select_upload_ids,
)
from deskmate.posts.schemas import CategoryResponse, PostDetail, PostSummary
from deskmate.posts.search import build_search_query
from deskmate.uploads.models import Upload
from deskmate.users.models import User


@dataclass(frozen=True)
class FeedFilter:
    category_id: UUID | None
    post_type: PostType | None
    is_own_only: bool
    search_text: str


_images = func.array(
    select(build_json_object(id=Upload.id, width=Upload.width, height=Upload.height))
    .join_from(PostImage, Upload)
    .where(col(PostImage.post_id) == Post.id)
    .order_by(col(PostImage.position))
    .scalar_subquery()
)
_category = build_json_object(
    **{column.key: column for column in get_columns(Category, CategoryResponse)}
)
_SELECT_DETAIL = (
    select(
        *POST_BASE_COLUMNS,
        VISIBLE_COMMENT_COUNT.label("comment_count"),
        _category.label("category"),
        col(Post.body_html),
        func.to_json(_images, type_=JSON).label("images"),
        col(Post.edited_at),
    )
    .join_from(Post, User)
    .join_from(Post, Category)
    .where(col(Post.id) == bindparam("post_id"), IS_POST_READABLE)
)


@cache
def _build_paginator(
    *, has_category: bool, has_type: bool, is_own_only: bool, has_search: bool
) -> Paginator[PostSummary]:
    """Build one statement for each combination of filters, so that each uses its own index."""
    statement = (
        select(
            *POST_BASE_COLUMNS,
            col(Post.comment_count),
            col(Post.category_id),
            col(Post.excerpt),
            select_upload_ids(Post.id).label("thumbnail_urls"),
        )
        .join_from(Post, User)
        .where(IS_OWN_POST if is_own_only else IS_POST_PUBLIC)
    )
    if has_category:
        statement = statement.where(col(Post.category_id) == bindparam("category_id"))
    if has_type:
        statement = statement.where(col(Post.type) == bindparam("post_type"))
    if has_search:
        # Inlined, because the best plan depends on how common the terms are.
        search_query = bindparam("search_query", type_=String, literal_execute=True)
        statement = statement.where(
            col(Post.search_vector).bool_op("@@")(cast(search_query, TSQUERY))
        )
    return Paginator(
        PostSummary, statement, order_by=[col(Post.created_at), col(Post.id)], descending=True
    )


async def list_posts(
    context: Context, *, viewer_id: UUID, feed_filter: FeedFilter, page: PageRequest
) -> Page[PostSummary]:
    search_text = feed_filter.search_text.strip()
    search_query = build_search_query(search_text)
    if search_text and not search_query:
        return Page[PostSummary](items=[], next_cursor=None)

    paginator = _build_paginator(
        has_category=feed_filter.category_id is not None,
        has_type=feed_filter.post_type is not None,
        is_own_only=feed_filter.is_own_only,
        has_search=search_query != "",
    )
    parameters = {
        "viewer_id": viewer_id,
        "category_id": feed_filter.category_id,
        "post_type": feed_filter.post_type,
        "search_query": search_query,
    }
    return await paginator.fetch_page(context, page, parameters)


async def get_post(context: Context, *, viewer: AuthenticatedUser, post_id: UUID) -> PostDetail:
    """A hidden post exists only for its author and for admins."""
    parameters = build_reader_parameters(viewer=viewer, post_id=post_id)
    post = await context.fetch_first(PostDetail, _SELECT_DETAIL, parameters)
    if post is None:
        raise PostNotFoundError
    return post
