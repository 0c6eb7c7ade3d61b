from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Column, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type

IS_OPEN = text("closed_at IS NULL")


class Room(Table, table=True):
    """Every change to a room or its members happens under this row's lock."""

    __tablename__ = "rooms"
    __table_args__ = (
        CheckConstraint("member_count <= capacity", name="member_count"),
        Index(None, "code", unique=True, postgresql_where=IS_OPEN),
        Index(None, "created_at", "id", postgresql_where=IS_OPEN),
        Index(None, "exam_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The last host stays on an empty room, until someone joins it or their account is deleted.
    host_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    title: str
    topic: str
    exam_id: UUID | None = Field(default=None, foreign_key="exams.id", ondelete="SET NULL")
    capacity: int
    is_private: bool
    code: str
    member_count: int = 0
    # Lets the app discard a state that another worker's newer state has overtaken.
    revision: int = 0
    created_at: datetime
    empty_since: datetime | None = None
    closed_at: datetime | None = Field(default=None, index=True)


class RoomMember(Table, table=True):
    """The primary key keeps a user in at most one room."""

    __tablename__ = "room_members"
    __table_args__ = (Index(None, "room_id", "joined_revision"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    room_id: UUID = Field(foreign_key="rooms.id", ondelete="CASCADE")
    # The room's revision at the join, which orders members by how long they have been present.
    joined_revision: int
    # Exactly one of `socket_id` and `disconnected_at` is set.
    socket_id: str | None = None
    disconnected_at: datetime | None = None
    # A `MemberStatus`.
    status: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    status_updated_at: datetime


class RestrictionKind(StrEnum):
    MUTED = "muted"
    REMOVED = "removed"


class RoomRestriction(Table, table=True):
    """A host's decision. It outlasts the membership, so that rejoining does not undo it."""

    __tablename__ = "room_restrictions"

    room_id: UUID = Field(foreign_key="rooms.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    kind: RestrictionKind = Field(sa_type=build_enum_type(RestrictionKind))


class MessageKind(StrEnum):
    QUESTION = "question"
    ANSWER = "answer"
    CHAT = "chat"


class RoomMessage(Table, table=True):
    __tablename__ = "room_messages"
    __table_args__ = (Index(None, "room_id", "sequence"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    room_id: UUID = Field(foreign_key="rooms.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: MessageKind = Field(sa_type=build_enum_type(MessageKind))
    parent_id: UUID | None = Field(
        default=None, foreign_key="room_messages.id", ondelete="CASCADE", index=True
    )
    text: str
    helpful: bool = False
    created_at: datetime
