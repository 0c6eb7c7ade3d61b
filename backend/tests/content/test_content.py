from uuid import uuid4

import pytest

from deskmate.uploads.cleanup import delete_expired_uploads
from tests.support.posts import upload_image


def build_quote(text, **fields):
    return {"kind": "wake", "textEn": text, "textZh": "早安", **fields}


async def get_daily_content(account, local_date="2027-01-11"):
    return (await account.client.get("/content/daily", params={"localDate": local_date})).json()


async def get_wake_quote_text(account, local_date="2027-01-11"):
    return (await get_daily_content(account, local_date))["wake"]["quote"]["textEn"]


async def test_daily_content_is_null_in_a_new_database(user):
    empty_content = {"quote": None, "wallpaper": None}

    assert await get_daily_content(user) == {"wake": empty_content, "sleep": empty_content}


async def test_consecutive_dates_rotate_through_the_quotes_of_a_kind(admin, user):
    for quote in (*map(build_quote, "ABC"), build_quote("Z", kind="sleep")):
        await admin.client.post("/admin/quotes", json=quote)

    texts = [await get_wake_quote_text(user, f"2027-01-{day}") for day in (11, 12, 13)]

    assert sorted(texts) == ["A", "B", "C"]


async def test_deactivated_quote_leaves_the_rotation(admin, user):
    quote_id = (await admin.client.post("/admin/quotes", json=build_quote("A"))).json()["id"]
    await admin.client.post("/admin/quotes", json=build_quote("B"))

    await admin.client.put(f"/admin/quotes/{quote_id}", json=build_quote("A", isActive=False))

    assert [await get_wake_quote_text(user, f"2027-01-{day}") for day in (11, 12)] == ["B", "B"]


async def test_list_quotes_includes_deactivated_ones(admin):
    await admin.client.post("/admin/quotes", json=build_quote("A", isActive=False))

    page = (await admin.client.get("/admin/quotes")).json()

    assert [quote["textEn"] for quote in page["items"]] == ["A"]


async def test_blank_author_is_stored_as_null(admin):
    response = await admin.client.post("/admin/quotes", json=build_quote("A", authorEn="  "))

    assert response.json()["authorEn"] is None


async def test_uploaded_wallpaper_outlasts_the_upload_cleanup(admin, user, clock, run_job):
    image = await upload_image(admin)
    await admin.client.post("/admin/wallpapers", json={"kind": "sleep", "uploadId": image["id"]})
    clock.advance(days=8)

    await run_job(delete_expired_uploads)

    wallpaper = (await get_daily_content(user))["sleep"]["wallpaper"]
    assert (await user.client.get(wallpaper["imageUrl"])).status_code == 200


async def test_create_wallpaper_rejects_the_upload_of_another_user(admin, user):
    body = {"kind": "wake", "uploadId": (await upload_image(user))["id"]}

    response = await admin.client.post("/admin/wallpapers", json=body)

    assert response.json()["code"] == "image_unavailable"


async def test_any_admin_can_deactivate_an_uploaded_wallpaper(admin, create_user):
    other_admin = await create_user(role="admin")
    body = {"kind": "wake", "uploadId": (await upload_image(admin))["id"]}
    wallpaper_id = (await admin.client.post("/admin/wallpapers", json=body)).json()["id"]

    await other_admin.client.put(
        f"/admin/wallpapers/{wallpaper_id}", json={**body, "isActive": False}
    )

    assert (await get_daily_content(admin))["wake"]["wallpaper"] is None


@pytest.mark.parametrize("images", [{}, {"bundledName": "dawn", "uploadId": str(uuid4())}])
async def test_create_wallpaper_requires_exactly_one_image(admin, images):
    response = await admin.client.post("/admin/wallpapers", json={"kind": "wake", **images})

    assert response.json()["message"] == "Exactly one of bundledName and uploadId is required"
