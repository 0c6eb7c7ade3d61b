from dataclasses import dataclass
from uuid import UUID

from deskmate.blocks.queries import select_blocked_user_ids
from deskmate.core.context import Context
from deskmate.rooms.models import RestrictionKind
from deskmate.rooms.queries import get_member, get_restriction


@dataclass(frozen=True)
class MediaAccess:
    is_muted: bool
    # Users who block, or are blocked by, the member. The member receives none of their media.
    hidden_user_ids: set[UUID]


async def get_media_access(context: Context, *, room_id: UUID, user_id: UUID) -> MediaAccess:
    """Raise `NotRoomMemberError` unless the user is a member."""
    await get_member(context, room_id=room_id, user_id=user_id)
    restriction = await get_restriction(context, room_id=room_id, user_id=user_id)
    hidden_user_ids = await context.execute(select_blocked_user_ids(user_id))
    return MediaAccess(restriction is RestrictionKind.MUTED, set(hidden_user_ids.scalars()))
