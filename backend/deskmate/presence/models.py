from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from deskmate.core.database import Table


class Presence(Table, table=True):
    """The timer and the rooms each set their own column. A user with neither set is idle."""

    __tablename__ = "presences"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    in_room_since: datetime | None = None
    focusing_since: datetime | None = None
    # `focusing_since` is cleared when `socket_id` disconnects or, if the phone is locked and so
    # keeps no socket, at `expires_at`. At most one of the two is set.
    socket_id: str | None = None
    expires_at: datetime | None = Field(default=None, index=True)
