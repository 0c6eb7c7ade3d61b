"""Valid rows for `POST /sync`."""

from datetime import timedelta
from uuid import uuid4

from tests.support.fakes import START_TIME


def format_timestamp(time):
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_todo(**fields):
    return {
        "id": str(uuid4()),
        "title": "Chapter 3",
        "notes": None,
        "dueDate": None,
        "timingMode": "pomodoro",
        "targetMinutes": None,
        "pomodoroTarget": 2,
        "studyMode": "light",
        "order": 1024,
        "status": "open",
        "color": "indigo",
        "repeat": None,
        "completedDate": None,
        "updatedAt": format_timestamp(START_TIME),
        "deletedAt": None,
    } | fields


def build_session(*, started_at=START_TIME - timedelta(hours=2), seconds=1500, **fields):
    ended_at = started_at + timedelta(seconds=seconds)
    return {
        "id": str(uuid4()),
        "todoId": None,
        "todoTitle": None,
        "timingMode": "countup",
        "studyMode": "light",
        "noise": "none",
        "startedAt": format_timestamp(started_at),
        "endedAt": format_timestamp(ended_at),
        "focusSeconds": seconds,
        "pomodorosCompleted": 0,
        "pomodorosVoid": 0,
        "state": "completed",
        "coStudyId": None,
        "localDate": started_at.date().isoformat(),
        "note": None,
        "updatedAt": format_timestamp(ended_at),
        "deletedAt": None,
    } | fields


async def sync_rows(account, cursor=0, **rows):
    response = await account.client.post("/sync", json={"cursor": cursor, **rows})
    assert response.status_code == 200, response.text
    return response.json()
