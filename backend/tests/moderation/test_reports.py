import asyncio
from uuid import uuid4

import pytest

from tests.support.posts import build_post, get_refusal, hide_post, list_post_titles, send_report


async def test_reports_from_two_users_leave_the_post_in_the_feed(other_user, create_user, post):
    await send_report(other_user, "post", post["id"])
    await send_report(await create_user(), "post", post["id"])

    assert await list_post_titles(other_user) == ["Limits"]


async def test_three_reports_from_one_user_count_once(other_user, post):
    for reason in ("spam", "other", "privacy"):
        await send_report(other_user, "post", post["id"], reason=reason)

    assert await list_post_titles(other_user) == ["Limits"]


async def test_concurrent_reports_from_three_users_hide_the_post(user, create_user, post):
    reporters = [await create_user() for _ in range(3)]

    await asyncio.gather(*(send_report(reporter, "post", post["id"]) for reporter in reporters))

    assert await list_post_titles(user) == []


async def test_hidden_post_is_not_found_by_search(other_user, create_user, post):
    await hide_post(create_user, post)

    assert await list_post_titles(other_user, search="limits") == []


async def test_author_sees_the_hidden_post_in_own_posts(user, create_user, post):
    await hide_post(create_user, post)

    page = (await user.client.get("/posts", params={"mine": True})).json()

    assert [summary["hidden"] for summary in page["items"]] == [True]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("DELETE", ""), ("GET", "/comments"), ("POST", "/comments"), ("PUT", "/like")],
)
async def test_hidden_post_does_not_exist_for_others(other_user, create_user, post, method, suffix):
    await hide_post(create_user, post)

    response = await other_user.client.request(
        method, f"/posts/{post['id']}{suffix}", json={"text": "Hi"}
    )

    assert get_refusal(response) == (404, "post_not_found")


async def test_admin_opens_a_hidden_post(admin, create_user, post):
    await hide_post(create_user, post)

    assert (await admin.client.get(f"/posts/{post['id']}")).json()["hidden"] is True


async def test_editing_does_not_unhide(user, create_user, category_id, post):
    await hide_post(create_user, post)

    response = await user.client.put(
        f"/posts/{post['id']}", json=build_post(category_id, title="A")
    )

    assert response.json()["hidden"] is True


async def test_own_post_cannot_be_reported(user, post):
    assert get_refusal(await send_report(user, "post", post["id"])) == (422, "cannot_report_self")


@pytest.mark.parametrize("target_type", ["user", "room", "message", "post", "comment"])
async def test_unknown_target_is_refused(user, target_type):
    response = await send_report(user, target_type, uuid4())

    assert get_refusal(response) == (404, "report_target_not_found")


async def test_blocked_user_can_still_be_reported(user, other_user):
    await user.client.put(f"/blocks/{other_user.id}")

    assert (await send_report(user, "user", other_user.id)).status_code == 204
