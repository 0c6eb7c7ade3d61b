"""Reads other learners' public profiles."""

from typing import Any
from uuid import UUID

from sqlalchemy import Text, Uuid, any_, bindparam, case, false, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col

from deskmate.auth.schemas import AuthenticatedUser
from deskmate.core.context import Context
from deskmate.core.pagination import Page, PageRequest, Paginator
from deskmate.leaderboards.models import WeeklyFocusTotal
from deskmate.leaderboards.weeks import get_current_week_start
from deskmate.partners.models import Follow
from deskmate.partners.queries import is_following, is_user_visible
from deskmate.partners.schemas import PublicProfile
from deskmate.users.models import User
from deskmate.users.queries import select_user_summary
from deskmate.users.service import UserNotFoundError

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_SAME_SCHOOL = col(User.school_key) == bindparam("viewer_school_key", type_=Text)

_week_minutes = (
    select(col(WeeklyFocusTotal.focus_minutes))
    .where(
        col(WeeklyFocusTotal.user_id) == User.id,
        col(WeeklyFocusTotal.week_start) == bindparam("week_start"),
    )
    .scalar_subquery()
)

_PROFILE_COLUMNS = (
    select_user_summary().label("user"),
    col(User.identity),
    col(User.grade),
    col(User.interests),
    col(User.target_exam_ids),
    func.coalesce(IS_SAME_SCHOOL, false()).label("is_same_school"),
    is_following(follower_id=VIEWER_ID, followee_id=User.id).label("is_following"),
    case((~col(User.hide_from_rankings), func.coalesce(_week_minutes, 0))).label("week_minutes"),
)

_visible_profiles = select(*_PROFILE_COLUMNS).where(is_user_visible(viewer_id=VIEWER_ID))
_SELECT_PROFILES = _visible_profiles.where(
    col(User.id) == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)
_FOLLOWEES = Paginator(
    PublicProfile,
    _visible_profiles.join_from(User, Follow, col(Follow.followee_id) == User.id).where(
        col(Follow.follower_id) == VIEWER_ID
    ),
    order_by=[col(Follow.created_at), col(Follow.followee_id)],
    descending=True,
)


def build_viewer_parameters(context: Context, *, viewer: AuthenticatedUser) -> dict[str, Any]:
    """Return the values of the parameters that describe the viewer and the week."""
    return {
        "viewer_id": viewer.id,
        "viewer_school_key": viewer.school_key,
        "week_start": get_current_week_start(context),
    }


async def list_public_profiles(
    context: Context, *, viewer: AuthenticatedUser, user_ids: list[UUID]
) -> list[PublicProfile]:
    parameters = build_viewer_parameters(context, viewer=viewer) | {"user_ids": user_ids}
    return await context.fetch_all(PublicProfile, _SELECT_PROFILES, parameters)


async def get_public_profile(
    context: Context, *, viewer: AuthenticatedUser, user_id: UUID
) -> PublicProfile:
    """Raise `UserNotFoundError` for a blocked or suspended user too, so a block stays private."""
    profiles = await list_public_profiles(context, viewer=viewer, user_ids=[user_id])
    if not profiles:
        raise UserNotFoundError
    return profiles[0]


async def list_followees(
    context: Context, *, viewer: AuthenticatedUser, page: PageRequest
) -> Page[PublicProfile]:
    return await _FOLLOWEES.fetch_page(
        context, page, build_viewer_parameters(context, viewer=viewer)
    )
