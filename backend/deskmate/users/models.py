from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type

DEFAULT_DAILY_GOAL_MINUTES = 120


class Role(StrEnum):
    LEARNER = "learner"
    ADMIN = "admin"


class Identity(StrEnum):
    PRIMARY = "primary"
    MIDDLE = "middle"
    HIGH = "high"
    COLLEGE = "college"
    GRADUATE = "graduate"
    WORKING = "working"
    OTHER = "other"


CHILD_IDENTITIES = (Identity.PRIMARY, Identity.MIDDLE)


class Grade(StrEnum):
    GRADE_1 = "grade1"
    GRADE_2 = "grade2"
    GRADE_3 = "grade3"
    GRADE_4 = "grade4"
    GRADE_5 = "grade5"
    GRADE_6 = "grade6"
    GRADE_7 = "grade7"
    GRADE_8 = "grade8"
    GRADE_9 = "grade9"
    GRADE_10 = "grade10"
    GRADE_11 = "grade11"
    GRADE_12 = "grade12"
    YEAR_1 = "year1"
    YEAR_2 = "year2"
    YEAR_3 = "year3"
    YEAR_4 = "year4"
    MASTER = "master"
    DOCTORAL = "doctoral"


class Interest(StrEnum):
    MATH = "math"
    PHYSICS = "physics"
    CHEMISTRY = "chemistry"
    BIOLOGY = "biology"
    ENGLISH = "english"
    CHINESE = "chinese"
    LANGUAGES = "languages"
    HISTORY = "history"
    GEOGRAPHY = "geography"
    POLITICS = "politics"
    LITERATURE = "literature"
    PROGRAMMING = "programming"
    ENGINEERING = "engineering"
    MEDICINE = "medicine"
    LAW = "law"
    FINANCE = "finance"
    TEACHING = "teaching"
    ART = "art"
    MUSIC = "music"
    SPORTS = "sports"


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (
        # Lets a ranking exclude these few users without reading all the others.
        Index(
            "ix_users_unranked",
            "id",
            postgresql_where=text("hide_from_rankings OR suspended_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None = None
    role: Role = Field(default=Role.LEARNER, sa_type=build_enum_type(Role))
    created_at: datetime
    suspended_at: datetime | None = None

    # `nickname` is empty and `identity` is null until Profile Setup.
    nickname: str = ""
    identity: Identity | None = Field(default=None, sa_type=build_enum_type(Identity))
    grade: Grade | None = Field(default=None, sa_type=build_enum_type(Grade))
    school: str | None = None
    # `school` after `normalize_text`: two users attend the same school if their keys are equal.
    school_key: str | None = None
    interests: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    target_exam_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    pinned_exam_id: UUID | None = None
    daily_goal_minutes: int = DEFAULT_DAILY_GOAL_MINUTES
    hide_from_rankings: bool = False
    hide_presence: bool = False

    # The revision of the user's newest synced row. It is comparable only within one epoch.
    sync_revision: int = Field(default=0, sa_type=BigInteger)
    sync_epoch: UUID = Field(default_factory=uuid4)
