from uuid import uuid4

from deskmate.partners import follows
from tests.support.partners import block, follow, list_nicknames


async def test_following_twice_lists_the_followee_once(user, other_user):
    await follow(user, other_user)
    await follow(user, other_user)

    assert await list_nicknames(user, "/partners") == ["Jun"]


async def test_unfollow_removes_the_followee(user, other_user):
    await follow(user, other_user)

    await user.client.delete(f"/partners/follows/{other_user.id}")

    assert await list_nicknames(user, "/partners") == []


async def test_following_oneself_is_refused(user):
    response = await user.client.put(f"/partners/follows/{user.id}")

    assert response.json()["code"] == "cannot_follow_self"


async def test_following_an_unknown_user_is_refused(user):
    response = await user.client.put(f"/partners/follows/{uuid4()}")

    assert response.json()["code"] == "user_not_found"


async def test_follow_beyond_the_limit_is_refused(user, other_user, admin, monkeypatch):
    monkeypatch.setattr(follows, "MAX_FOLLOWEE_COUNT", 1)
    await follow(user, other_user)

    response = await user.client.put(f"/partners/follows/{admin.id}")

    assert response.json()["code"] == "follow_limit"


async def test_block_deletes_the_follows_in_both_directions(user, other_user):
    await follow(user, other_user)
    await follow(other_user, user)

    await block(user, other_user)
    await user.client.delete(f"/blocks/{other_user.id}")

    assert await list_nicknames(user, "/partners") == []
    assert await list_nicknames(other_user, "/partners") == []


async def test_blocked_user_cannot_follow_the_blocker(user, other_user):
    await block(user, other_user)

    response = await other_user.client.put(f"/partners/follows/{user.id}")

    assert response.json()["code"] == "user_not_found"
