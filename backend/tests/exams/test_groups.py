import asyncio

from deskmate.users.signals import UserDeleting


async def join_group(account, exam_id):
    return await account.client.put(f"/exams/{exam_id}/membership")


async def get_membership(account, exam_id):
    exam = (await account.client.get(f"/exams/{exam_id}")).json()
    return exam["isJoined"], exam["memberCount"]


async def list_member_nicknames(account, exam_id):
    page = (await account.client.get(f"/exams/{exam_id}/members")).json()
    return [member["user"]["nickname"] for member in page["items"]]


async def test_simultaneous_joins_count_one_member(user, exam_id):
    await asyncio.gather(*(join_group(user, exam_id) for _ in range(5)))

    assert await get_membership(user, exam_id) == (True, 1)


async def test_leaving_twice_removes_one_member(user, other_user, exam_id):
    await join_group(user, exam_id)
    await join_group(other_user, exam_id)

    await user.client.delete(f"/exams/{exam_id}/membership")
    await user.client.delete(f"/exams/{exam_id}/membership")

    assert await get_membership(user, exam_id) == (False, 1)


async def test_personal_exam_has_no_group(user, personal_exam_id):
    response = await join_group(user, personal_exam_id)

    assert response.status_code == 404


async def test_list_members_puts_the_newest_first(user, other_user, exam_id, clock):
    await join_group(user, exam_id)
    clock.advance(minutes=1)
    await join_group(other_user, exam_id)

    assert await list_member_nicknames(user, exam_id) == ["Jun", "Mei"]


async def test_list_members_omits_a_user_who_blocks_the_viewer(user, other_user, exam_id):
    await join_group(other_user, exam_id)

    await other_user.client.put(f"/blocks/{user.id}")

    assert await list_member_nicknames(user, exam_id) == []


async def test_account_deletion_corrects_the_member_count(user, other_user, exam_id, open_context):
    await join_group(other_user, exam_id)

    async with open_context() as context:
        await context.publish(UserDeleting(user_id=other_user.id))

    assert await get_membership(user, exam_id) == (False, 0)
