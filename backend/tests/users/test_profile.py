import pytest
from sqlalchemy import select

from deskmate.users.models import User
from deskmate.users.service import UserNotFoundError, grant_admin_role


async def update_profile(user, **changes):
    return await user.client.patch("/me", json=changes)


async def test_get_profile_returns_the_account_without_internal_columns(user):
    assert (await user.client.get("/me")).json() == {
        "id": str(user.id),
        "email": user.email,
        "role": "learner",
        "createdAt": "2027-01-13T04:00:00Z",
        "hasPassword": True,
        "isProfileComplete": True,
        "nickname": "Mei",
        "identity": "college",
        "grade": None,
        "school": None,
        "interests": [],
        "targetExamIds": [],
        "pinnedExamId": None,
        "dailyGoalMinutes": 120,
        "hideFromRankings": False,
        "hidePresence": False,
    }


async def test_update_changes_only_the_given_fields(user):
    profile = (await user.client.get("/me")).json()
    changes = {"grade": "year2", "interests": ["math", "art"], "hidePresence": True}

    await update_profile(user, **changes)

    assert (await user.client.get("/me")).json() == profile | changes


async def test_empty_update_returns_the_profile(user):
    assert (await update_profile(user)).json() == (await user.client.get("/me")).json()


async def test_nickname_and_identity_complete_the_profile(create_user):
    user = await create_user(nickname="", identity=None)

    response = await update_profile(user, nickname="Mei", identity="high")

    assert response.json()["isProfileComplete"] is True


async def test_nickname_is_trimmed_and_counted_in_code_points(user):
    response = await update_profile(user, nickname="\u3000" + "🌱" * 20 + " ")

    assert response.json()["nickname"] == "🌱" * 20


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"nickname": " M "}, "nickname: String should have at least 2 characters"),
        ({"nickname": "M" * 21}, "nickname: String should have at most 20 characters"),
        ({"nickname": "Me\0i"}, "nickname: Text should not contain a NUL character"),
        ({"nickname": None}, "nickname: Input should be a valid string"),
        ({"school": "S" * 81}, "school: String should have at most 80 characters"),
        ({"dailyGoalMinutes": 4}, "dailyGoalMinutes: Input should be greater than or equal to 5"),
        (
            {"interests": ["math", "art", "law", "music", "sports", "history"]},
            "interests: List should have at most 5 items after validation, not 6",
        ),
    ],
)
async def test_invalid_field_is_refused_with_its_limit(user, changes, expected_message):
    response = await update_profile(user, **changes)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_input", "message": expected_message}


async def test_update_cannot_change_role_or_email(user):
    profile = (await update_profile(user, role="admin", email="boss@example.com")).json()

    assert (profile["role"], profile["email"]) == ("learner", user.email)


async def test_repeated_interest_is_stored_once(user):
    response = await update_profile(user, interests=["math", "art", "math"])

    assert response.json()["interests"] == ["math", "art"]


@pytest.mark.parametrize(
    ("school", "expected_key"), [(" Ｎｏ．１  HIGH ", "no.1 high"), ("  ", None), (None, None)]
)
async def test_school_key_ignores_case_width_and_spaces(user, open_context, school, expected_key):
    await update_profile(user, school=school)

    async with open_context() as context:
        assert (await context.execute(select(User.school_key))).scalar_one() == expected_key


async def test_grant_admin_role_promotes_the_account(user, open_context):
    async with open_context() as context:
        await grant_admin_role(context, email=user.email.upper())

    assert (await user.client.get("/me")).json()["role"] == "admin"


async def test_grant_admin_role_rejects_an_unknown_address(open_context):
    with pytest.raises(UserNotFoundError, match=r"nobody@example\.com"):
        async with open_context() as context:
            await grant_admin_role(context, email="nobody@example.com")
