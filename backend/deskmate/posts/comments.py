from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.core.rate_limits import RateLimit
from deskmate.posts.errors import CommentLimitError, CommentNotFoundError, NotAuthorError
from deskmate.posts.models import Comment, Post
from deskmate.posts.queries import IS_AUTHOR_VISIBLE, lock_visible_post, require_readable_post
from deskmate.posts.schemas import CommentCreate, CommentResponse
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

COMMENT_RATE_LIMIT = RateLimit("comments", 120, timedelta(hours=1), CommentLimitError)

_SELECT_COMMENTS = select(
    *get_columns(Comment, CommentResponse, exclude=["author"]),
    select_user_summary().label("author"),
).join_from(Comment, User)
_COMMENTS_OF_POST = Paginator(
    CommentResponse,
    _SELECT_COMMENTS.where(col(Comment.post_id) == bindparam("post_id"), IS_AUTHOR_VISIBLE),
    order_by=[col(Comment.created_at), col(Comment.id)],
)
_SELECT_COMMENT = _SELECT_COMMENTS.where(col(Comment.id) == bindparam("comment_id"))


async def list_comments(
    context: Context, *, viewer: AuthenticatedUser, post_id: UUID, page: PageRequest
) -> Page[CommentResponse]:
    await require_readable_post(context, viewer=viewer, post_id=post_id)
    parameters = {"post_id": post_id, "viewer_id": viewer.id}
    return await _COMMENTS_OF_POST.fetch_page(context, page, parameters)


async def create_comment(
    context: Context, *, author_id: UUID, post_id: UUID, request: CommentCreate
) -> CommentResponse:
    """Insert the comment. A repeated request, which may hold later edits, updates it instead."""
    await lock_visible_post(context, viewer_id=author_id, post_id=post_id)
    if await context.session.get(Comment, request.id):
        return await update_comment(
            context, author_id=author_id, comment_id=request.id, text=request.text
        )

    await COMMENT_RATE_LIMIT.consume(context.resources, author_id)
    context.session.add(
        Comment(
            id=request.id,
            post_id=post_id,
            author_id=author_id,
            text=request.text,
            created_at=context.now,
        )
    )
    await _change_comment_count(context, post_id=post_id, delta=1)
    return await _get_comment(context, comment_id=request.id)


async def update_comment(
    context: Context, *, author_id: UUID, comment_id: UUID, text: str
) -> CommentResponse:
    await _require_author(context, author_id=author_id, comment_id=comment_id)
    await context.execute(
        update(Comment)
        .where(col(Comment.id) == comment_id, col(Comment.text) != text)
        .values(text=text, edited_at=context.now)
    )
    return await _get_comment(context, comment_id=comment_id)


async def delete_own_comment(context: Context, *, author_id: UUID, comment_id: UUID) -> None:
    await _require_author(context, author_id=author_id, comment_id=comment_id)
    await delete_comment(context, comment_id=comment_id)


async def delete_comment(context: Context, *, comment_id: UUID) -> None:
    """Delete the comment, if it exists. Its post is locked first, as when the post is deleted."""
    result = await context.execute(
        select(col(Post.id))
        .join_from(Comment, Post)
        .where(col(Comment.id) == comment_id)
        .with_for_update(of=Post, key_share=True)
    )
    if post_id := result.scalar():
        deleted = await context.execute(delete(Comment).where(col(Comment.id) == comment_id))
        await _change_comment_count(context, post_id=post_id, delta=-deleted.rowcount)


async def _get_comment(context: Context, *, comment_id: UUID) -> CommentResponse:
    comment = await context.fetch_first(
        CommentResponse, _SELECT_COMMENT, {"comment_id": comment_id}
    )
    if comment is None:
        raise CommentNotFoundError
    return comment


async def _require_author(context: Context, *, author_id: UUID, comment_id: UUID) -> None:
    comment = await _get_comment(context, comment_id=comment_id)
    if comment.author.id != author_id:
        raise NotAuthorError


async def _change_comment_count(context: Context, *, post_id: UUID, delta: int) -> None:
    await context.execute(
        update(Post)
        .where(col(Post.id) == post_id)
        .values(comment_count=col(Post.comment_count) + delta)
    )
