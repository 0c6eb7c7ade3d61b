from uuid import UUID

import pytest

from deskmate.auth.service import set_suspension
from deskmate.rooms.messages import remove_message
from tests.support.rooms import create_room, join_room


async def post(member, text, kind="chat", **fields):
    return (await member.call("room:message", kind=kind, text=text, **fields))["data"]


async def get_history(member):
    return await member.account.client.get(f"/rooms/{member.room_id}/messages")


async def list_texts(member):
    return [message["text"] for message in (await get_history(member)).json()["items"]]


@pytest.fixture
async def answer(host, guest):
    question = await post(host, "Why?", "question")
    return await post(guest, "Because.", "answer", parentId=question["id"])


async def test_members_receive_a_message_as_unaltered_text(host, guest):
    await post(host, " <b>x < 1</b> ")

    message = await guest.socket.receive("room:message")

    assert (message["author"]["nickname"], message["text"]) == ("Mei", "<b>x < 1</b>")


async def test_late_joiner_gets_the_history_newest_first(answer, visitor):
    await visitor.call("room:join")

    assert await list_texts(visitor) == ["Because.", "Why?"]


async def test_non_member_receives_no_message(host, visitor):
    await post(host, "Hello")

    assert await visitor.socket.drain("room:message") == []


async def test_removed_member_receives_no_message(host, guest):
    await host.call("room:remove", userId=guest.id)

    await post(host, "Hello")

    assert await guest.socket.drain("room:message") == []


async def test_non_member_cannot_post(visitor):
    assert await visitor.get_error_code("room:message", kind="chat", text="Hi") == "not_room_member"


async def test_non_member_cannot_read_the_history(visitor):
    assert (await get_history(visitor)).status_code == 403


@pytest.mark.parametrize(
    ("text", "error_code"),
    [("😀" * 500, None), ("x" * 501, "invalid_input"), (" ", "invalid_input")],
    ids=["500 code points", "501 code points", "blank"],
)
async def test_message_holds_1_to_500_characters(host, text, error_code):
    assert await host.get_error_code("room:message", kind="chat", text=text) == error_code


async def test_31st_message_in_a_minute_is_refused(host):
    for _ in range(30):
        await post(host, "Hi")

    error_code = await host.get_error_code("room:message", kind="chat", text="Hi")

    assert error_code == "too_many_room_messages"


async def test_answer_needs_a_parent(host):
    assert await host.get_error_code("room:message", kind="answer", text="A") == "invalid_input"


async def test_answer_cannot_belong_to_another_rooms_question(host, visitor):
    question = await post(host, "Why?", "question")
    outsider = await join_room(visitor.account, visitor.socket, await create_room(visitor.account))

    error_code = await outsider.get_error_code(
        "room:message", kind="answer", text="A", parentId=question["id"]
    )

    assert error_code == "room_message_not_found"


async def test_marking_an_answer_helpful_is_announced_and_stored(host, guest, answer):
    await host.call("room:helpful", messageId=answer["id"])

    assert (await guest.socket.receive("room:helpful"))["messageId"] == answer["id"]
    assert (await get_history(guest)).json()["items"][0]["helpful"] is True


async def test_author_cannot_mark_their_own_answer_helpful(guest, answer):
    assert await guest.get_error_code("room:helpful", messageId=answer["id"]) == "own_answer"


async def test_block_hides_messages_between_two_guests(guest, second_guest):
    await guest.account.client.put(f"/blocks/{second_guest.id}")

    await post(guest, "Hello")

    assert await second_guest.socket.drain("room:message") == []
    assert await list_texts(second_guest) == []


async def test_removing_a_question_removes_its_answers(guest, answer, open_context):
    async with open_context() as context:
        await remove_message(context, message_id=UUID(answer["parentId"]))

    assert (await guest.socket.receive("room:messageRemoved"))["messageId"] == answer["parentId"]
    assert await list_texts(guest) == []


async def test_suspension_hides_the_users_messages(host, guest, open_context):
    await post(guest, "Hello")

    async with open_context() as context:
        await set_suspension(context, user_id=guest.account.id, is_suspended=True)

    assert await list_texts(host) == []
