"""The files and URLs of uploads."""

from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from deskmate.uploads.images import ProcessedImage


class ImageVariant(StrEnum):
    FULL_SIZE = "full.jpg"
    THUMBNAIL = "thumbnail.jpg"


def get_image_url(upload_id: UUID) -> str:
    """Return a URL relative to the API's address."""
    return f"/uploads/{upload_id}/{ImageVariant.FULL_SIZE}"


def get_thumbnail_url(upload_id: UUID) -> str:
    return f"/uploads/{upload_id}/{ImageVariant.THUMBNAIL}"


def get_image_path(directory: Path, upload_id: UUID, variant: ImageVariant) -> Path:
    return directory / upload_id.hex[:2] / f"{upload_id}-{variant}"


def write_image_files(directory: Path, upload_id: UUID, image: ProcessedImage) -> None:
    for variant, content in (
        (ImageVariant.FULL_SIZE, image.full_size_jpeg),
        (ImageVariant.THUMBNAIL, image.thumbnail_jpeg),
    ):
        path = get_image_path(directory, upload_id, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_image_files(directory: Path, upload_ids: Iterable[UUID]) -> None:
    for upload_id in upload_ids:
        for variant in ImageVariant:
            get_image_path(directory, upload_id, variant).unlink(missing_ok=True)
