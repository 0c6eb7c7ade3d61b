from base64 import urlsafe_b64encode
from unittest.mock import AsyncMock

import httpx
import pytest
from sqlalchemy.exc import OperationalError

from deskmate.core.context import Context


async def test_unknown_path_has_the_error_format(client):
    response = await client.get("/nowhere")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_wrong_method_has_the_error_format(client):
    response = await client.delete("/time")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b'{"email": "\\ud800@a.com"}'],
    ids=["empty", "truncated", "array", "binary", "deeply nested", "lone surrogate"],
)
async def test_malformed_body_is_refused(client, body):
    response = await client.post(
        "/auth/code", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error
    assert response.json().keys() == {"code", "message"}


@pytest.mark.parametrize(
    "decoded_cursor", [b"{", b"7", b"[]", b'["x", "y"]', b'["0001-01-01T00:00:00+14:00", null]']
)
async def test_malformed_cursor_is_refused(user, decoded_cursor):
    cursor = urlsafe_b64encode(decoded_cursor).decode()

    response = await user.client.get("/blocks", params={"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_failed_commit_is_not_acknowledged(user, monkeypatch):
    error = OperationalError("COMMIT", None, OSError("connection lost"))
    monkeypatch.setattr(Context, "commit", AsyncMock(side_effect=error))

    response = await user.client.patch("/me", json={"nickname": "Lost"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_unexpected_exception_reveals_no_detail_and_has_a_request_id(
    user, server_url, monkeypatch
):
    monkeypatch.setattr(Context, "commit", AsyncMock(side_effect=KeyError("internal detail")))

    async with httpx.AsyncClient(headers=user.client.headers, trust_env=False) as client:
        response = await client.get(f"{server_url}/me")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
    assert "X-Request-Id" in response.headers
