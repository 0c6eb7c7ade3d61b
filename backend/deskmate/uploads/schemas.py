from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, computed_field

from deskmate.core.schemas import Schema
from deskmate.uploads.storage import get_image_url, get_thumbnail_url

# A response field that is given an upload's id.
ThumbnailUrl = Annotated[str, BeforeValidator(get_thumbnail_url)]


class ImageResponse(Schema):
    """Its URLs are relative to the API's address."""

    id: UUID
    width: int
    height: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return get_image_url(self.id)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str:
        return get_thumbnail_url(self.id)
