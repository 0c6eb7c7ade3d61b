from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID


@dataclass(frozen=True)
class SessionsStored:
    """Sessions were added, edited or soft-deleted. Published under the user's row lock.

    `latest_ended_at` covers both the previous and the new version of each session.
    """

    user_id: UUID
    session_ids: Sequence[UUID]
    latest_ended_at: datetime
