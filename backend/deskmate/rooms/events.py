from typing import Any

from deskmate.core.context import Context
from deskmate.core.schemas import Empty
from deskmate.realtime.events import ClientEvent, SocketCaller
from deskmate.rooms import membership, messages, moderation
from deskmate.rooms.schemas import (
    MemberMute,
    MemberReference,
    MemberStatusUpdate,
    RoomJoin,
    RoomMessageCreate,
    RoomMessageReference,
    RoomMessageResponse,
    RoomReference,
    RoomState,
)


async def join_room(context: Context, caller: SocketCaller, payload: RoomJoin) -> RoomState:
    return await membership.join_room(
        context,
        room_id=payload.room_id,
        code=payload.code,
        user_id=caller.user.id,
        socket_id=caller.socket_id,
    )


async def leave_room(context: Context, caller: SocketCaller, payload: RoomReference) -> Empty:
    await membership.leave_room(context, room_id=payload.room_id, user_id=caller.user.id)
    return Empty()


async def update_status(
    context: Context, caller: SocketCaller, payload: MemberStatusUpdate
) -> Empty:
    await membership.update_status(
        context, room_id=payload.room_id, user_id=caller.user.id, status=payload.status
    )
    return Empty()


async def post_message(
    context: Context, caller: SocketCaller, payload: RoomMessageCreate
) -> RoomMessageResponse:
    return await messages.post_message(context, user_id=caller.user.id, request=payload)


async def mark_helpful(
    context: Context, caller: SocketCaller, payload: RoomMessageReference
) -> Empty:
    await messages.mark_helpful(context, user_id=caller.user.id, answer=payload)
    return Empty()


async def mute_member(context: Context, caller: SocketCaller, payload: MemberMute) -> Empty:
    await moderation.set_member_muted(
        context,
        room_id=payload.room_id,
        host_id=caller.user.id,
        user_id=payload.user_id,
        is_muted=payload.is_muted,
    )
    return Empty()


async def remove_member(context: Context, caller: SocketCaller, payload: MemberReference) -> Empty:
    await moderation.remove_member(
        context, room_id=payload.room_id, host_id=caller.user.id, user_id=payload.user_id
    )
    return Empty()


async def close_room(context: Context, caller: SocketCaller, payload: RoomReference) -> Empty:
    await moderation.close_hosted_room(context, room_id=payload.room_id, host_id=caller.user.id)
    return Empty()


CLIENT_EVENTS: list[ClientEvent[Any, Any]] = [
    ClientEvent("room:join", RoomJoin, RoomState, join_room),
    ClientEvent("room:leave", RoomReference, Empty, leave_room),
    ClientEvent("room:status", MemberStatusUpdate, Empty, update_status),
    ClientEvent("room:message", RoomMessageCreate, RoomMessageResponse, post_message),
    ClientEvent("room:helpful", RoomMessageReference, Empty, mark_helpful),
    ClientEvent("room:mute", MemberMute, Empty, mute_member),
    ClientEvent("room:remove", MemberReference, Empty, remove_member),
    ClientEvent("room:close", RoomReference, Empty, close_room),
]
