from uuid import uuid4

from deskmate.blocks.service import is_blocked


async def list_blocked_nicknames(account, **parameters):
    page = (await account.client.get("/blocks", params=parameters)).json()
    return [item["user"]["nickname"] for item in page["items"]], page["nextCursor"]


async def test_block_user_lists_only_the_public_summary(user, other_user):
    await user.client.put(f"/blocks/{other_user.id}")

    response = await user.client.get("/blocks")

    assert response.json() == {
        "items": [
            {
                "user": {"id": str(other_user.id), "nickname": "Jun"},
                "createdAt": "2027-01-13T04:00:00Z",
            }
        ],
        "nextCursor": None,
    }


async def test_block_user_twice_keeps_one_block(user, other_user):
    await user.client.put(f"/blocks/{other_user.id}")

    response = await user.client.put(f"/blocks/{other_user.id}")

    assert response.status_code == 204
    assert await list_blocked_nicknames(user) == (["Jun"], None)


async def test_block_applies_in_both_directions(user, other_user, open_context):
    await user.client.put(f"/blocks/{other_user.id}")

    async with open_context() as context:
        assert await is_blocked(context, user_id=user.id, other_id=other_user.id)
        assert await is_blocked(context, user_id=other_user.id, other_id=user.id)


async def test_blocked_user_cannot_remove_the_block(user, other_user):
    await user.client.put(f"/blocks/{other_user.id}")

    await other_user.client.delete(f"/blocks/{user.id}")

    assert await list_blocked_nicknames(user) == (["Jun"], None)


async def test_unblock_user_removes_the_block(user, other_user, open_context):
    await user.client.put(f"/blocks/{other_user.id}")

    await user.client.delete(f"/blocks/{other_user.id}")

    async with open_context() as context:
        assert not await is_blocked(context, user_id=user.id, other_id=other_user.id)


async def test_block_user_rejects_own_id(user):
    response = await user.client.put(f"/blocks/{user.id}")

    assert (response.status_code, response.json()["code"]) == (422, "cannot_block_self")


async def test_block_user_rejects_unknown_id(user):
    response = await user.client.put(f"/blocks/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "user_not_found")


async def test_list_blocked_users_pages_newest_first(user, create_user, clock):
    for nickname in ["Ann", "Bob", "Cai"]:
        clock.advance(seconds=1)
        await user.client.put(f"/blocks/{(await create_user(nickname=nickname)).id}")

    first_page, cursor = await list_blocked_nicknames(user, limit=2)
    second_page = await list_blocked_nicknames(user, limit=2, cursor=cursor)

    assert first_page == ["Cai", "Bob"]
    assert second_page == (["Ann"], None)
