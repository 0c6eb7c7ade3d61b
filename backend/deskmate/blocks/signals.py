from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class UserBlocked:
    blocker_id: UUID
    blocked_id: UUID
