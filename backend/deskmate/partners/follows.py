from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.blocks.signals import UserBlocked
from deskmate.core.context import Context
from deskmate.core.errors import ConflictError, InvalidInputError
from deskmate.partners.models import Follow
from deskmate.partners.profiles import get_public_profile
from deskmate.partners.signals import FollowChanged
from deskmate.users.service import lock_user

MAX_FOLLOWEE_COUNT = 500


class CannotFollowSelfError(InvalidInputError):
    code = "cannot_follow_self"
    message = "You can't follow yourself"


class FollowLimitError(ConflictError):
    code = "follow_limit"
    message = f"You can follow up to {MAX_FOLLOWEE_COUNT} partners"


async def follow_user(context: Context, *, follower: AuthenticatedUser, followee_id: UUID) -> None:
    if follower.id == followee_id:
        raise CannotFollowSelfError
    await lock_user(context, user_id=follower.id)
    followee = await get_public_profile(context, viewer=follower, user_id=followee_id)
    if followee.is_following:
        return
    result = await context.execute(
        select(func.count()).where(col(Follow.follower_id) == follower.id)
    )
    if result.scalar_one() >= MAX_FOLLOWEE_COUNT:
        raise FollowLimitError
    await context.execute(
        insert(Follow).values(
            follower_id=follower.id, followee_id=followee_id, created_at=context.now
        )
    )
    await context.publish(FollowChanged(follower_id=follower.id, followee_id=followee_id))


async def unfollow_user(context: Context, *, follower_id: UUID, followee_id: UUID) -> None:
    result = await context.execute(
        delete(Follow).where(
            col(Follow.follower_id) == follower_id, col(Follow.followee_id) == followee_id
        )
    )
    if result.rowcount > 0:
        await context.publish(FollowChanged(follower_id=follower_id, followee_id=followee_id))


async def delete_blocked_follows(context: Context, signal: UserBlocked) -> None:
    await unfollow_user(context, follower_id=signal.blocker_id, followee_id=signal.blocked_id)
    await unfollow_user(context, follower_id=signal.blocked_id, followee_id=signal.blocker_id)
