import json

import pytest

from tests.support.rows import build_session, build_todo, sync_rows


async def test_invalid_row_does_not_stop_the_others(user):
    valid_todo, invalid_todo = build_todo(), build_todo(title="x" * 61)

    reply = await sync_rows(user, todos=[invalid_todo, valid_todo])

    assert reply["todos"] == [valid_todo]
    assert reply["rejected"] == [
        {
            "id": invalid_todo["id"],
            "code": "invalid_row",
            "message": "title: String should have at most 60 characters",
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "   "}, "title"),
        ({"title": "a\0b"}, "title"),
        ({"notes": "x" * 2001}, "notes"),
        ({"targetMinutes": 241}, "targetMinutes"),
        ({"pomodoroTarget": 13}, "pomodoroTarget"),
        ({"pomodoroTarget": None}, "pomodoroTarget"),
        ({"timingMode": "countdown"}, "targetMinutes"),
        ({"order": 2**53}, "order"),
        ({"dueDate": "2027-02-30"}, "dueDate"),
        ({"updatedAt": "2027-01-13T04:00:00"}, "updatedAt"),
        ({"updatedAt": "9999-12-31T23:59:59-12:00"}, "updatedAt"),
    ],
)
async def test_invalid_todo_is_rejected_by_field(user, fields, expected_field):
    reply = await sync_rows(user, todos=[build_todo(**fields)])

    assert reply["rejected"][0]["message"].startswith(expected_field)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"seconds": -1, "focusSeconds": 0}, "endedAt"),
        ({"seconds": 1500, "focusSeconds": 1502}, "focusSeconds"),
        ({"seconds": 43_201}, "focusSeconds"),
        ({"seconds": 2999, "pomodorosCompleted": 2}, "pomodorosCompleted"),
        ({"pomodorosVoid": -1}, "pomodorosVoid"),
        ({"localDate": "2027-01-15"}, "localDate"),
        ({"state": "running"}, "state"),
        ({"note": "x" * 2001}, "note"),
    ],
)
async def test_impossible_session_is_rejected_by_field(user, fields, expected_field):
    reply = await sync_rows(user, sessions=[build_session(**fields)])

    assert reply["rejected"][0]["message"].startswith(expected_field)


@pytest.mark.parametrize("upload", [None, 7, "text", [], {"id": 7}])
async def test_upload_that_is_not_a_row_is_rejected_without_an_id(user, upload):
    reply = await sync_rows(user, todos=[upload])

    assert [rejection["id"] for rejection in reply["rejected"]] == [None]


async def test_row_with_half_an_emoji_is_rejected_alone(user):
    body = json.dumps({"cursor": 0, "todos": [build_todo(title="a\ud83c"), build_todo()]})

    response = await user.client.post(
        "/sync", content=body, headers={"Content-Type": "application/json"}
    )

    assert (len(response.json()["todos"]), len(response.json()["rejected"])) == (1, 1)


async def test_request_with_1001_rows_is_refused(user):
    rows = {"todos": [build_todo()] * 500, "sessions": [build_session()] * 501}

    response = await user.client.post("/sync", json={"cursor": 0, **rows})

    assert response.status_code == 422
    assert response.json()["message"] == "todos and sessions should hold at most 1000 rows in all"
