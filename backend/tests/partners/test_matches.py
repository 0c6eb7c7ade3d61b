import asyncio
from random import Random
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import delete

from deskmate.auth.service import set_suspension
from deskmate.users.models import Grade, Interest, User
from tests.support.partners import block, follow, list_nicknames

MATCHES = "/partners/matches"
EXAM_IDS = [UUID(int=number) for number in range(1, 13)]
GAOKAO, CET_6 = EXAM_IDS[:2]


async def get_scores(account, **parameters):
    response = await account.client.get(MATCHES, params=parameters)
    return {item["user"]["nickname"]: item["score"] for item in response.json()["items"]}


async def test_shared_exam_and_grade_score_5_for_both_users(create_user):
    mei = await create_user(nickname="Mei", grade="grade12", target_exam_ids=[GAOKAO])
    jun = await create_user(nickname="Jun", grade="grade12", target_exam_ids=[GAOKAO, CET_6])

    assert await get_scores(mei) == {"Jun": 5}
    assert await get_scores(jun) == {"Mei": 5}


async def test_empty_grades_and_schools_never_match(user, other_user):
    assert await get_scores(user) == {}


async def test_school_names_match_ignoring_case_width_and_spaces(user, other_user):
    await user.client.patch("/me", json={"school": "No. 1 High School"})
    await other_user.client.patch("/me", json={"school": " ＮＯ. １ high school "})

    assert await get_scores(user) == {"Jun": 2}


async def test_match_holds_no_email_address_or_school_name(create_user):
    mei = await create_user(school="Riverside")
    await create_user(school="Riverside", email="jun@example.com")

    response = await mei.client.get(MATCHES)

    assert response.json()["items"][0]["isSameSchool"] is True
    assert "riverside" not in response.text.lower()
    assert "example.com" not in response.text


async def test_pages_list_each_match_once_by_descending_score(create_user):
    tags = ["math", "law", "art"]
    viewer = await create_user(interests=tags)
    for index in range(6):
        await create_user(interests=tags[: index % 3 + 1])

    first_page = (await viewer.client.get(MATCHES, params={"limit": 3})).json()
    parameters = {"limit": 3, "cursor": first_page["nextCursor"]}
    last_page = (await viewer.client.get(MATCHES, params=parameters)).json()

    items = first_page["items"] + last_page["items"]
    assert [item["score"] for item in items] == [3, 3, 2, 2, 1, 1]
    assert len({item["user"]["id"] for item in items}) == 6


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"grade": "year2"}, ["Jun"]),
        ({"interest": "law"}, ["Kai"]),
        ({"examId": str(CET_6)}, ["Noor"]),
        ({"sameSchool": True}, ["Yu"]),
        ({"grade": "year2", "interest": "law"}, []),
    ],
)
async def test_filters_narrow_the_matches(create_user, filters, expected):
    viewer = await create_user(interests=["math"], school="Riverside")
    await create_user(nickname="Jun", interests=["math"], grade="year2")
    await create_user(nickname="Kai", interests=["math", "law"])
    await create_user(nickname="Noor", interests=["math"], target_exam_ids=[CET_6])
    await create_user(nickname="Yu", school="Riverside")

    assert await list_nicknames(viewer, MATCHES, **filters) == expected


async def test_block_hides_both_users_from_each_other(create_user):
    mei, jun = await create_user(grade="year1"), await create_user(grade="year1")

    await block(mei, jun)

    assert (await get_scores(mei), await get_scores(jun)) == ({}, {})


async def test_suspended_user_is_not_matched(create_user, open_context):
    mei, jun = await create_user(grade="year1"), await create_user(grade="year1")

    async with open_context() as context:
        await set_suspension(context, user_id=jun.id, is_suspended=True)

    assert await get_scores(mei) == {}


async def test_match_tells_whether_the_viewer_follows_it(create_user):
    mei, jun = await create_user(grade="year1"), await create_user(grade="year1")

    await follow(mei, jun)

    assert (await mei.client.get(MATCHES)).json()["items"][0]["isFollowing"] is True
    assert (await jun.client.get(MATCHES)).json()["items"][0]["isFollowing"] is False


profiles = st.fixed_dictionaries(
    {
        "grade": st.sampled_from([None, Grade.GRADE_12, Grade.YEAR_1]),
        "school": st.sampled_from([None, "Riverside", "Northgate"]),
        "target_exam_ids": st.lists(st.sampled_from(EXAM_IDS), max_size=10, unique=True),
        "interests": st.lists(st.sampled_from(list(Interest)[:8]), max_size=5, unique=True),
    }
)


def calculate_score(first, second):
    return (
        3 * len(set(first["target_exam_ids"]) & set(second["target_exam_ids"]))
        + 2 * (first["grade"] is not None and first["grade"] == second["grade"])
        + 2 * (first["school"] is not None and first["school"] == second["school"])
        + 1 * len(set(first["interests"]) & set(second["interests"]))
    )


async def test_sql_score_equals_the_formula(create_user, open_context):
    async def check_scores(viewer_profile, other_profiles):
        async with open_context() as context:
            await context.execute(delete(User))
        viewer = await create_user(**viewer_profile)
        expected = {}
        for index, profile in enumerate(other_profiles):
            await create_user(nickname=f"User {index}", **profile)
            if score := calculate_score(viewer_profile, profile):
                expected[f"User {index}"] = score

        assert await get_scores(viewer) == expected

    loop = asyncio.get_running_loop()

    # Hypothesis is synchronous, so it runs in a thread and hands each example to the event loop.
    @hypothesis_settings(max_examples=40)
    @given(profiles, st.lists(profiles, min_size=4, max_size=4))
    def check_example(viewer_profile, other_profiles):
        check = check_scores(viewer_profile, other_profiles)
        asyncio.run_coroutine_threadsafe(check, loop).result()

    await asyncio.to_thread(check_example)


async def list_all_matches(account, *, limit):
    matches, parameters = [], {"limit": limit}
    while True:
        page = (await account.client.get(MATCHES, params=parameters)).json()
        matches += [(item["score"], UUID(item["user"]["id"])) for item in page["items"]]
        if page["nextCursor"] is None:
            return matches
        parameters["cursor"] = page["nextCursor"]


def generate_profile(generator):
    return {
        "grade": generator.choice([None, Grade.GRADE_12, Grade.YEAR_1]),
        "school": generator.choice([None, "Riverside", "Northgate"]),
        "target_exam_ids": generator.sample(EXAM_IDS[:4], generator.randint(0, 2)),
        "interests": generator.sample(list(Interest)[:6], generator.randint(0, 5)),
    }


@pytest.mark.parametrize(
    "viewer_profile",
    [
        {"target_exam_ids": [GAOKAO, CET_6], "grade": Grade.YEAR_1, "school": "Riverside"},
        {"target_exam_ids": [GAOKAO], "grade": Grade.YEAR_1, "school": None},
        {"target_exam_ids": [], "grade": Grade.YEAR_1, "school": None},
        {"target_exam_ids": [], "grade": None, "school": None},
    ],
)
async def test_small_pages_follow_the_order_of_the_formula(create_user, viewer_profile):
    viewer_profile = {**viewer_profile, "interests": list(Interest)[:4]}
    viewer = await create_user(**viewer_profile)
    generator = Random(1)
    expected = []
    for profile in (generate_profile(generator) for _ in range(30)):
        other = await create_user(**profile)
        if score := calculate_score(viewer_profile, profile):
            expected.append((score, other.id))

    assert await list_all_matches(viewer, limit=2) == sorted(expected, reverse=True)
