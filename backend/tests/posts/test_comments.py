import asyncio
from uuid import uuid4

import pytest

from deskmate.auth.service import set_suspension
from deskmate.posts.comments import COMMENT_RATE_LIMIT
from tests.support.posts import create_comment, get_post, get_refusal, list_comment_texts


async def test_comments_are_listed_oldest_first(user, other_user, post, clock):
    await create_comment(other_user, post, "Why?")
    clock.advance(minutes=1)
    await create_comment(user, post, "Because <b>x</b> < 1")

    assert await list_comment_texts(user, post) == ["Why?", "Because <b>x</b> < 1"]


async def test_concurrent_requests_with_one_id_count_one_comment(user, post):
    path, comment = f"/posts/{post['id']}/comments", {"id": str(uuid4()), "text": "Hi"}

    responses = await asyncio.gather(*(user.client.post(path, json=comment) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert (await get_post(user, post))["commentCount"] == 1


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [(" ", 422), ("𠮷" * 300, 201), ("a" * 301, 422)],
    ids=["blank", "300", "301"],
)
async def test_comment_has_1_to_300_characters(user, post, text, expected_status):
    response = await user.client.post(f"/posts/{post['id']}/comments", json={"text": text})

    assert response.status_code == expected_status


async def test_121st_comment_in_an_hour_is_refused(user, post, resources):
    for _ in range(120):
        await COMMENT_RATE_LIMIT.consume(resources, user.id)

    response = await user.client.post(f"/posts/{post['id']}/comments", json={"text": "Hi"})

    assert get_refusal(response) == (429, "comment_limit")


async def test_author_edits_a_comment(other_user, post):
    comment = await create_comment(other_user, post)

    response = await other_user.client.put(f"/comments/{comment['id']}", json={"text": "Edited"})

    assert response.json() == comment | {"text": "Edited", "editedAt": "2027-01-13T04:00:00Z"}


async def test_deleting_a_comment_corrects_the_count(other_user, post):
    comment = await create_comment(other_user, post)

    await other_user.client.delete(f"/comments/{comment['id']}")

    assert (await get_post(other_user, post))["commentCount"] == 0


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_only_its_author_changes_a_comment(user, other_user, post, method):
    comment = await create_comment(other_user, post)

    response = await user.client.request(method, f"/comments/{comment['id']}", json={"text": "x"})

    assert get_refusal(response) == (403, "not_author")


async def test_block_hides_the_blocked_users_comments(other_user, create_user, post):
    viewer = await create_user()
    await create_comment(other_user, post)

    await viewer.client.put(f"/blocks/{other_user.id}")

    assert await list_comment_texts(viewer, post) == []


async def test_user_blocked_by_the_author_cannot_comment(user, other_user, post):
    await user.client.put(f"/blocks/{other_user.id}")

    response = await other_user.client.post(f"/posts/{post['id']}/comments", json={"text": "Hi"})

    assert get_refusal(response) == (404, "post_not_found")


async def test_detail_does_not_count_a_blocked_users_comment(user, other_user, post):
    await create_comment(user, post)
    await create_comment(other_user, post)

    await user.client.put(f"/blocks/{other_user.id}")

    assert (await get_post(user, post))["commentCount"] == 1


async def test_detail_does_not_count_a_suspended_users_comment(
    user, other_user, post, open_context
):
    await create_comment(user, post)
    await create_comment(other_user, post)

    async with open_context() as context:
        await set_suspension(context, user_id=other_user.id, is_suspended=True)

    assert (await get_post(user, post))["commentCount"] == 1
