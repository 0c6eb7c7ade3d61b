from datetime import datetime
from typing import Any

from deskmate.core.schemas import Schema
from deskmate.uploads.schemas import ImageResponse
from deskmate.users.schemas import Profile


class AccountExport(Schema):
    """`records` maps the name of each section, such as `todos`, to the user's rows in it."""

    format_version: int
    exported_at: datetime
    profile: Profile
    images: list[ImageResponse]
    records: dict[str, list[dict[str, Any]]]
