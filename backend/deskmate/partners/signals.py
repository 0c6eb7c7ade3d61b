from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class FollowChanged:
    """The follow from `follower_id` to `followee_id` was created or deleted."""

    follower_id: UUID
    followee_id: UUID
