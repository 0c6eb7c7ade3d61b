import asyncio
import logging
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from deskmate.core.context import Context, Resources
from deskmate.core.rate_limits import RateLimit
from deskmate.uploads.errors import ImageStorageError, ImageUnavailableError, UploadLimitError
from deskmate.uploads.images import process_image
from deskmate.uploads.models import Upload
from deskmate.uploads.schemas import ImageResponse
from deskmate.uploads.storage import write_image_files

logger = logging.getLogger(__name__)

UPLOAD_RATE_LIMIT = RateLimit("uploads", 300, timedelta(hours=1), UploadLimitError)

# One image at a time bounds a worker's memory: each copy of 50 megapixels takes 200 MB.
_image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def store_image(resources: Resources, *, owner_id: UUID, file: BinaryIO) -> ImageResponse:
    """Re-encode and store `file`, holding no database connection while it is decoded."""
    await UPLOAD_RATE_LIMIT.consume(resources, owner_id)
    image = await asyncio.get_running_loop().run_in_executor(_image_executor, process_image, file)

    # The row commits first, so that the cleanup job also finds the files of a failed write.
    async with resources.open_context() as context:
        upload = Upload(
            owner_id=owner_id, width=image.width, height=image.height, created_at=context.now
        )
        context.session.add(upload)
    directory = resources.settings.upload_directory
    try:
        await asyncio.to_thread(write_image_files, directory, upload.id, image)
    except OSError as error:
        logger.error("Cannot write to upload_directory=%s: %s", directory, error)
        raise ImageStorageError from error
    return ImageResponse.model_validate(upload)


async def lock_own_uploads(
    context: Context, *, owner_id: UUID, upload_ids: Collection[UUID]
) -> None:
    """Check that the user uploaded each image, and hold off the cleanup job until the commit."""
    result = await context.execute(
        select(col(Upload.id))
        .where(col(Upload.id).in_(upload_ids), col(Upload.owner_id) == owner_id)
        .with_for_update(read=True, key_share=True)
    )
    if set(result.scalars()) != set(upload_ids):
        raise ImageUnavailableError
