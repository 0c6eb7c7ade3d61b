from datetime import date

import pytest

from deskmate.auth.service import set_suspension
from deskmate.leaderboards.totals import replace_totals
from deskmate.partners.models import Follow
from deskmate.users.models import User
from tests.support.partners import block, follow, list_nicknames
from tests.support.rows import build_session

LEADERBOARD = "/leaderboards/focus"


@pytest.fixture
def create_ranked_user(create_user):
    async def create(nickname, minutes):
        account = await create_user(nickname=nickname)
        session = build_session(seconds=minutes * 60)
        await account.client.post("/sync", json={"cursor": 0, "sessions": [session]})
        return account

    return create


async def test_equal_minutes_share_a_rank(create_ranked_user):
    for minutes in (10, 30, 40, 30):
        viewer = await create_ranked_user("Learner", minutes)

    items = (await viewer.client.get(LEADERBOARD)).json()["items"]

    assert [(item["rank"], item["value"]) for item in items] == [(1, 40), (2, 30), (2, 30), (4, 10)]


@pytest.fixture
async def higher_users(user, open_context):
    """105 followees of `user`, each with more minutes than she has."""
    await user.client.post("/sync", json={"cursor": 0, "sessions": [build_session(seconds=300)]})
    async with open_context() as context:
        users = [User(email=f"{index}@example.com", created_at=context.now) for index in range(105)]
        context.session.add_all(users)
        await context.session.flush()
        for other in users:
            await replace_totals(context, user_id=other.id, minutes_by_week={date(2027, 1, 11): 60})
            context.session.add(
                Follow(follower_id=user.id, followee_id=other.id, created_at=context.now)
            )
    return users


@pytest.mark.parametrize("scope", ["partners", "everyone"])
async def test_own_rank_is_reported_below_the_top_100(user, higher_users, scope):
    leaderboard = (await user.client.get(LEADERBOARD, params={"scope": scope})).json()

    assert len(leaderboard["items"]) == 100
    assert leaderboard["ownEntry"]["rank"] == 106


async def test_own_rank_does_not_count_a_blocked_user(user, higher_users):
    await block(user, higher_users[0])

    assert (await user.client.get(LEADERBOARD)).json()["ownEntry"]["rank"] == 105


async def test_partners_scope_holds_the_viewer_and_followees(create_ranked_user):
    mei, jun = await create_ranked_user("Mei", 10), await create_ranked_user("Jun", 20)
    follower = await create_ranked_user("Kai", 30)
    await follow(mei, jun)
    await follow(follower, mei)

    assert await list_nicknames(mei, LEADERBOARD, scope="partners") == ["Jun", "Mei"]


@pytest.mark.parametrize("scope", ["partners", "everyone"])
async def test_hidden_user_is_in_no_ranking(user, create_ranked_user, scope):
    jun = await create_ranked_user("Jun", 20)
    await follow(user, jun)

    await jun.client.patch("/me", json={"hideFromRankings": True})

    assert await list_nicknames(user, LEADERBOARD, scope=scope) == []


async def test_user_who_stops_hiding_keeps_the_minutes_synced_meanwhile(create_user):
    jun = await create_user(hide_from_rankings=True)
    await jun.client.post("/sync", json={"cursor": 0, "sessions": [build_session()]})
    assert await list_nicknames(jun, LEADERBOARD) == []

    await jun.client.patch("/me", json={"hideFromRankings": False})

    assert (await jun.client.get(LEADERBOARD)).json()["ownEntry"]["value"] == 25


async def test_block_hides_both_users_from_each_other(create_ranked_user):
    mei, jun = await create_ranked_user("Mei", 10), await create_ranked_user("Jun", 20)

    await block(mei, jun)

    assert await list_nicknames(mei, LEADERBOARD) == ["Mei"]
    assert await list_nicknames(jun, LEADERBOARD) == ["Jun"]


async def test_user_is_unranked_only_while_suspended(user, create_ranked_user, open_context):
    jun = await create_ranked_user("Jun", 20)
    rankings = []

    for is_suspended in (True, False):
        async with open_context() as context:
            await set_suspension(context, user_id=jun.id, is_suspended=is_suspended)
        rankings.append(await list_nicknames(user, LEADERBOARD))

    assert rankings == [[], ["Jun"]]


async def test_reply_tells_when_the_week_resets(user):
    response = await user.client.get(LEADERBOARD)

    assert response.json()["resetsAt"] == "2027-01-18T00:00:00+08:00"
