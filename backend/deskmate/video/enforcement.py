"""Applies a room's rules at the media server, after the transaction that decided them commits."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.rooms.queries import find_member, find_membership
from deskmate.rooms.signals import MemberMuteChanged, MembershipEnded, RoomClosed
from deskmate.video.media_room import MediaRoom, open_media_room
from deskmate.video.service import get_janus_server


async def kick_former_member(context: Context, signal: MembershipEnded) -> None:
    _run_after_commit(context, signal.room_id, lambda room: room.kick_users([signal.user_id]))


async def apply_mute(context: Context, signal: MemberMuteChanged) -> None:
    _run_after_commit(
        context,
        signal.room_id,
        lambda room: room.set_user_muted(signal.user_id, is_muted=signal.is_muted),
    )


async def destroy_media_room(context: Context, signal: RoomClosed) -> None:
    _run_after_commit(context, signal.room_id, MediaRoom.destroy)


async def reconnect_blocked_users(context: Context, block: UserBlocked) -> None:
    """End both users' sessions if they share a room. Their next ones exclude each other."""
    blocker = await find_membership(context, user_id=block.blocker_id)
    if blocker and await find_member(context, room_id=blocker.room_id, user_id=block.blocked_id):
        user_ids = [block.blocker_id, block.blocked_id]
        _run_after_commit(context, blocker.room_id, lambda room: room.kick_users(user_ids))


def _run_after_commit(
    context: Context, room_id: UUID, operation: Callable[[MediaRoom], Awaitable[None]]
) -> None:
    server = get_janus_server(context.settings)
    if server is None:
        return

    async def run_operation() -> None:
        async with open_media_room(server, room_id) as media_room:
            await operation(media_room)

    context.run_after_commit(run_operation)
