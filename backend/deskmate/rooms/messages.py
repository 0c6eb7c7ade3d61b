"""Questions, answers and chat."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.core.rate_limits import RateLimit
from deskmate.rooms import server_events
from deskmate.rooms.errors import OwnAnswerError, RoomMessageNotFoundError, TooManyMessagesError
from deskmate.rooms.models import MessageKind, RoomMember, RoomMessage
from deskmate.rooms.queries import get_member
from deskmate.rooms.schemas import RoomMessageCreate, RoomMessageReference, RoomMessageResponse
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary

MESSAGE_LIMIT = RateLimit("room_message", 30, timedelta(minutes=1), TooManyMessagesError)

_select_messages = select(
    *get_columns(RoomMessage, RoomMessageResponse, exclude=["author"]),
    select_user_summary().label("author"),
).join_from(RoomMessage, User)

_SELECT_MESSAGE = _select_messages.where(col(RoomMessage.id) == bindparam("message_id"))
_MESSAGES = Paginator(
    RoomMessageResponse,
    _select_messages.where(
        col(RoomMessage.room_id) == bindparam("room_id"),
        col(User.suspended_at).is_(None),
        exclude_blocked_users(col(RoomMessage.user_id), viewer_id=bindparam("viewer_id")),
    ),
    order_by=[col(RoomMessage.sequence)],
    descending=True,
)
_SELECT_RECIPIENTS = select(col(RoomMember.socket_id)).where(
    col(RoomMember.room_id) == bindparam("room_id"),
    col(RoomMember.socket_id).is_not(None),
    exclude_blocked_users(col(RoomMember.user_id), viewer_id=bindparam("author_id")),
)


async def list_messages(
    context: Context, *, room_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[RoomMessageResponse]:
    await get_member(context, room_id=room_id, user_id=viewer_id)
    return await _MESSAGES.fetch_page(context, page, {"room_id": room_id, "viewer_id": viewer_id})


async def post_message(
    context: Context, *, user_id: UUID, request: RoomMessageCreate
) -> RoomMessageResponse:
    await get_member(context, room_id=request.room_id, user_id=user_id)
    if request.parent_id is not None:
        await _get_message(
            context,
            room_id=request.room_id,
            message_id=request.parent_id,
            kind=MessageKind.QUESTION,
        )
    await MESSAGE_LIMIT.consume(context.resources, user_id)
    message = RoomMessage(
        **request.model_dump(by_alias=False), user_id=user_id, created_at=context.now
    )
    context.session.add(message)
    [response] = await context.fetch_all(
        RoomMessageResponse, _SELECT_MESSAGE, {"message_id": message.id}
    )
    socket_ids = await _list_recipients(context, message=message)
    context.emit(server_events.MESSAGE_POSTED, response, socket_ids=socket_ids)
    return response


async def mark_helpful(context: Context, *, user_id: UUID, answer: RoomMessageReference) -> None:
    await get_member(context, room_id=answer.room_id, user_id=user_id)
    message = await _get_message(
        context, room_id=answer.room_id, message_id=answer.message_id, kind=MessageKind.ANSWER
    )
    if message.user_id == user_id:
        raise OwnAnswerError
    message.helpful = True
    socket_ids = await _list_recipients(context, message=message)
    context.emit(server_events.ANSWER_MARKED_HELPFUL, answer, socket_ids=socket_ids)


async def remove_message(context: Context, *, message_id: UUID) -> None:
    """Delete a reported message, with its answers, for an admin. Does nothing if it is gone."""
    message = await context.session.get(RoomMessage, message_id)
    if message is None:
        return
    context.emit(
        server_events.MESSAGE_REMOVED,
        RoomMessageReference(room_id=message.room_id, message_id=message_id),
        socket_ids=await _list_recipients(context, message=message),
    )
    await context.session.delete(message)


async def _get_message(
    context: Context, *, room_id: UUID, message_id: UUID, kind: MessageKind
) -> RoomMessage:
    message = await context.session.get(RoomMessage, message_id)
    if message is None or message.room_id != room_id or message.kind is not kind:
        raise RoomMessageNotFoundError
    return message


async def _list_recipients(context: Context, *, message: RoomMessage) -> list[str]:
    result = await context.execute(
        _SELECT_RECIPIENTS, {"room_id": message.room_id, "author_id": message.user_id}
    )
    return list(result.scalars())
