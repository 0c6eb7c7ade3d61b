import pytest

from deskmate.partners.models import Follow
from deskmate.users.models import Identity
from tests.support.exams import create_exam
from tests.support.rooms import create_room


async def list_titles(account, **query):
    response = await account.client.get("/rooms", params=query)
    return [room["title"] for room in response.json()["items"]]


async def find_by_code(account, code):
    return await account.client.post("/rooms/lookup", json={"code": code})


async def test_list_rooms_shows_topic_headcount_and_capacity(guest, visitor):
    [room] = (await visitor.account.client.get("/rooms")).json()["items"]

    assert (room["topic"], room["memberCount"], room["capacity"]) == ("Maths", 2, 4)
    assert [member["nickname"] for member in room["memberPreviews"]] == ["Mei", "Jun"]


@pytest.mark.parametrize("columns", [{"hide_presence": True}, {"identity": Identity.PRIMARY}])
async def test_list_rooms_names_no_member_with_a_restricted_live_status(create_user, user, columns):
    await create_room(await create_user(**columns), isPrivate=False)

    [room] = (await user.client.get("/rooms")).json()["items"]

    assert (room["memberCount"], room["memberPreviews"]) == (1, [])


async def test_private_room_is_listed_for_its_members_only(user, other_user):
    await create_room(user, isPrivate=True)

    assert await list_titles(user) == ["Early birds"]
    assert await list_titles(other_user) == []


async def test_get_room_hides_a_private_room(user, other_user):
    room_id = await create_room(user, isPrivate=True)

    assert (await other_user.client.get(f"/rooms/{room_id}")).status_code == 404


async def test_list_rooms_hides_rooms_of_a_host_who_blocks_the_viewer(user, other_user, room_id):
    await user.client.put(f"/blocks/{other_user.id}")

    assert await list_titles(other_user) == []


async def test_not_full_filter_omits_full_rooms(user, create_user, create_visitor):
    await (await create_visitor(await create_room(user, capacity=2))).call("room:join")
    await create_room(await create_user(), title="Space left")

    assert await list_titles(user, filter="notFull") == ["Space left"]


async def test_exam_filters_list_rooms_with_that_tag(open_context, create_user, room_id):
    exam_id = await create_exam(open_context)
    await create_room(await create_user(), title="Tagged", examId=exam_id)
    viewer = await create_user(target_exam_ids=[exam_id])

    assert await list_titles(viewer, filter="myExams") == ["Tagged"]
    assert await list_titles(viewer, examId=exam_id) == ["Tagged"]


async def test_partners_filter_lists_rooms_with_a_followee(
    user, other_user, room_id, create_user, open_context
):
    await create_room(await create_user(), title="Strangers")
    async with open_context() as context:
        context.session.add(
            Follow(follower_id=other_user.id, followee_id=user.id, created_at=context.now)
        )

    assert await list_titles(other_user, filter="partners") == ["Early birds"]


@pytest.mark.parametrize(
    ("identity", "is_private"),
    [(Identity.PRIMARY, True), (Identity.MIDDLE, True), (Identity.HIGH, False)],
)
async def test_room_privacy_defaults_by_identity(create_user, identity, is_private):
    account = await create_user(identity=identity)

    room_id = await create_room(account)

    assert (await account.client.get(f"/rooms/{room_id}")).json()["isPrivate"] is is_private


@pytest.mark.parametrize(
    "fields", [{"capacity": 1}, {"capacity": 17}, {"title": "  "}, {"topic": "x" * 31}]
)
async def test_create_room_refuses_invalid_fields(user, fields):
    body = {"title": "Early birds", "topic": "Maths", "capacity": 4} | fields

    assert (await user.client.post("/rooms", json=body)).status_code == 422


async def test_create_room_refuses_a_personal_exam(user, open_context):
    exam_id = await create_exam(open_context, owner_id=user.id)
    body = {"title": "Early birds", "topic": "Maths", "capacity": 4, "examId": exam_id}

    assert (await user.client.post("/rooms", json=body)).json()["code"] == "exam_not_found"


async def test_create_room_retries_a_code_that_is_taken(user, other_user, monkeypatch):
    numbers = iter([7, 7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    await create_room(user)

    room_id = await create_room(other_user)

    assert (await find_by_code(user, "000008")).json()["id"] == room_id


async def test_lookup_accepts_full_width_digits_and_spaces(host, other_user):
    code = (await host.get_state())["code"]
    typed_code = " ".join(chr(ord(digit) + 0xFEE0) for digit in code)

    assert (await find_by_code(other_user, typed_code)).json()["id"] == host.room_id


async def test_lookup_is_refused_after_10_wrong_codes(user):
    statuses = [(await find_by_code(user, "000000")).status_code for _ in range(11)]

    assert statuses == [404] * 10 + [429]
