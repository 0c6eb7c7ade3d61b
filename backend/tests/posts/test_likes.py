import asyncio

from tests.support.posts import get_post


async def test_liking_twice_counts_once(other_user, post):
    await other_user.client.put(f"/posts/{post['id']}/like")

    response = await other_user.client.put(f"/posts/{post['id']}/like")

    assert response.json() == {"likes": 1, "isLiked": True}


async def test_unliking_twice_subtracts_once(user, other_user, post):
    await user.client.put(f"/posts/{post['id']}/like")
    await other_user.client.put(f"/posts/{post['id']}/like")
    await other_user.client.delete(f"/posts/{post['id']}/like")

    response = await other_user.client.delete(f"/posts/{post['id']}/like")

    assert response.json() == {"likes": 1, "isLiked": False}


async def test_is_liked_belongs_to_the_viewer(user, other_user, post):
    await other_user.client.put(f"/posts/{post['id']}/like")

    assert (await get_post(other_user, post))["isLiked"] is True
    assert (await get_post(user, post))["isLiked"] is False


async def test_concurrent_likes_are_all_counted(user, create_user, post):
    accounts = [await create_user() for _ in range(6)]

    await asyncio.gather(*(account.client.put(f"/posts/{post['id']}/like") for account in accounts))

    assert (await get_post(user, post))["likes"] == 6
