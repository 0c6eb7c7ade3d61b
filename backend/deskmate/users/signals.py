from dataclasses import dataclass
from uuid import UUID

from deskmate.users.schemas import Profile


@dataclass(frozen=True)
class ProfileUpdated:
    previous: Profile
    current: Profile


@dataclass(frozen=True)
class UserSuspended:
    user_id: UUID


@dataclass(frozen=True)
class UserReinstated:
    user_id: UUID


@dataclass(frozen=True)
class UserDeleting:
    """Published under the user's row lock, just before the row is deleted."""

    user_id: UUID
