"""Who may see a user's presence, and sending it to them."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, func, or_, select
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users
from deskmate.core.context import Context
from deskmate.core.events import ServerEvent
from deskmate.partners.models import Follow
from deskmate.partners.queries import is_following, is_user_visible
from deskmate.presence.models import Presence
from deskmate.presence.schemas import PresenceList, PresenceStatus, UserPresence
from deskmate.users.models import CHILD_IDENTITIES, User
from deskmate.users.queries import select_user_summary

PRESENCE_UPDATED = ServerEvent("presence:update", UserPresence)

_USER_ID = bindparam("user_id", type_=Uuid)
_SINCE = func.coalesce(col(Presence.in_room_since), col(Presence.focusing_since))
_STATUS = case(
    (col(Presence.in_room_since).is_not(None), PresenceStatus.IN_ROOM.value),
    (col(Presence.focusing_since).is_not(None), PresenceStatus.FOCUSING.value),
    else_=PresenceStatus.IDLE.value,
)
_presences = select(
    select_user_summary().label("user"), _STATUS.label("status"), _SINCE.label("since")
).outerjoin_from(User, Presence)


def _is_shared_with(follower_id: Any) -> ColumnElement[bool]:
    """Build a condition on `User`. A child shares presence only with mutual followers."""
    return and_(
        ~col(User.hide_presence),
        or_(
            col(User.identity).not_in(CHILD_IDENTITIES),
            is_following(follower_id=User.id, followee_id=follower_id),
        ),
    )


_SELECT_FOLLOWEE_PRESENCES = (
    _presences.join(Follow, col(Follow.followee_id) == User.id)
    .where(
        col(Follow.follower_id) == _USER_ID,
        _SINCE.is_not(None),
        is_user_visible(viewer_id=_USER_ID),
        _is_shared_with(_USER_ID),
    )
    .order_by(_SINCE, col(User.id))
)

_viewer_ids = (
    select(func.array_agg(col(Follow.follower_id)))
    .where(
        col(Follow.followee_id) == User.id,
        exclude_blocked_users(col(Follow.follower_id), viewer_id=_USER_ID),
        _is_shared_with(Follow.follower_id),
    )
    .scalar_subquery()
)
_SELECT_PRESENCE_AND_VIEWERS = _presences.add_columns(_viewer_ids.label("viewer_ids")).where(
    col(User.id) == _USER_ID
)


async def list_followee_presences(context: Context, *, viewer_id: UUID) -> PresenceList:
    items = await context.fetch_all(
        UserPresence, _SELECT_FOLLOWEE_PRESENCES, {"user_id": viewer_id}
    )
    return PresenceList(items=items)


async def _get_presence_and_viewers(
    context: Context, *, user_id: UUID
) -> tuple[UserPresence, set[UUID]]:
    row = (await context.execute(_SELECT_PRESENCE_AND_VIEWERS, {"user_id": user_id})).one()
    return UserPresence.model_validate(row), set(row.viewer_ids or ())


async def send_presence(context: Context, *, user_id: UUID) -> None:
    """Send the user's presence to every follower who may see it."""
    presence, viewer_ids = await _get_presence_and_viewers(context, user_id=user_id)
    context.emit(PRESENCE_UPDATED, presence, user_ids=viewer_ids)


async def resend_presence(
    context: Context, *, user_id: UUID, recipient_ids: Iterable[UUID]
) -> None:
    """After a change of visibility, send the presence to each recipient, or idle if hidden."""
    presence, viewer_ids = await _get_presence_and_viewers(context, user_id=user_id)
    idle_presence = UserPresence(user=presence.user, status=PresenceStatus.IDLE, since=None)
    recipients = set(recipient_ids)
    context.emit(PRESENCE_UPDATED, presence, user_ids=recipients & viewer_ids)
    context.emit(PRESENCE_UPDATED, idle_presence, user_ids=recipients - viewer_ids)
