from deskmate.core.errors import (
    InvalidInputError,
    NotFoundError,
    RateLimitedError,
    ServiceUnavailableError,
)


class ImageFormatError(InvalidInputError):
    code = "image_format"
    message = "This file is not a JPEG, PNG or WebP image"


class ImageDamagedError(InvalidInputError):
    code = "image_damaged"
    message = "This image is damaged or incomplete"


class ImageFileSizeError(InvalidInputError):
    code = "image_file_size"
    message = "An image can be at most 10 MB"


class ImageResolutionError(InvalidInputError):
    code = "image_resolution"
    message = "An image can have at most 50 megapixels, and 65,500 pixels on a side"


class ImageUnavailableError(InvalidInputError):
    code = "image_unavailable"
    message = "An image is no longer on the server. Add it again."


class ImageNotFoundError(NotFoundError):
    code = "image_not_found"
    message = "This image no longer exists"


class UploadLimitError(RateLimitedError):
    code = "upload_limit"
    message = "You can upload 300 images an hour. Try again later."


class ImageStorageError(ServiceUnavailableError):
    code = "image_storage"
    message = "Images can't be saved right now. Try again later."
