from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from deskmate.auth.dependencies import CurrentUser
from deskmate.core.dependencies import RequestContext
from deskmate.core.pagination import Page, PageQuery
from deskmate.posts import comments, feed, likes, service
from deskmate.posts.models import PostType
from deskmate.posts.schemas import (
    CommentCreate,
    CommentResponse,
    CommentUpdate,
    LikeState,
    PostCreate,
    PostDetail,
    PostSummary,
    PostUpdate,
)

router = APIRouter(tags=["posts"])


@router.get("/posts")
async def list_posts(
    context: RequestContext,
    user: CurrentUser,
    page: PageQuery,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
    post_type: Annotated[PostType | None, Query(alias="type")] = None,
    mine: bool = False,
    search: Annotated[str, Query(max_length=100)] = "",
) -> Page[PostSummary]:
    """List posts, newest first. Only `mine` includes hidden ones."""
    feed_filter = feed.FeedFilter(category_id, post_type, is_own_only=mine, search_text=search)
    return await feed.list_posts(context, viewer_id=user.id, feed_filter=feed_filter, page=page)


@router.post("/posts", status_code=201)
async def create_post(
    context: RequestContext, user: CurrentUser, request: PostCreate
) -> PostDetail:
    await service.create_post(context, author_id=user.id, request=request)
    return await feed.get_post(context, viewer=user, post_id=request.id)


@router.get("/posts/{post_id}")
async def get_post(context: RequestContext, user: CurrentUser, post_id: UUID) -> PostDetail:
    return await feed.get_post(context, viewer=user, post_id=post_id)


@router.put("/posts/{post_id}")
async def update_post(
    context: RequestContext, user: CurrentUser, post_id: UUID, request: PostUpdate
) -> PostDetail:
    await service.update_post(context, author_id=user.id, post_id=post_id, request=request)
    return await feed.get_post(context, viewer=user, post_id=post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(context: RequestContext, user: CurrentUser, post_id: UUID) -> None:
    await service.delete_own_post(context, author_id=user.id, post_id=post_id)


@router.put("/posts/{post_id}/like")
async def like_post(context: RequestContext, user: CurrentUser, post_id: UUID) -> LikeState:
    return await likes.like_post(context, user_id=user.id, post_id=post_id)


@router.delete("/posts/{post_id}/like")
async def unlike_post(context: RequestContext, user: CurrentUser, post_id: UUID) -> LikeState:
    return await likes.unlike_post(context, user_id=user.id, post_id=post_id)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    context: RequestContext, user: CurrentUser, post_id: UUID, page: PageQuery
) -> Page[CommentResponse]:
    """List a post's comments, oldest first."""
    return await comments.list_comments(context, viewer=user, post_id=post_id, page=page)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    context: RequestContext, user: CurrentUser, post_id: UUID, request: CommentCreate
) -> CommentResponse:
    return await comments.create_comment(
        context, author_id=user.id, post_id=post_id, request=request
    )


@router.put("/comments/{comment_id}")
async def update_comment(
    context: RequestContext, user: CurrentUser, comment_id: UUID, request: CommentUpdate
) -> CommentResponse:
    return await comments.update_comment(
        context, author_id=user.id, comment_id=comment_id, text=request.text
    )


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(context: RequestContext, user: CurrentUser, comment_id: UUID) -> None:
    await comments.delete_own_comment(context, author_id=user.id, comment_id=comment_id)
