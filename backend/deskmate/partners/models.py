from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from deskmate.core.database import Table


class Follow(Table, table=True):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "followee_id", "follower_id"),)

    follower_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    followee_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    created_at: datetime
