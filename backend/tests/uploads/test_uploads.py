from io import BytesIO

import pytest
from PIL import Image

from deskmate.uploads.cleanup import delete_expired_uploads
from tests.support.posts import build_post, create_post, get_refusal, send_upload, upload_image
from tests.uploads.image_files import create_jpeg, create_png_claiming_size

TEN_MEGABYTES = 10 * 1024 * 1024


async def get_status_codes(client, image):
    return [(await client.get(image[key])).status_code for key in ("url", "thumbnailUrl")]


async def test_upload_serves_the_image_and_its_thumbnail(user, client):
    image = (await send_upload(user, create_jpeg((1280, 960)))).json()

    responses = [await client.get(image[key]) for key in ("url", "thumbnailUrl")]

    assert [Image.open(BytesIO(response.content)).size for response in responses] == [
        (1280, 960),
        (640, 480),
    ]


async def test_file_of_10_megabytes_is_accepted(user):
    response = await send_upload(user, create_jpeg().ljust(TEN_MEGABYTES, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("content", "expected_refusal"),
    [
        (b"<script>alert(1)</script>", (422, "image_format")),
        (create_jpeg()[:-30], (422, "image_damaged")),
        (create_png_claiming_size(9000, 9000), (422, "image_resolution")),
        (bytes(TEN_MEGABYTES + 1), (422, "image_file_size")),
        (bytes(TEN_MEGABYTES + 20_000), (413, "payload_too_large")),
    ],
    ids=["text", "truncated", "81 megapixels", "one byte over", "over the body limit"],
)
async def test_bad_file_is_refused_with_the_reason(user, content, expected_refusal):
    assert get_refusal(await send_upload(user, content)) == expected_refusal


async def test_unwritable_directory_is_reported_as_temporary(user, settings, tmp_path, monkeypatch):
    regular_file = tmp_path / "uploads"
    regular_file.touch()
    monkeypatch.setattr(settings, "upload_directory", regular_file)

    assert get_refusal(await send_upload(user, create_jpeg())) == (503, "image_storage")


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 404)])
async def test_unattached_upload_is_removed_after_7_days(
    user, client, clock, run_job, day_count, expected_status
):
    image = await upload_image(user)
    clock.advance(days=day_count)

    await run_job(delete_expired_uploads)

    assert await get_status_codes(client, image) == [expected_status, expected_status]


async def test_attached_upload_is_kept(user, client, category_id, clock, run_job):
    image = await upload_image(user)
    await create_post(user, category_id, imageIds=[image["id"]])
    clock.advance(days=30)

    await run_job(delete_expired_uploads)

    assert await get_status_codes(client, image) == [200, 200]


async def test_edit_removes_only_the_dropped_image(user, client, category_id):
    kept_image, dropped_image = await upload_image(user), await upload_image(user)
    post = await create_post(user, category_id, imageIds=[dropped_image["id"], kept_image["id"]])

    await user.client.put(
        f"/posts/{post['id']}", json=build_post(category_id, imageIds=[kept_image["id"]])
    )

    assert await get_status_codes(client, kept_image) == [200, 200]
    assert await get_status_codes(client, dropped_image) == [404, 404]


async def test_deleting_a_post_removes_its_images(user, client, category_id):
    image = await upload_image(user)
    post = await create_post(user, category_id, imageIds=[image["id"]])

    await user.client.delete(f"/posts/{post['id']}")

    assert await get_status_codes(client, image) == [404, 404]
