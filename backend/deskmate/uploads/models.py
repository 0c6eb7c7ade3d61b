from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from deskmate.core.database import Table


class Upload(Table, table=True):
    """A stored image. It is kept for as long as a foreign key of any table refers to it."""

    __tablename__ = "uploads"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    width: int
    height: int
    created_at: datetime
