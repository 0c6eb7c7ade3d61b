"""Writing posts."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.rate_limits import RateLimit
from deskmate.posts.body import sanitize_body
from deskmate.posts.categories import require_active_category
from deskmate.posts.errors import NotAuthorError, PostLimitError, PostNotFoundError
from deskmate.posts.models import Post, PostImage, PostType
from deskmate.posts.schemas import PostCreate, PostUpdate
from deskmate.posts.search import build_search_vector
from deskmate.posts.trees import read_trees
from deskmate.uploads.cleanup import release_uploads
from deskmate.uploads.service import lock_own_uploads

EXCERPT_LENGTH = 140

POST_RATE_LIMIT = RateLimit("posts", 30, timedelta(hours=1), PostLimitError)


async def create_post(context: Context, *, author_id: UUID, request: PostCreate) -> None:
    """Insert the post. A repeated request, which may hold later edits, updates it instead."""
    # Concurrent requests with one id wait here, since there is no row to lock yet.
    await context.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(f"post:{request.id}", 0)))
    )
    if await context.session.get(Post, request.id):
        await update_post(context, author_id=author_id, post_id=request.id, request=request)
        return

    columns = await _build_columns(context, author_id=author_id, request=request, stored_post=None)
    post = Post(id=request.id, author_id=author_id, created_at=context.now, **columns)
    context.session.add(post)
    await _replace_images(context, post=post, upload_ids=request.image_ids)
    await POST_RATE_LIMIT.consume(context.resources, author_id)


async def update_post(
    context: Context, *, author_id: UUID, post_id: UUID, request: PostUpdate
) -> None:
    post = await _lock_own_post(context, author_id=author_id, post_id=post_id)
    columns = await _build_columns(context, author_id=author_id, request=request, stored_post=post)
    if (columns["title"], columns["body_html"]) != (post.title, post.body_html):
        post.edited_at = context.now
    post.sqlmodel_update(columns)
    await _replace_images(context, post=post, upload_ids=request.image_ids)


async def delete_own_post(context: Context, *, author_id: UUID, post_id: UUID) -> None:
    await _lock_own_post(context, author_id=author_id, post_id=post_id)
    await delete_post(context, post_id=post_id)


async def delete_post(context: Context, *, post_id: UUID) -> None:
    """Delete the post, if it exists, with its comments, likes and images."""
    upload_ids = await _detach_images(context, post_id=post_id)
    await context.execute(delete(Post).where(col(Post.id) == post_id))
    await release_uploads(context, upload_ids=upload_ids)


def build_text_columns(*, title: str, raw_html: str) -> dict[str, Any]:
    """Return the columns of `Post` that are derived from its title and body."""
    body = sanitize_body(raw_html)
    is_truncated = len(body.plain_text) > EXCERPT_LENGTH
    return {
        "title": " ".join(title.split()),
        "body_html": body.html,
        "excerpt": body.plain_text[:EXCERPT_LENGTH] + ("…" if is_truncated else ""),
        "search_vector": build_search_vector(f"{title} {body.plain_text}"),
    }


async def _lock_own_post(context: Context, *, author_id: UUID, post_id: UUID) -> Post:
    post = await context.session.get(Post, post_id, with_for_update=True)
    if post is None or (post.hidden and post.author_id != author_id):
        raise PostNotFoundError
    if post.author_id != author_id:
        raise NotAuthorError
    return post


async def _build_columns(
    context: Context, *, author_id: UUID, request: PostUpdate, stored_post: Post | None
) -> dict[str, Any]:
    # A post can stay in a category that has been deactivated.
    if stored_post is None or stored_post.category_id != request.category_id:
        await require_active_category(context, category_id=request.category_id)

    if request.type is not PostType.FOCUS_TREE:
        trees = None
    elif stored_post and stored_post.trees and not request.session_ids:
        trees = stored_post.trees
    else:
        new_trees = await read_trees(context, author_id=author_id, session_ids=request.session_ids)
        trees = new_trees.model_dump(mode="json")

    text_columns = await asyncio.to_thread(
        build_text_columns, title=request.title, raw_html=request.body_html
    )
    return {"category_id": request.category_id, "type": request.type, "trees": trees} | text_columns


async def _replace_images(context: Context, *, post: Post, upload_ids: Sequence[UUID]) -> None:
    await lock_own_uploads(context, owner_id=post.author_id, upload_ids=upload_ids)
    previous_upload_ids = await _detach_images(context, post_id=post.id)
    context.session.add_all(
        PostImage(post_id=post.id, position=position, upload_id=upload_id)
        for position, upload_id in enumerate(dict.fromkeys(upload_ids))
    )
    await release_uploads(context, upload_ids=previous_upload_ids)


async def _detach_images(context: Context, *, post_id: UUID) -> Sequence[UUID]:
    result = await context.execute(
        delete(PostImage)
        .where(col(PostImage.post_id) == post_id)
        .returning(col(PostImage.upload_id))
    )
    return result.scalars().all()
