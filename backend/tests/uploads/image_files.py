"""Builders of small image files."""

import struct
import zlib
from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(64, 48), color="red"):
    return encode_image(Image.new("RGB", size, color))


def create_png_claiming_size(width, height):
    """Return a tiny PNG whose header declares `width` by `height` pixels."""
    png = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]
