from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class MembershipEnded:
    room_id: UUID
    user_id: UUID


@dataclass(frozen=True)
class MemberMuteChanged:
    room_id: UUID
    user_id: UUID
    is_muted: bool


@dataclass(frozen=True)
class RoomClosed:
    room_id: UUID
