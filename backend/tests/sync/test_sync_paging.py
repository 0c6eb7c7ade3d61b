import asyncio
from random import Random

import pytest

from tests.support.rows import build_session, build_todo, sync_rows


async def download_pages(user, cursor=0):
    responses = []
    while not responses or responses[-1].json()["hasMore"]:
        responses.append(await user.client.post("/sync", json={"cursor": cursor}))
        cursor = responses[-1].json()["cursor"]
    return responses


def count_rows(reply):
    return len(reply["todos"]) + len(reply["sessions"])


@pytest.mark.parametrize(("session_count", "expected_sizes"), [(400, [1000]), (401, [1000, 1])])
async def test_page_holds_at_most_1000_rows(user, session_count, expected_sizes):
    await sync_rows(user, todos=[build_todo() for _ in range(600)])
    await sync_rows(user, sessions=[build_session() for _ in range(session_count)])

    responses = await download_pages(user)

    assert [count_rows(response.json()) for response in responses] == expected_sizes


async def test_page_holds_at_most_1_megabyte(user):
    for _ in range(2):
        await sync_rows(user, todos=[build_todo(notes="习" * 2000) for _ in range(100)])

    responses = await download_pages(user)

    assert max(len(response.content) for response in responses) <= 1024 * 1024
    assert [count_rows(response.json()) for response in responses] == [166, 34]


async def test_full_upload_defers_the_download_without_skipping_it(user):
    earlier_todo = build_todo()
    await sync_rows(user, todos=[earlier_todo])

    reply = await sync_rows(user, todos=[build_todo() for _ in range(1000)])

    assert (count_rows(reply), reply["hasMore"]) == (1000, True)
    assert earlier_todo in (await sync_rows(user, reply["cursor"]))["todos"]


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_devices_converge_on_the_newest_versions(user, seed, monkeypatch):
    monkeypatch.setattr("deskmate.sync.reply.MAX_SYNC_ROWS", 3)
    random = Random(seed)
    todos = [build_todo() for _ in range(8)]
    edits = [
        random.choice(todos) | {"order": second, "updatedAt": f"2027-01-13T05:00:{second:02}.000Z"}
        for second in range(45)
    ]
    expected_todos = {edit["id"]: edit for edit in edits}
    random.shuffle(edits)

    async def upload_edits(device_edits):
        local_todos, cursor = {}, 0
        for edit in device_edits:
            reply = await sync_rows(user, cursor, todos=[edit])
            local_todos |= {todo["id"]: todo for todo in reply["todos"]}
            cursor = reply["cursor"]
        return local_todos, cursor

    devices = await asyncio.gather(*(upload_edits(edits[index::3]) for index in range(3)))

    for local_todos, cursor in devices:
        for response in await download_pages(user, cursor):
            local_todos |= {todo["id"]: todo for todo in response.json()["todos"]}
        assert local_todos == expected_todos
