"""Column selections that other features reuse."""

from typing import Any

from sqlalchemy import ColumnElement, and_
from sqlmodel import col

from deskmate.core.database import build_json_object, get_columns
from deskmate.users.models import User
from deskmate.users.schemas import Profile

PROFILE_COLUMNS = (
    *get_columns(User, Profile, exclude=("has_password", "is_profile_complete")),
    col(User.password_hash).is_not(None).label("has_password"),
    and_(col(User.nickname) != "", col(User.identity).is_not(None)).label("is_profile_complete"),
)


def select_user_summary(user: type[User] = User) -> ColumnElement[Any]:
    """Select a nested `UserSummary` from `user`, the model or an `aliased(User)`."""
    return build_json_object(id=user.id, nickname=user.nickname)
