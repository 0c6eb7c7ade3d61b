"""Which rows belong in a user's export.

A test fails for a table that refers to `users` and is in neither `SECTIONS` nor its list of
exceptions, so a new table cannot be left out by accident.
"""

from collections.abc import Collection
from dataclasses import dataclass

from deskmate.blocks.models import Block
from deskmate.check_ins.models import CheckIn, CheckInSettings
from deskmate.co_study.models import CoStudyMember
from deskmate.core.database import Table
from deskmate.exams.models import Exam, ExamGroupMember
from deskmate.moderation.models import Report
from deskmate.partners.models import Follow
from deskmate.posts.models import Comment, Post, PostLike
from deskmate.rooms.models import Room, RoomMessage
from deskmate.sync.models import FocusSession, Todo


@dataclass(frozen=True)
class Section:
    """The rows of `model` whose `owner_column` is the user, sorted by `order_column`."""

    name: str
    model: type[Table]
    owner_column: str
    order_column: str
    # Server internals, and what the user may not see.
    excluded_columns: Collection[str] = ()


SECTIONS = (
    Section("todos", Todo, "user_id", "order", ["revision"]),
    Section("sessions", FocusSession, "user_id", "started_at", ["revision"]),
    Section("personalExams", Exam, "owner_id", "date", ["is_active", "member_count"]),
    Section("examGroups", ExamGroupMember, "user_id", "joined_at"),
    Section("checkIns", CheckIn, "user_id", "time", ["day_second"]),
    Section("checkInSettings", CheckInSettings, "user_id", "user_id"),
    Section("follows", Follow, "follower_id", "created_at"),
    Section("blocks", Block, "blocker_id", "created_at"),
    Section(
        "coStudies",
        CoStudyMember,
        "user_id",
        "joined_at",
        ["socket_id", "expires_at", "is_connected"],
    ),
    Section("hostedRooms", Room, "host_id", "created_at", ["code", "revision", "empty_since"]),
    Section("roomMessages", RoomMessage, "user_id", "sequence", ["sequence"]),
    Section("posts", Post, "author_id", "created_at", ["excerpt", "search_vector"]),
    Section("comments", Comment, "author_id", "created_at"),
    Section("likes", PostLike, "user_id", "created_at"),
    Section(
        "reports", Report, "reporter_id", "created_at", ["author_id", "target_title", "target_text"]
    ),
)
