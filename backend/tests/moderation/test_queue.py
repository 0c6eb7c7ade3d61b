from sqlalchemy import delete
from sqlmodel import col

from deskmate.users.models import User
from tests.support.posts import (
    create_comment,
    create_post,
    get_post,
    get_refusal,
    hide_post,
    list_post_titles,
    list_queue,
    resolve_reports,
    send_report,
    upload_image,
)


async def test_queue_shows_a_target_once_with_its_reasons(admin, user, create_user, category_id):
    image = await upload_image(user)
    post = await create_post(user, category_id, imageIds=[image["id"]])
    for reason, details in (("cheating", "Sells answers"), ("spam", ""), ("spam", "")):
        await send_report(await create_user(), "post", post["id"], reason=reason, details=details)

    assert await list_queue(admin) == [
        {
            "targetType": "post",
            "targetId": post["id"],
            "author": {"id": str(user.id), "nickname": "Mei"},
            "title": "Limits",
            "text": "Notes",
            "thumbnailUrls": [image["thumbnailUrl"]],
            "isHidden": True,
            "isExistingPost": True,
            "reportCount": 3,
            "reasons": [{"reason": "spam", "count": 2}, {"reason": "cheating", "count": 1}],
            "details": ["Sells answers"],
            "firstReportedAt": "2027-01-13T04:00:00Z",
        }
    ]


async def test_queue_lists_the_longest_waiting_first(admin, user, other_user, post, clock):
    await send_report(user, "user", other_user.id)
    clock.advance(minutes=1)
    await send_report(other_user, "post", post["id"])

    assert [target["title"] for target in await list_queue(admin)] == ["Jun", "Limits"]


async def test_queue_keeps_the_text_of_a_comment_deleted_since(admin, user, other_user, post):
    comment = await create_comment(other_user, post, "Rude")
    await send_report(user, "comment", comment["id"])

    await other_user.client.delete(f"/comments/{comment['id']}")

    assert [target["text"] for target in await list_queue(admin)] == ["Rude"]


async def test_report_outlives_its_reporters_account(admin, other_user, post, open_context):
    await send_report(other_user, "post", post["id"])

    async with open_context() as context:
        await context.execute(delete(User).where(col(User.id) == other_user.id))

    assert len(await list_queue(admin)) == 1


async def test_restore_returns_the_post_and_empties_the_queue(admin, create_user, post):
    await hide_post(create_user, post)

    await resolve_reports(admin, "post", post["id"], "restore")

    assert await list_post_titles(admin) == ["Limits"]
    assert await list_queue(admin) == []


async def test_resolved_reports_do_not_count_again(admin, other_user, create_user, post):
    await hide_post(create_user, post)
    await resolve_reports(admin, "post", post["id"], "restore")

    await send_report(other_user, "post", post["id"])

    assert await list_post_titles(admin) == ["Limits"]


async def test_remove_deletes_the_post(admin, user, other_user, post):
    await send_report(other_user, "post", post["id"])

    await resolve_reports(admin, "post", post["id"], "remove")

    assert await list_post_titles(user, mine=True) == []


async def test_remove_deletes_the_comment_and_corrects_the_count(admin, user, other_user, post):
    comment = await create_comment(other_user, post)
    await send_report(user, "comment", comment["id"])

    await resolve_reports(admin, "comment", comment["id"], "remove")

    assert (await get_post(user, post))["commentCount"] == 0


async def test_remove_resets_a_reported_users_nickname(admin, user, other_user):
    await send_report(other_user, "user", user.id)

    await resolve_reports(admin, "user", user.id, "remove")

    assert (await user.client.get("/me")).json()["nickname"].startswith("Learner ")


async def test_second_decision_on_the_same_reports_is_refused(admin, other_user, post):
    await send_report(other_user, "post", post["id"])
    await resolve_reports(admin, "post", post["id"], "restore")

    response = await resolve_reports(admin, "post", post["id"], "remove")

    assert get_refusal(response) == (404, "no_open_reports")


async def test_suspend_signs_the_author_out(admin, user, other_user, post):
    await send_report(other_user, "post", post["id"])

    await resolve_reports(admin, "post", post["id"], "suspend")

    assert (await user.client.get("/me")).status_code == 401


async def test_suspend_lists_the_author_as_suspended(admin, other_user, post):
    await send_report(other_user, "post", post["id"])

    await resolve_reports(admin, "post", post["id"], "suspend")

    suspensions = (await admin.client.get("/admin/suspensions")).json()["items"]
    assert [suspension["user"]["nickname"] for suspension in suspensions] == ["Mei"]


async def test_other_posts_are_out_of_the_feed_until_the_suspension_is_lifted(
    admin, user, other_user, category_id, post
):
    await create_post(user, category_id, title="Unreported")
    await send_report(other_user, "post", post["id"])
    await resolve_reports(admin, "post", post["id"], "suspend")
    titles_while_suspended = await list_post_titles(other_user)

    await admin.client.delete(f"/admin/suspensions/{user.id}")

    assert titles_while_suspended == []
    assert await list_post_titles(other_user) == ["Unreported"]


async def test_admin_cannot_be_suspended(admin, user):
    await send_report(user, "user", admin.id)

    response = await resolve_reports(admin, "user", admin.id, "suspend")

    assert get_refusal(response) == (403, "cannot_suspend_admin")
