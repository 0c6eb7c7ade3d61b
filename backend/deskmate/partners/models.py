from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, col

from deskmate.core.database import Table
from deskmate.users.models import User

# One index per kind of trait, for the candidates and filters of a match search.
Index(None, col(User.target_exam_ids), postgresql_using="gin")
Index(None, col(User.grade))
Index(None, col(User.school_key))
Index(None, col(User.interests), postgresql_using="gin")


class Follow(Table, table=True):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "followee_id", "follower_id"),)

    follower_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    followee_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    created_at: datetime
