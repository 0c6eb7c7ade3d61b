"""Conditions and columns shared by the queries on posts. Each binds `viewer_id`."""

from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Uuid, and_, any_, bindparam, func, or_, select, union
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.blocks.queries import exclude_blocked_users, select_blocked_user_ids
from deskmate.core.context import Context
from deskmate.posts.errors import PostNotFoundError
from deskmate.posts.models import Comment, Post, PostImage, PostLike
from deskmate.users.models import Role, User
from deskmate.users.queries import select_user_summary

VIEWER_ID = bindparam("viewer_id", type_=Uuid)

# For statements that join `User` as the author.
IS_AUTHOR_VISIBLE = and_(
    col(User.suspended_at).is_(None), exclude_blocked_users(col(User.id), viewer_id=VIEWER_ID)
)
IS_POST_PUBLIC = and_(~col(Post.hidden), IS_AUTHOR_VISIBLE)
IS_OWN_POST = col(Post.author_id) == VIEWER_ID
IS_POST_VISIBLE = or_(IS_POST_PUBLIC, IS_OWN_POST)
# Admins read hidden posts in order to moderate them.
IS_POST_READABLE = or_(IS_POST_VISIBLE, bindparam("is_admin", type_=Boolean))

# A scalar subquery costs one index lookup a post. With EXISTS, PostgreSQL may instead read
# every like of the viewer.
_viewer_like = select(col(PostLike.user_id)).where(
    col(PostLike.post_id) == Post.id, col(PostLike.user_id) == VIEWER_ID
)

POST_BASE_COLUMNS = (
    col(Post.id),
    select_user_summary().label("author"),
    col(Post.type),
    col(Post.title),
    col(Post.trees),
    col(Post.likes),
    _viewer_like.scalar_subquery().is_not(None).label("is_liked"),
    col(Post.hidden),
    col(Post.created_at),
)

_hidden_author_ids = union(
    select(col(User.id)).where(col(User.suspended_at).is_not(None)).correlate(None),
    select_blocked_user_ids(VIEWER_ID),
)
_hidden_comment_count = select(func.count()).where(
    col(Comment.post_id) == Post.id,
    col(Comment.author_id) == any_(func.array(_hidden_author_ids.scalar_subquery())),
)
# The number of comments that the viewer can list. The feed skips this subquery for speed.
VISIBLE_COMMENT_COUNT = col(Post.comment_count) - _hidden_comment_count.scalar_subquery()

_SELECT_POST = (
    select(col(Post.id)).join_from(Post, User).where(col(Post.id) == bindparam("post_id"))
)
_SELECT_READABLE_POST = _SELECT_POST.where(IS_POST_READABLE)
_LOCK_VISIBLE_POST = _SELECT_POST.where(IS_POST_VISIBLE).with_for_update(of=Post, key_share=True)


def select_upload_ids(post_id: Any) -> ColumnElement[Any]:
    """Select the ids of a post's images, in order, as one array."""
    return func.array(
        select(col(PostImage.upload_id))
        .where(col(PostImage.post_id) == post_id)
        .order_by(col(PostImage.position))
        .scalar_subquery()
    )


async def lock_visible_post(context: Context, *, viewer_id: UUID, post_id: UUID) -> None:
    result = await context.execute(_LOCK_VISIBLE_POST, {"viewer_id": viewer_id, "post_id": post_id})
    if result.first() is None:
        raise PostNotFoundError


def build_reader_parameters(*, viewer: AuthenticatedUser, post_id: UUID) -> dict[str, Any]:
    return {"post_id": post_id, "viewer_id": viewer.id, "is_admin": viewer.role is Role.ADMIN}


async def require_readable_post(
    context: Context, *, viewer: AuthenticatedUser, post_id: UUID
) -> None:
    parameters = build_reader_parameters(viewer=viewer, post_id=post_id)
    if (await context.execute(_SELECT_READABLE_POST, parameters)).first() is None:
        raise PostNotFoundError
