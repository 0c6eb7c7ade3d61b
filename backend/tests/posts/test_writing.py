import asyncio
from uuid import uuid4

import pytest

from tests.support.posts import (
    build_post,
    create_post,
    get_post,
    get_refusal,
    list_post_titles,
    upload_image,
)


async def test_create_post_stores_the_sanitised_body(user, category_id):
    post = await create_post(user, category_id, bodyHtml='<p onclick="x()">Hi</p><script>x()')

    assert post["bodyHtml"] == "<p>Hi</p>"


async def test_create_post_reveals_only_the_authors_id_and_nickname(user, other_user, post):
    assert (await get_post(other_user, post))["author"] == {"id": str(user.id), "nickname": "Mei"}


async def test_title_of_80_code_points_is_accepted_after_trimming(user, category_id):
    post = await create_post(user, category_id, title=f"  {'𠮷' * 80} ")

    assert post["title"] == "𠮷" * 80


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": "  "}, "title: String should have at least 1 character"),
        ({"title": "a" * 81}, "title: String should have at most 80 characters"),
        ({"bodyHtml": "a" * 50_001}, "A post can have at most 50,000 characters"),
        ({"imageIds": [str(uuid4()) for _ in range(10)]}, "at most 9 items"),
        ({"categoryId": str(uuid4())}, "That category is closed. Choose another."),
    ],
)
async def test_invalid_post_is_refused_with_the_reason(user, category_id, fields, expected_message):
    response = await user.client.post("/posts", json=build_post(category_id, **fields))

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_concurrent_requests_with_one_id_make_one_post(user, category_id):
    post_id = str(uuid4())

    await asyncio.gather(*(create_post(user, category_id, id=post_id) for _ in range(3)))

    assert await list_post_titles(user) == ["Limits"]


async def test_retry_with_a_corrected_title_updates_the_post(user, category_id, post):
    await create_post(user, category_id, id=post["id"], title="Limits, part 1")

    assert await list_post_titles(user) == ["Limits, part 1"]


async def test_id_of_another_users_post_is_refused(other_user, category_id, post):
    response = await other_user.client.post("/posts", json=build_post(category_id, id=post["id"]))

    assert get_refusal(response) == (403, "not_author")


async def test_thirty_first_post_in_an_hour_is_refused(user, category_id):
    for _ in range(30):
        await create_post(user, category_id)

    response = await user.client.post("/posts", json=build_post(category_id))

    assert get_refusal(response) == (429, "post_limit")


async def test_nine_images_keep_their_order(user, category_id):
    images = [await upload_image(user) for _ in range(9)][::-1]

    post = await create_post(user, category_id, imageIds=[image["id"] for image in images])

    assert post["images"] == images


async def test_another_users_upload_cannot_be_attached(user, other_user, category_id):
    image = await upload_image(other_user)

    response = await user.client.post(
        "/posts", json=build_post(category_id, imageIds=[image["id"]])
    )

    assert get_refusal(response) == (422, "image_unavailable")
    assert await list_post_titles(user) == []


async def test_update_post_records_when_its_text_changed(user, category_id, post, clock):
    clock.advance(minutes=5)

    await user.client.put(f"/posts/{post['id']}", json=build_post(category_id, title="Series"))

    updated_post = await get_post(user, post)
    assert (updated_post["title"], updated_post["editedAt"]) == ("Series", "2027-01-13T04:05:00Z")


async def test_update_post_is_refused_to_others(other_user, category_id, post):
    response = await other_user.client.put(f"/posts/{post['id']}", json=build_post(category_id))

    assert get_refusal(response) == (403, "not_author")


async def test_delete_post_removes_it(user, post):
    await user.client.delete(f"/posts/{post['id']}")

    assert get_refusal(await user.client.get(f"/posts/{post['id']}")) == (404, "post_not_found")


async def test_delete_post_is_refused_to_others(other_user, post):
    response = await other_user.client.delete(f"/posts/{post['id']}")

    assert get_refusal(response) == (403, "not_author")


async def test_retry_keeps_the_images(user, category_id):
    image = await upload_image(user)
    post = await create_post(user, category_id, imageIds=[image["id"]])

    repeated_post = await create_post(user, category_id, id=post["id"], imageIds=[image["id"]])

    assert repeated_post == post
