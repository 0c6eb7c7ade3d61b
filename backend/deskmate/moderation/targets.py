"""How each type of report target is read and removed."""

from typing import Any, assert_never
from uuid import UUID

from sqlalchemy import Select, literal, select, update
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.schemas import Schema
from deskmate.moderation.errors import ReportTargetNotFoundError
from deskmate.moderation.models import ReportTargetType
from deskmate.posts.comments import delete_comment
from deskmate.posts.models import Comment, Post
from deskmate.posts.service import delete_post
from deskmate.rooms.messages import remove_message
from deskmate.rooms.models import Room, RoomMessage
from deskmate.rooms.moderation import close_room
from deskmate.users.models import User


class TargetSnapshot(Schema):
    author_id: UUID
    target_title: str
    target_text: str


def _select_snapshot(author_id: Any, title: Any, text: Any) -> Select[*tuple[Any, ...]]:
    return select(
        author_id.label("author_id"), title.label("target_title"), text.label("target_text")
    ).where(author_id.is_not(None))


_NO_TEXT = literal("")
_ID_COLUMNS_AND_SNAPSHOTS = {
    ReportTargetType.USER: (col(User.id), _select_snapshot(User.id, User.nickname, _NO_TEXT)),
    ReportTargetType.ROOM: (col(Room.id), _select_snapshot(Room.host_id, Room.title, Room.topic)),
    ReportTargetType.MESSAGE: (
        col(RoomMessage.id),
        _select_snapshot(RoomMessage.user_id, _NO_TEXT, RoomMessage.text),
    ),
    # The lock serialises concurrent reports, so that the third always counts the other two.
    ReportTargetType.POST: (
        col(Post.id),
        _select_snapshot(Post.author_id, Post.title, Post.excerpt).with_for_update(key_share=True),
    ),
    ReportTargetType.COMMENT: (
        col(Comment.id),
        _select_snapshot(Comment.author_id, _NO_TEXT, Comment.text),
    ),
}


async def read_target(
    context: Context, *, target_type: ReportTargetType, target_id: UUID
) -> TargetSnapshot:
    id_column, statement = _ID_COLUMNS_AND_SNAPSHOTS[target_type]
    snapshot = await context.fetch_first(TargetSnapshot, statement.where(id_column == target_id))
    if snapshot is None:
        raise ReportTargetNotFoundError
    return snapshot


async def remove_target(
    context: Context, *, target_type: ReportTargetType, target_id: UUID
) -> None:
    """Take the target down if it still exists. Of a user, that is the nickname."""
    match target_type:
        case ReportTargetType.USER:
            nickname = f"Learner {target_id.hex[:4].upper()}"
            await context.execute(
                update(User).where(col(User.id) == target_id).values(nickname=nickname)
            )
        case ReportTargetType.ROOM:
            await close_room(context, room_id=target_id)
        case ReportTargetType.MESSAGE:
            await remove_message(context, message_id=target_id)
        case ReportTargetType.POST:
            await delete_post(context, post_id=target_id)
        case ReportTargetType.COMMENT:
            await delete_comment(context, comment_id=target_id)
        case _:
            assert_never(target_type)
