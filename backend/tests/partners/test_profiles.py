from tests.support.partners import block
from tests.support.rows import build_session


async def test_profile_holds_only_public_fields(user, create_user):
    jun = await create_user(nickname="Jun", grade="year2", interests=["law"], school="Riverside")
    await jun.client.post("/sync", json={"cursor": 0, "sessions": [build_session(seconds=1500)]})

    response = await user.client.get(f"/partners/profiles/{jun.id}")

    assert response.json() == {
        "user": {"id": str(jun.id), "nickname": "Jun"},
        "identity": "college",
        "grade": "year2",
        "interests": ["law"],
        "targetExamIds": [],
        "isSameSchool": False,
        "isFollowing": False,
        "weekMinutes": 25,
    }


async def test_profile_omits_the_minutes_of_a_user_who_hides_from_rankings(user, create_user):
    jun = await create_user(hide_from_rankings=True)

    response = await user.client.get(f"/partners/profiles/{jun.id}")

    assert response.json()["weekMinutes"] is None


async def test_profile_of_a_blocker_is_not_found(user, other_user):
    await block(other_user, user)

    response = await user.client.get(f"/partners/profiles/{other_user.id}")

    assert response.json()["code"] == "user_not_found"
