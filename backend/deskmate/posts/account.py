"""What an account's deletion does to posts."""

from sqlalchemy import delete, func, select, update
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.posts.models import Comment, Post, PostLike
from deskmate.users.signals import UserDeleting


async def remove_user_content(context: Context, signal: UserDeleting) -> None:
    """Delete the user's posts, and subtract their likes and comments from other posts' counts.

    The uploads feature's hook runs next, and deletes the images that this leaves unreferenced.
    """
    user_id = signal.user_id
    await context.execute(delete(Post).where(col(Post.author_id) == user_id))

    for post_id_column, user_id_column, count_column in (
        (col(PostLike.post_id), col(PostLike.user_id), col(Post.likes)),
        (col(Comment.post_id), col(Comment.author_id), col(Post.comment_count)),
    ):
        counts = (
            select(post_id_column, func.count().label("row_count"))
            .where(user_id_column == user_id)
            .group_by(post_id_column)
            .subquery()
        )
        await context.execute(
            update(Post)
            .where(col(Post.id) == counts.c.post_id)
            .values({count_column: count_column - counts.c.row_count})
        )
