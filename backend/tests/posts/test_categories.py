from tests.support.posts import (
    build_post,
    get_post,
    get_refusal,
    insert_category,
    list_post_titles,
)


async def list_category_names(account, path="/categories"):
    return [item["nameEn"] for item in (await account.client.get(path)).json()["items"]]


async def test_learners_see_active_categories_in_order(user, open_context):
    await insert_category(open_context, name="Second", position=2)
    await insert_category(open_context, name="First", position=1)
    await insert_category(open_context, name="Closed", is_active=False)

    assert await list_category_names(user) == ["First", "Second"]


async def test_admin_creates_a_category(admin, user):
    await admin.client.post("/admin/categories", json={"nameEn": " Law ", "nameZh": "法律"})

    assert await list_category_names(user) == ["Law"]


async def test_admin_renames_a_category(admin, user, category_id):
    await admin.client.put(
        f"/admin/categories/{category_id}", json={"nameEn": "Algebra", "nameZh": "代数"}
    )

    assert await list_category_names(user) == ["Algebra"]


async def test_deleting_an_unused_category_removes_it(admin, category_id):
    await admin.client.delete(f"/admin/categories/{category_id}")

    assert await list_category_names(admin, "/admin/categories") == []


async def test_deleting_a_category_in_use_keeps_its_posts(admin, user, category_id, post):
    await admin.client.delete(f"/admin/categories/{category_id}")

    assert await list_post_titles(user) == ["Limits"]
    assert (await get_post(user, post))["category"]["isActive"] is False


async def test_post_in_a_deactivated_category_can_be_edited(admin, user, category_id, post):
    await admin.client.delete(f"/admin/categories/{category_id}")

    response = await user.client.put(f"/posts/{post['id']}", json=build_post(category_id))

    assert response.status_code == 200


async def test_deactivated_category_takes_no_new_post(user, open_context):
    category_id = await insert_category(open_context, is_active=False)

    response = await user.client.post("/posts", json=build_post(category_id))

    assert get_refusal(response) == (422, "category_unavailable")
