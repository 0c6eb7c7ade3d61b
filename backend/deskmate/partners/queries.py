"""SQL conditions that other features reuse."""

from typing import Any

from sqlalchemy import ColumnElement, and_, exists
from sqlalchemy.orm import aliased
from sqlmodel import col

from deskmate.blocks.queries import exclude_blocked_users
from deskmate.partners.models import Follow
from deskmate.users.models import User


def is_following(*, follower_id: Any, followee_id: Any) -> ColumnElement[bool]:
    """Build a condition from two columns, parameters or UUIDs."""
    follow = aliased(Follow)
    return (
        exists()
        .where(col(follow.follower_id) == follower_id, col(follow.followee_id) == followee_id)
        .correlate_except(follow)
    )


def is_user_visible(*, viewer_id: Any) -> ColumnElement[bool]:
    """Build a condition on `User`: has a profile, is not suspended, and has no block."""
    return and_(
        col(User.identity).is_not(None),
        col(User.suspended_at).is_(None),
        exclude_blocked_users(col(User.id), viewer_id=viewer_id),
    )
