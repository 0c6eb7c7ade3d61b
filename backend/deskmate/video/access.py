"""What a member may send and receive."""

from uuid import UUID

from deskmate.blocks.queries import select_blocked_user_ids
from deskmate.core.context import Context
from deskmate.rooms.models import RestrictionKind
from deskmate.rooms.queries import get_member, get_restriction
from deskmate.video.janus import JsonObject


async def is_member_muted(context: Context, *, room_id: UUID, user_id: UUID) -> bool:
    """Raise `NotRoomMemberError` unless the user is a member."""
    await get_member(context, room_id=room_id, user_id=user_id)
    restriction = await get_restriction(context, room_id=room_id, user_id=user_id)
    return restriction is RestrictionKind.MUTED


async def exclude_blocked_feeds(
    context: Context, *, viewer_id: UUID, feeds: list[JsonObject]
) -> list[JsonObject]:
    """Drop the feeds of users who block, or are blocked by, the viewer."""
    blocked_user_ids = set((await context.execute(select_blocked_user_ids(viewer_id))).scalars())
    return [feed for feed in feeds if UUID(feed["display"]) not in blocked_user_ids]
