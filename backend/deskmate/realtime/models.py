from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from deskmate.core.database import Table


class SocketConnection(Table, table=True):
    """An open socket on any worker."""

    __tablename__ = "socket_connections"

    id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Not a foreign key: the row outlives a revoked token until its socket has closed.
    token_id: UUID = Field(index=True)
    # Database time. It stops advancing when the socket's worker dies.
    heartbeat_at: datetime
