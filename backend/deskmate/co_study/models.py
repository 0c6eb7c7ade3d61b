from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type
from deskmate.sync.models import StudyMode, TimingMode

CO_STUDY_CAPACITY = 8


class CoStudyState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class CoStudyMemberStatus(StrEnum):
    WAITING = "waiting"
    FOCUSING = "focusing"
    PAUSED = "paused"
    LEFT = "left"


class CoStudy(Table, table=True):
    """Every change to a co-study or its members locks this row first."""

    __tablename__ = "co_studies"
    __table_args__ = (
        Index(
            "ix_co_studies_open_code", "code", unique=True, postgresql_where=text("state = 'open'")
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    code: str = Field(index=True)
    state: CoStudyState = Field(default=CoStudyState.OPEN, sa_type=build_enum_type(CoStudyState))
    host_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    # Events from different workers can arrive out of order, so the app keeps the highest.
    revision: int = 0
    timing_mode: TimingMode = Field(sa_type=build_enum_type(TimingMode))
    study_mode: StudyMode = Field(sa_type=build_enum_type(StudyMode))
    target_minutes: int
    pomodoro_target: int
    created_at: datetime
    started_at: datetime | None = None


class CoStudyMember(Table, table=True):
    __tablename__ = "co_study_members"
    __table_args__ = (
        Index(
            "ix_co_study_members_active_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status <> 'left'"),
        ),
    )

    co_study_id: UUID = Field(foreign_key="co_studies.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    status: CoStudyMemberStatus = Field(
        default=CoStudyMemberStatus.WAITING, sa_type=build_enum_type(CoStudyMemberStatus)
    )
    joined_at: datetime
    has_focused: bool = False
    # The socket that last spoke for this member. Null once it has disconnected, and while the
    # phone is locked; the membership then ends at `expires_at`.
    socket_id: str | None = None
    expires_at: datetime | None = Field(default=None, index=True)
    is_connected: bool = True


class CoStudyInvitation(Table, table=True):
    __tablename__ = "co_study_invitations"

    co_study_id: UUID = Field(foreign_key="co_studies.id", ondelete="CASCADE", primary_key=True)
    invitee_id: UUID = Field(
        foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True
    )
    inviter_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
    # An answered invitation is kept, so that nobody is invited to one co-study twice.
    is_pending: bool = True
