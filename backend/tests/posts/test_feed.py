import pytest

from tests.support.posts import (
    build_post,
    create_post,
    get_refusal,
    insert_category,
    list_post_titles,
    upload_image,
)


async def get_first_summary(account):
    return (await account.client.get("/posts")).json()["items"][0]


async def test_feed_lists_newest_first(user, category_id, post, clock):
    clock.advance(minutes=1)
    await create_post(user, category_id, title="Series")

    assert await list_post_titles(user) == ["Series", "Limits"]


async def test_next_page_is_unaffected_by_a_newer_post(user, category_id, clock):
    for title in "ABC":
        clock.advance(minutes=1)
        await create_post(user, category_id, title=title)
    cursor = (await user.client.get("/posts", params={"limit": 2})).json()["nextCursor"]
    clock.advance(minutes=1)
    await create_post(user, category_id, title="D")

    assert await list_post_titles(user, cursor=cursor) == ["A"]


async def test_summary_has_an_excerpt_of_140_characters(user, category_id):
    await create_post(user, category_id, bodyHtml=f"<p><em>{'学' * 200}</em></p>")

    assert (await get_first_summary(user))["excerpt"] == "学" * 140 + "…"


async def test_summary_has_thumbnails(user, category_id):
    image = await upload_image(user)
    await create_post(user, category_id, imageIds=[image["id"]])

    assert (await get_first_summary(user))["thumbnailUrls"] == [image["thumbnailUrl"]]


async def test_category_and_type_filters_combine(user, category_id, post, open_context):
    other_category_id = await insert_category(open_context, name="Languages")
    await create_post(user, other_category_id, title="Other category", type="story")
    await create_post(user, category_id, title="Match", type="story")

    assert await list_post_titles(user, categoryId=category_id, type="story") == ["Match"]


async def test_mine_lists_only_own_posts(other_user, category_id, post):
    await create_post(other_user, category_id, title="Mine")

    assert await list_post_titles(other_user, mine=True) == ["Mine"]


async def test_block_hides_each_users_posts_from_the_other(user, other_user, category_id, post):
    await create_post(other_user, category_id, title="By Jun")

    await user.client.put(f"/blocks/{other_user.id}")

    assert await list_post_titles(user) == ["Limits"]
    assert await list_post_titles(other_user) == ["By Jun"]


async def test_blocked_user_cannot_open_the_post_by_its_id(user, other_user, post):
    await user.client.put(f"/blocks/{other_user.id}")

    response = await other_user.client.get(f"/posts/{post['id']}")

    assert get_refusal(response) == (404, "post_not_found")


@pytest.mark.parametrize(
    ("search_text", "expected_titles"),
    [
        ("  MORNING ", ["Better mornings"]),
        ("breakfast better", ["Better mornings"]),
        ("cafe", ["Better mornings"]),
        ("错题", ["我的错题本"]),
        ("错", ["我的错题本"]),
        ("ｃｅｔ６ 单词", ["我的错题本"]),
        ("题错", []),
        ("mornings 错题", []),
        ("strong", []),
        ("%' | \\", []),
    ],
)
async def test_search_matches_title_and_body(user, category_id, search_text, expected_titles):
    await create_post(
        user, category_id, title="Better mornings", bodyHtml="<strong>Break</strong>fast at a café"
    )
    await create_post(user, category_id, title="我的错题本", bodyHtml="<p>背CET6单词</p>")

    assert await list_post_titles(user, search=search_text) == expected_titles


async def test_search_follows_an_edit(user, category_id, post):
    await user.client.put(f"/posts/{post['id']}", json=build_post(category_id, title="Series"))

    assert await list_post_titles(user, search="limits") == []
    assert await list_post_titles(user, search="series") == ["Series"]


async def test_search_finds_the_end_of_the_longest_chinese_body(user, category_id):
    body = "".join(chr(0x20000 + index * 7 % 40_001) for index in range(49_998)) + "结尾"
    await create_post(user, category_id, bodyHtml=body)

    assert await list_post_titles(user, search="结尾") == ["Limits"]
