"""Decoding of uploaded images, and re-encoding as upright sRGB JPEG without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from deskmate.uploads.errors import ImageDamagedError, ImageFormatError, ImageResolutionError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# Pillow allocates a pointer for each row, so a very narrow image costs more than its pixels.
MAX_SOURCE_SIDE = 65_500
FULL_SIZE_SIDE = 2048
THUMBNAIL_SIDE = 640
JPEG_QUALITY = 85

# What Pillow's parsers raise on malformed data.
_DECODING_ERRORS = (EOFError, IndexError, OSError, SyntaxError, TypeError, ValueError, struct.error)
_SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class ProcessedImage:
    full_size_jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def process_image(file: BinaryIO) -> ProcessedImage:
    """Re-encode `file`. Its dimensions are checked in the header, before any pixel is decoded."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT or max(source.size) > MAX_SOURCE_SIDE:
                raise ImageResolutionError
            image = _decode_image(source)
    except UnidentifiedImageError as error:
        raise ImageFormatError from error
    except Image.DecompressionBombError as error:
        raise ImageResolutionError from error
    except _DECODING_ERRORS as error:
        raise ImageDamagedError from error

    width, height = image.size
    full_size_jpeg = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE, THUMBNAIL_SIDE))
    return ProcessedImage(full_size_jpeg, _encode_jpeg(image), width, height)


def _decode_image(source: Image.Image) -> Image.Image:
    scale = min(1, FULL_SIZE_SIDE / max(source.size))
    target_size = (max(1, round(source.width * scale)), max(1, round(source.height * scale)))
    # JPEG can be decoded at 1/2, 1/4 or 1/8 of its size, which saves both time and memory.
    source.draft(None, target_size)
    source.load()

    image = _convert_to_opaque(source).resize(target_size, Image.Resampling.LANCZOS, reducing_gap=2)
    image.info = source.info
    ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_srgb(image, source.info.get("icc_profile"))


def _convert_to_opaque(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits a channel, no palette, and white behind its transparent parts."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB") if image.mode in ("1", "P") else image


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    # Viewers ignore a profile that is corrupt or is for another colour space, and so does this.
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), _SRGB_PROFILE, image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    image.info = {}
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
