import csv
import io
from datetime import UTC, datetime

import pytest

from tests.support.rows import build_session, build_todo

STARTED_AT = datetime(2027, 1, 10, 23, 0, tzinfo=UTC)


async def export_records(account, *, todos=(), sessions=(), time_zone="Asia/Shanghai"):
    await account.client.post("/sync", json={"cursor": 0, "todos": todos, "sessions": sessions})
    response = await account.client.get("/me/export/sessions", params={"timeZone": time_zone})
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


async def test_csv_starts_with_a_byte_order_mark(user):
    response = await user.client.get("/me/export/sessions")

    assert response.content.startswith(b"\xef\xbb\xbfDate,To-do,")


async def test_note_with_a_comma_quotes_and_a_line_break_is_one_identical_record(user):
    note = '第3章, "复习"\n下一行'

    records = await export_records(user, sessions=[build_session(note=note)])

    assert [record["Note"] for record in records] == [note]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1\n=2", "@SUM(A1)", "\uff1d1+1"])
async def test_cell_that_starts_like_a_formula_stays_text(user, text):
    [record] = await export_records(user, sessions=[build_session(note=text, todoTitle=text)])

    assert (record["Note"], record["To-do"]) == (f"'{text}", f"'{text}")


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [
        ("Asia/Shanghai", ("2027-01-11 07:00:00", "Asia/Shanghai")),
        ("GMT+08:00", ("2027-01-10 23:00:00", "UTC")),
    ],
)
async def test_times_are_in_the_named_time_zone(user, time_zone, expected):
    session = build_session(started_at=STARTED_AT)

    [record] = await export_records(user, sessions=[session], time_zone=time_zone)

    assert (record["Start"], record["Time zone"]) == expected


async def test_abandoned_session_credits_whole_pomodoros(user):
    session = build_session(seconds=2400, state="abandoned", pomodorosCompleted=1)

    [record] = await export_records(user, sessions=[session])

    assert (record["Focus seconds"], record["Credited seconds"]) == ("2400", "1500")


async def test_session_has_the_current_title_of_its_todo(user):
    todo = build_todo(title="Renamed")
    session = build_session(todoId=todo["id"], todoTitle="Original")

    [record] = await export_records(user, todos=[todo], sessions=[session])

    assert record["To-do"] == "Renamed"


async def test_deleted_sessions_and_other_users_sessions_are_left_out(user, other_user):
    await export_records(other_user, sessions=[build_session()])

    records = await export_records(user, sessions=[build_session(deletedAt="2027-01-13T00:00:00Z")])

    assert records == []
