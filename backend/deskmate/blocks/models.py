from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from deskmate.core.database import Table


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"),)

    blocker_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    created_at: datetime
