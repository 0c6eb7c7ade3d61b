from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlmodel import Field

from deskmate.core.database import Table, build_enum_type

IS_PUBLIC = text("NOT hidden")


class PostType(StrEnum):
    NOTE = "note"
    EXPERIENCE = "experience"
    STORY = "story"
    UPDATE = "update"
    FOCUS_TREE = "focustree"


class Category(Table, table=True):
    __tablename__ = "categories"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name_en: str
    name_zh: str
    position: int = 0
    is_active: bool = True


class Post(Table, table=True):
    """`likes` and `comment_count` change only under this row's lock."""

    __tablename__ = "posts"
    # One index for each combination of feed filters, in the feed's order.
    __table_args__ = (
        Index(None, "created_at", "id", postgresql_where=IS_PUBLIC),
        Index(None, "type", "created_at", "id", postgresql_where=IS_PUBLIC),
        Index(None, "category_id", "created_at", "id"),
        Index(None, "category_id", "type", "created_at", "id", postgresql_where=IS_PUBLIC),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: UUID = Field(primary_key=True)
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    category_id: UUID = Field(foreign_key="categories.id")
    type: PostType = Field(sa_type=build_enum_type(PostType))
    likes: int = 0
    comment_count: int = 0
    hidden: bool = False
    created_at: datetime
    edited_at: datetime | None = None
    title: str
    excerpt: str
    body_html: str
    search_vector: str = Field(sa_type=TSVECTOR)
    # A `PostTrees`, copied from the author's sessions when they were chosen.
    trees: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))


class PostImage(Table, table=True):
    __tablename__ = "post_images"

    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE", primary_key=True)
    position: int = Field(primary_key=True)
    upload_id: UUID = Field(foreign_key="uploads.id", index=True)


class PostLike(Table, table=True):
    __tablename__ = "post_likes"
    __table_args__ = (Index(None, "user_id", "post_id"),)

    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    created_at: datetime


class Comment(Table, table=True):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: UUID = Field(primary_key=True)
    post_id: UUID = Field(foreign_key="posts.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    text: str
    created_at: datetime
    edited_at: datetime | None = None
