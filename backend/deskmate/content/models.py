from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from deskmate.check_ins.windows import CheckInKind
from deskmate.core.database import Table, build_enum_type


class BundledWallpaperName(StrEnum):
    """The pictures that ship inside the app."""

    DAWN = "dawn"
    LAKE = "lake"
    DUNE = "dune"
    BLOSSOM = "blossom"
    NIGHT = "night"
    AURORA = "aurora"
    LIGHTHOUSE = "lighthouse"
    CITY = "city"


class Quote(Table, table=True):
    __tablename__ = "quotes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: CheckInKind = Field(sa_type=build_enum_type(CheckInKind))
    text_en: str
    text_zh: str
    author_en: str | None = None
    author_zh: str | None = None
    is_active: bool = True


class Wallpaper(Table, table=True):
    __tablename__ = "wallpapers"
    __table_args__ = (
        CheckConstraint("(bundled_name IS NULL) <> (upload_id IS NULL)", name="one_image"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: CheckInKind = Field(sa_type=build_enum_type(CheckInKind))
    bundled_name: BundledWallpaperName | None = Field(
        default=None, sa_type=build_enum_type(BundledWallpaperName)
    )
    upload_id: UUID | None = Field(default=None, foreign_key="uploads.id", index=True)
    is_active: bool = True
