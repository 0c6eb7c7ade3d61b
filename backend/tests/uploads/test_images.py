from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from deskmate.uploads.errors import ImageDamagedError, ImageFormatError, ImageResolutionError
from deskmate.uploads.images import process_image
from tests.uploads.image_files import create_jpeg, create_png_claiming_size, encode_image

RED = pytest.approx((255, 0, 0), abs=4)
WHITE = pytest.approx((255, 255, 255), abs=4)
GREY = pytest.approx((128, 128, 128), abs=4)


def reencode_file(content):
    return Image.open(BytesIO(process_image(BytesIO(content)).full_size_jpeg))


def create_exif(**tags):
    exif = Image.Exif()
    for name, value in tags.items():
        exif[ExifTags.Base[name]] = value
    return exif


def create_gradient_file(image_format):
    return encode_image(Image.radial_gradient("L").convert("RGB"), image_format)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_turns_rotated_photo_upright(image_format):
    photo = Image.new("RGB", (80, 40), "white")
    photo.paste("red", (0, 0, 40, 40))

    result = reencode_file(encode_image(photo, image_format, exif=create_exif(Orientation=6)))

    assert result.size == (40, 80)
    assert result.getpixel((20, 10)) == RED


def test_strips_metadata():
    content = encode_image(
        Image.new("RGB", (8, 8)), exif=create_exif(Artist="Lin Wei"), comment="Lin Wei"
    )

    processed = process_image(BytesIO(content))

    assert b"Lin Wei" not in processed.full_size_jpeg + processed.thumbnail_jpeg


def test_converts_cmyk_to_rgb():
    result = reencode_file(encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0))))

    assert result.getpixel((4, 4)) == RED


@pytest.mark.parametrize(("mode", "value"), [("L", 128), ("LA", (128, 255)), ("I;16", 32896)])
def test_keeps_brightness_of_greyscale(mode, value):
    result = reencode_file(encode_image(Image.new(mode, (8, 8), value), "PNG"))

    assert result.getpixel((4, 4)) == GREY


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGBA", "PNG", {}),
        ("RGBA", "WEBP", {}),
        ("LA", "PNG", {}),
        ("P", "PNG", {"transparency": 0}),
        ("RGB", "PNG", {"transparency": (0, 0, 0)}),
    ],
)
def test_puts_white_behind_transparent_pixels(mode, image_format, options):
    result = reencode_file(encode_image(Image.new(mode, (8, 8)), image_format, **options))

    assert result.getpixel((4, 4)) == WHITE


def test_applies_embedded_color_profile():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_primaries = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    result = reencode_file(
        encode_image(Image.new("RGB", (8, 8), "blue"), "PNG", icc_profile=swapped_primaries)
    )

    assert result.getpixel((4, 4)) == RED


def test_ignores_corrupt_color_profile():
    result = reencode_file(encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=b"corrupt"))

    assert result.getpixel((4, 4)) == RED


def test_reduces_large_photo_to_2048_pixels_with_640_pixel_thumbnail():
    processed = process_image(BytesIO(create_jpeg((4200, 2100))))

    assert (processed.width, processed.height) == (2048, 1024)
    assert Image.open(BytesIO(processed.thumbnail_jpeg)).size == (640, 320)


def test_does_not_enlarge_small_image():
    assert reencode_file(create_jpeg((64, 48))).size == (64, 48)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg onload='alert(1)'/>", b"%PDF-1.7", encode_image(Image.new("P", (8, 8)), "GIF")],
    ids=["empty", "svg", "pdf", "gif"],
)
def test_rejects_other_formats(content):
    with pytest.raises(ImageFormatError):
        process_image(BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_rejects_truncated_file(image_format):
    content = create_gradient_file(image_format)

    with pytest.raises(ImageDamagedError):
        process_image(BytesIO(content[: len(content) // 2]))


@pytest.mark.parametrize("size", [(10_000, 5_001), (60_000, 60_000), (1, 1_000_000)])
def test_rejects_excessive_dimensions_from_the_header(size):
    with pytest.raises(ImageResolutionError):
        process_image(BytesIO(create_png_claiming_size(*size)))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    index=st.integers(0, 150),
    value=st.integers(0, 255),
)
def test_corrupt_byte_gives_a_jpeg_or_a_named_error(image_format, index, value):
    content = bytearray(
        encode_image(Image.new("RGB", (16, 16)), image_format, exif=create_exif(Orientation=6))
    )
    content[index % len(content)] = value

    with suppress(ImageDamagedError, ImageFormatError, ImageResolutionError):
        assert reencode_file(content).format == "JPEG"
