import pytest

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("path", "megabytes"), [("/auth/code", 2), ("/sync", 1)])
async def test_body_over_the_limit_is_refused_with_the_limit(user, path, megabytes):
    body = b" " * (megabytes * MEGABYTE + 1)

    response = await user.client.post(path, content=body, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "message": f"The request is larger than {megabytes} MB",
    }


async def test_chunked_body_is_not_read_past_the_limit(client):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(100):
            chunk_count += 1
            yield b" " * MEGABYTE

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert chunk_count == 3


async def test_body_at_the_limit_is_accepted(client):
    body = b'{"email": "mei@example.com"}'.ljust(2 * MEGABYTE)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == 204
