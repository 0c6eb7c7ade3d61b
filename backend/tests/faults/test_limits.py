"""Oversized input is refused without being held in memory many times over."""

import json
import tracemalloc

import pytest
from PIL import Image

from tests.support.posts import get_refusal, send_upload
from tests.uploads.image_files import create_png_claiming_size

MEGABYTE = 1024 * 1024
MEMORY_CAP_BYTES = 48 * MEGABYTE


def build_json(**fields):
    return json.dumps(fields, separators=(",", ":")).encode()


async def measure_peak_memory(request):
    """Await `request`, and return its response and the peak bytes that Python allocated."""
    tracemalloc.start()
    try:
        response = await request
        return response, tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("method", "path", "build_body"),
    [
        ("POST", "/sync", lambda: build_json(cursor=0, todos=[{}] * 100_000)),
        ("POST", "/auth/code", lambda: build_json(email="a." * 500_000 + "@example.com")),
        ("POST", "/auth/verify", lambda: build_json(email="a@example.com", code="ﷺ" * 300_000)),
        ("PUT", "/me/password", lambda: build_json(newPassword="x" * MEGABYTE)),
        ("PATCH", "/me", lambda: build_json(interests=[0] * 900_000)),
        ("PATCH", "/me", lambda: build_json(targetExamIds=[0] * 900_000)),
    ],
)
async def test_oversized_field_is_refused_within_the_memory_cap(user, method, path, build_body):
    body = build_body()

    response, peak_bytes = await measure_peak_memory(
        user.client.request(
            method, path, content=body, headers={"Content-Type": "application/json"}
        )
    )

    assert response.status_code == 422
    assert len(response.content) < 500
    assert peak_bytes < MEMORY_CAP_BYTES


@pytest.mark.parametrize(
    ("byte_count", "expected_refusal"),
    [
        (10 * MEGABYTE + 1, (422, "image_file_size")),
        (64 * MEGABYTE, (413, "payload_too_large")),
    ],
)
async def test_oversized_image_file_is_refused_within_the_memory_cap(
    user, byte_count, expected_refusal
):
    response, peak_bytes = await measure_peak_memory(send_upload(user, bytes(byte_count)))

    assert get_refusal(response) == expected_refusal
    assert peak_bytes < MEMORY_CAP_BYTES


async def test_image_over_50_megapixels_is_refused_before_its_pixels_are_allocated(user):
    """Pillow allocates pixels outside `tracemalloc`, so its own counter is read instead."""
    content = create_png_claiming_size(8000, 8000)
    Image.core.reset_stats()

    response = await send_upload(user, content)

    assert get_refusal(response) == (422, "image_resolution")
    assert Image.core.get_stats()["new_count"] == 0


async def test_socket_message_under_256_kilobytes_is_answered(user, connect_socket):
    socket = await connect_socket(user)

    reply = await socket.call("unknown", {"text": "x" * 255 * 1024})

    assert reply == {"ok": False, "error": {"code": "not_found", "message": "Unknown event"}}


async def test_socket_message_over_256_kilobytes_closes_the_socket(user, connect_socket):
    socket = await connect_socket(user)

    await socket.client.emit("unknown", {"text": "x" * 257 * 1024})

    assert await socket.receive("disconnect") == "transport error"
