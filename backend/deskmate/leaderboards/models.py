from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, text
from sqlmodel import Field

from deskmate.core.database import Table


class RankingCandidate(Table, table=True):
    """A recent session that did not end in the future when it arrived."""

    __tablename__ = "ranking_candidates"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["focus_sessions.user_id", "focus_sessions.id"],
            ondelete="CASCADE",
        ),
    )

    user_id: UUID = Field(primary_key=True)
    session_id: UUID = Field(primary_key=True)
    # The session's sync revision on arrival. Of two overlapping sessions, the lower one is ranked.
    first_revision: int = Field(sa_type=BigInteger)
    created_at: datetime


class WeeklyFocusTotal(Table, table=True):
    __tablename__ = "weekly_focus_totals"
    __table_args__ = (
        Index(
            "ix_weekly_focus_totals_ranking",
            "week_start",
            text("focus_minutes DESC"),
            "user_id",
            postgresql_where=text("NOT is_hidden"),
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    week_start: date = Field(primary_key=True)
    focus_minutes: int
    # A copy of "hides from rankings or is suspended", so that the index holds only ranked users.
    is_hidden: bool


class WeeklyFocusCount(Table, table=True):
    """How many totals that are not hidden have `focus_minutes`. A rank sums the higher rows."""

    __tablename__ = "weekly_focus_counts"

    week_start: date = Field(primary_key=True)
    focus_minutes: int = Field(primary_key=True)
    user_count: int
