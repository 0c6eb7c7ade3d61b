from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.posts.models import Post, PostLike
from deskmate.posts.queries import lock_visible_post
from deskmate.posts.schemas import LikeState


async def like_post(context: Context, *, user_id: UUID, post_id: UUID) -> LikeState:
    await lock_visible_post(context, viewer_id=user_id, post_id=post_id)
    inserted = await context.execute(
        insert(PostLike)
        .values(post_id=post_id, user_id=user_id, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(col(PostLike.post_id))
    )
    likes = await _change_like_count(context, post_id=post_id, delta=len(inserted.all()))
    return LikeState(likes=likes, is_liked=True)


async def unlike_post(context: Context, *, user_id: UUID, post_id: UUID) -> LikeState:
    await lock_visible_post(context, viewer_id=user_id, post_id=post_id)
    deleted = await context.execute(
        delete(PostLike).where(col(PostLike.post_id) == post_id, col(PostLike.user_id) == user_id)
    )
    likes = await _change_like_count(context, post_id=post_id, delta=-deleted.rowcount)
    return LikeState(likes=likes, is_liked=False)


async def _change_like_count(context: Context, *, post_id: UUID, delta: int) -> int:
    result = await context.execute(
        update(Post)
        .where(col(Post.id) == post_id)
        .values(likes=col(Post.likes) + delta)
        .returning(col(Post.likes))
    )
    return int(result.scalar_one())
