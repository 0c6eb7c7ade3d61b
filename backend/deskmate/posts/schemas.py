from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from deskmate.core.schemas import Schema, limit_text
from deskmate.posts.body import MAX_HTML_LENGTH
from deskmate.posts.models import PostType
from deskmate.sync.models import SessionState
from deskmate.uploads.schemas import ImageResponse, ThumbnailUrl
from deskmate.users.schemas import UserSummary

MAX_IMAGE_COUNT = 9
MAX_SESSION_COUNT = 500

CategoryName = Annotated[str, limit_text(min_length=1, max_length=30)]


class CategoryUpdate(Schema):
    name_en: CategoryName
    name_zh: CategoryName
    position: int = Field(default=0, ge=0, le=10_000)
    is_active: bool = True


class CategoryResponse(Schema):
    id: UUID
    name_en: str
    name_zh: str
    position: int
    is_active: bool


class PostUpdate(Schema):
    title: Annotated[str, limit_text(min_length=1, max_length=80)]
    body_html: Annotated[str, limit_text(max_length=MAX_HTML_LENGTH)] = ""
    category_id: UUID
    type: PostType
    image_ids: list[UUID] = Field(default=[], max_length=MAX_IMAGE_COUNT)
    session_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_SESSION_COUNT,
        description="The sessions of a focus-tree post. If empty, an edit keeps the post's trees.",
    )


class PostCreate(PostUpdate):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id makes no second post.")


class PostTree(Schema):
    """The part of a session that determines how its tree is drawn."""

    state: SessionState
    focus_seconds: int
    pomodoros_completed: int


class PostTrees(Schema):
    """The totals cover every chosen session, and `items` the first 13."""

    items: list[PostTree]
    tree_count: int
    credited_seconds: int


class PostBase(Schema):
    id: UUID
    author: UserSummary
    type: PostType
    title: str
    trees: PostTrees | None
    likes: int
    is_liked: bool
    comment_count: int
    hidden: bool
    created_at: datetime


class PostSummary(PostBase):
    category_id: UUID
    excerpt: str
    thumbnail_urls: list[ThumbnailUrl]


class PostDetail(PostBase):
    category: CategoryResponse
    body_html: str
    images: list[ImageResponse]
    edited_at: datetime | None


class LikeState(Schema):
    likes: int
    is_liked: bool


class CommentUpdate(Schema):
    text: Annotated[str, limit_text(min_length=1, max_length=300)]


class CommentCreate(CommentUpdate):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id makes no second comment.")


class CommentResponse(Schema):
    id: UUID
    post_id: UUID
    author: UserSummary
    text: str
    created_at: datetime
    edited_at: datetime | None
