import asyncio
from datetime import timedelta

import pytest

from deskmate.auth.service import set_suspension
from tests.support.fakes import START_TIME
from tests.support.rows import build_session


async def upload_session(account, session):
    response = await account.client.post("/sync", json={"cursor": 0, "sessions": [session]})
    response.raise_for_status()


async def get_own_rank(account):
    return (await account.client.get("/leaderboards/focus")).json()["ownEntry"]["rank"]


@pytest.fixture
async def leader(user, other_user):
    """`other_user`, ranked above `user`."""
    await upload_session(user, build_session(seconds=600))
    await upload_session(other_user, build_session(seconds=1200))
    assert await get_own_rank(user) == 2
    return other_user


async def test_own_rank_does_not_count_a_hidden_user(user, leader):
    await leader.client.patch("/me", json={"hideFromRankings": True})

    assert await get_own_rank(user) == 1


async def test_own_rank_counts_a_user_who_stops_hiding(user, leader):
    await leader.client.patch("/me", json={"hideFromRankings": True})
    await leader.client.patch("/me", json={"hideFromRankings": False})

    assert await get_own_rank(user) == 2


async def test_own_rank_does_not_count_a_suspended_user(user, leader, open_context):
    async with open_context() as context:
        await set_suspension(context, user_id=leader.id, is_suspended=True)

    assert await get_own_rank(user) == 1


async def test_own_rank_does_not_count_a_deleted_user(user, leader):
    await leader.client.delete("/me")

    assert await get_own_rank(user) == 1


async def test_own_rank_counts_a_changed_total_once(user, leader):
    await upload_session(
        leader, build_session(seconds=300, started_at=START_TIME - timedelta(hours=1))
    )

    assert await get_own_rank(user) == 2


async def test_own_rank_counts_every_concurrent_upload(user, create_user):
    await upload_session(user, build_session(seconds=600))
    others = [await create_user() for _ in range(8)]

    await asyncio.gather(*(upload_session(other, build_session(seconds=1200)) for other in others))

    assert await get_own_rank(user) == 9
