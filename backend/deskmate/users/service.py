from uuid import UUID

from sqlalchemy import select, update
from sqlmodel import col

from deskmate.core.context import Context
from deskmate.core.errors import NotFoundError
from deskmate.core.schemas import normalize_text
from deskmate.users.models import Role, User
from deskmate.users.queries import PROFILE_COLUMNS
from deskmate.users.schemas import Profile, ProfileUpdate
from deskmate.users.signals import ProfileUpdated


class UserNotFoundError(NotFoundError):
    code = "user_not_found"
    message = "This account no longer exists"


async def get_profile(context: Context, *, user_id: UUID) -> Profile:
    profile = await context.fetch_first(
        Profile, select(*PROFILE_COLUMNS).where(col(User.id) == user_id)
    )
    if profile is None:
        raise UserNotFoundError
    return profile


async def lock_user(context: Context, *, user_id: UUID) -> None:
    """Serialise one user's requests, so that concurrent ones cannot exceed a per-user limit."""
    await context.execute(
        select(col(User.id)).where(col(User.id) == user_id).with_for_update(key_share=True)
    )


async def update_profile(context: Context, *, profile: Profile, changes: ProfileUpdate) -> Profile:
    values = changes.model_dump(exclude_unset=True, by_alias=False)
    if not values:
        return profile
    if "school" in values:
        values["school"] = changes.school or None
        values["school_key"] = normalize_text(changes.school or "") or None

    updated_profile = await context.fetch_first(
        Profile,
        update(User).where(col(User.id) == profile.id).values(values).returning(*PROFILE_COLUMNS),
    )
    if updated_profile is None:
        raise UserNotFoundError
    await context.publish(ProfileUpdated(previous=profile, current=updated_profile))
    return updated_profile


async def grant_admin_role(context: Context, *, email: str) -> None:
    result = await context.execute(
        update(User).where(col(User.email) == normalize_text(email)).values(role=Role.ADMIN)
    )
    if result.rowcount == 0:
        raise UserNotFoundError(f"No account has email={email}; sign in with it once first")
