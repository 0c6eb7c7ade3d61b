from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, computed_field, model_validator

from deskmate.check_ins.windows import CheckInKind
from deskmate.content.models import BundledWallpaperName
from deskmate.core.schemas import Schema, limit_text
from deskmate.uploads.storage import get_image_url, get_thumbnail_url

QuoteText = Annotated[str, limit_text(min_length=1, max_length=160)]
QuoteAuthor = Annotated[
    Annotated[str, limit_text(max_length=40)] | None, AfterValidator(lambda name: name or None)
]


class QuoteInput(Schema):
    kind: CheckInKind
    text_en: QuoteText
    text_zh: QuoteText
    author_en: QuoteAuthor = None
    author_zh: QuoteAuthor = None
    is_active: bool = True


class QuoteResponse(QuoteInput):
    id: UUID


class WallpaperInput(Schema):
    kind: CheckInKind
    bundled_name: BundledWallpaperName | None = None
    upload_id: UUID | None = None
    is_active: bool = True

    @model_validator(mode="after")
    def validate_one_image(self) -> Self:
        if (self.bundled_name is None) == (self.upload_id is None):
            raise ValueError("Exactly one of bundledName and uploadId is required")
        return self


class WallpaperResponse(WallpaperInput):
    id: UUID

    @computed_field
    def image_url(self) -> str | None:
        return get_image_url(self.upload_id) if self.upload_id else None

    @computed_field
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.upload_id) if self.upload_id else None


class CheckInContent(Schema):
    """A field is null while no row of its kind is active."""

    quote: QuoteResponse | None
    wallpaper: WallpaperResponse | None


class DailyContent(Schema):
    wake: CheckInContent
    sleep: CheckInContent
