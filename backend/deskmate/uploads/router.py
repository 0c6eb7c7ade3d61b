from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from deskmate.auth.dependencies import DetachedUser
from deskmate.core.body_limit import MEGABYTE
from deskmate.core.dependencies import AppResources
from deskmate.uploads import service
from deskmate.uploads.errors import ImageFileSizeError, ImageNotFoundError
from deskmate.uploads.schemas import ImageResponse
from deskmate.uploads.storage import ImageVariant, get_image_path

MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(prefix="/uploads", tags=["uploads"])


@router.post("", status_code=201, max_body_size=MAX_IMAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES)
async def create_upload(
    resources: AppResources, user: DetachedUser, file: UploadFile
) -> ImageResponse:
    """Store a JPEG, PNG or WebP image of at most 10 MB and 50 megapixels."""
    if (file.size or 0) > MAX_IMAGE_BYTES:
        raise ImageFileSizeError
    return await service.store_image(resources, owner_id=user.id, file=file.file)


@router.get(
    "/{upload_id}/{variant}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_upload_file(
    resources: AppResources, upload_id: UUID, variant: ImageVariant
) -> FileResponse:
    """Needs no token, so that image views and caches can fetch it. The id cannot be guessed."""
    path = get_image_path(resources.settings.upload_directory, upload_id, variant)
    if not path.is_file():
        raise ImageNotFoundError
    return FileResponse(path, headers={"Cache-Control": "private, max-age=31536000, immutable"})
