"""Oversized input is refused without being held in memory many times over."""

import json
import tracemalloc

import pytest

MEGABYTE = 1024 * 1024
MEMORY_CAP_BYTES = 48 * MEGABYTE


def build_json(**fields):
    return json.dumps(fields, separators=(",", ":")).encode()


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

    tracemalloc.start()
    try:
        response = await user.client.request(
            method, path, content=body, headers={"Content-Type": "application/json"}
        )
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert response.status_code == 422
    assert len(response.content) < 500
    assert peak_bytes < MEMORY_CAP_BYTES


async def test_socket_message_under_256_kilobytes_is_answered(user, connect_socket):
    socket = await connect_socket(user)

    reply = await socket.call("unknown", {"text": "x" * 255 * 1024})

    assert reply == {"ok": False, "error": {"code": "not_found", "message": "Unknown event"}}


async def test_socket_message_over_256_kilobytes_closes_the_socket(user, connect_socket):
    socket = await connect_socket(user)

    await socket.client.emit("unknown", {"text": "x" * 257 * 1024})

    assert await socket.receive("disconnect") == "transport error"
