import asyncio
from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from tests.support.exams import create_exam

MOCK_EXAM = {"name": "Mock exam", "date": "2027-01-23", "tzOffsetMin": 480}


async def list_exam_names(account):
    return [exam["nameEn"] for exam in (await account.client.get("/exams")).json()["items"]]


async def get_pinned_exam(account):
    return (await account.client.get("/exams/pinned")).json()["exam"]


async def test_list_exams_is_empty_in_a_new_database(user):
    assert await list_exam_names(user) == []


async def test_list_exams_merges_catalogue_and_personal_exams_by_date(user, open_context):
    await create_exam(open_context, "Gaokao", date=date(2027, 6, 7))
    await create_exam(open_context, "SAT", date=date(2027, 1, 20))
    await user.client.post("/exams", json=MOCK_EXAM)

    assert await list_exam_names(user) == ["SAT", "Mock exam", "Gaokao"]


async def test_list_exams_omits_deactivated_exams(user, open_context):
    await create_exam(open_context, is_active=False)

    assert await list_exam_names(user) == []


async def test_create_personal_exam_trims_the_name(user):
    response = await user.client.post("/exams", json={**MOCK_EXAM, "name": " 雅思\u3000"})

    exam = response.json()
    assert (exam["nameEn"], exam["nameZh"], exam["source"]) == ("雅思", "雅思", "personal")


@pytest.mark.parametrize("name", ["  ", "x" * 61])
async def test_create_personal_exam_rejects_name_outside_1_to_60_characters(user, name):
    response = await user.client.post("/exams", json={**MOCK_EXAM, "name": name})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_create_personal_exam_rejects_yesterday_in_the_device_zone(user, clock):
    clock.now = datetime(2027, 1, 23, 16, 0, tzinfo=UTC)

    response = await user.client.post("/exams", json=MOCK_EXAM)

    assert (response.status_code, response.json()["code"]) == (422, "exam_date_in_past")


async def test_create_personal_exam_accepts_today_in_the_device_zone(user, clock):
    clock.now = datetime(2027, 1, 24, 7, 59, tzinfo=UTC)

    response = await user.client.post("/exams", json={**MOCK_EXAM, "tzOffsetMin": -480})

    assert response.status_code == 201


async def test_create_personal_exam_stores_at_most_50(user):
    responses = await asyncio.gather(
        *(user.client.post("/exams", json=MOCK_EXAM) for _ in range(52))
    )

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["too_many_personal_exams"] * 2


async def test_update_personal_exam_rejects_a_new_past_date(user, personal_exam_id):
    response = await user.client.put(
        f"/exams/{personal_exam_id}", json={**MOCK_EXAM, "date": "2027-01-12"}
    )

    assert response.json()["code"] == "exam_date_in_past"


async def test_update_personal_exam_renames_an_exam_that_has_passed(user, open_context):
    exam_id = await create_exam(open_context, owner_id=user.id, date=date(2027, 1, 1))

    await user.client.put(f"/exams/{exam_id}", json={**MOCK_EXAM, "date": "2027-01-01"})

    assert await list_exam_names(user) == ["Mock exam"]


async def test_personal_exam_is_not_listed_for_others(other_user, personal_exam_id):
    assert await list_exam_names(other_user) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_personal_exam_is_not_found_for_others(other_user, personal_exam_id, method):
    response = await other_user.client.request(method, f"/exams/{personal_exam_id}", json=MOCK_EXAM)

    assert (response.status_code, response.json()["code"]) == (404, "exam_not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_learner_cannot_change_a_catalogue_exam(user, exam_id, method):
    response = await user.client.request(method, f"/exams/{exam_id}", json=MOCK_EXAM)

    assert response.status_code == 404


async def test_pin_exam_replaces_the_previous_pin(user, exam_id, personal_exam_id):
    await user.client.patch("/me", json={"pinnedExamId": exam_id})

    await user.client.patch("/me", json={"pinnedExamId": personal_exam_id})

    assert (await get_pinned_exam(user))["id"] == personal_exam_id


async def test_pin_exam_with_null_removes_the_pin(user, exam_id):
    await user.client.patch("/me", json={"pinnedExamId": exam_id})

    await user.client.patch("/me", json={"pinnedExamId": None})

    assert await get_pinned_exam(user) is None


async def test_pin_exam_rejects_the_personal_exam_of_another_user(other_user, personal_exam_id):
    response = await other_user.client.patch("/me", json={"pinnedExamId": personal_exam_id})

    assert response.status_code == 404


async def test_delete_personal_exam_removes_its_pin(user, personal_exam_id):
    await user.client.patch("/me", json={"pinnedExamId": personal_exam_id})

    await user.client.delete(f"/exams/{personal_exam_id}")

    assert (await user.client.get("/me")).json()["pinnedExamId"] is None


async def test_update_profile_accepts_a_catalogue_exam_as_target(user, exam_id):
    response = await user.client.patch("/me", json={"targetExamIds": [exam_id]})

    assert response.json()["targetExamIds"] == [exam_id]


async def test_update_profile_rejects_targets_outside_the_catalogue(user, personal_exam_id):
    for target_id in (personal_exam_id, str(uuid4())):
        response = await user.client.patch("/me", json={"targetExamIds": [target_id]})

        assert response.json()["code"] == "exam_not_found"


async def test_update_profile_keeps_a_deactivated_target(create_user, exam_id, open_context):
    inactive_id = await create_exam(open_context, is_active=False)
    account = await create_user(target_exam_ids=[inactive_id])

    response = await account.client.patch("/me", json={"targetExamIds": [inactive_id, exam_id]})

    assert response.status_code == 200
