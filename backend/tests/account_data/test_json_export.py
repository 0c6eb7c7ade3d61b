from deskmate.account_data.schemas import AccountExport
from tests.support.posts import create_comment, send_report, upload_image
from tests.support.rows import build_session, build_todo


async def fetch_export(account):
    return (await account.client.get("/me/export")).raise_for_status().json()


async def test_export_of_a_new_account_holds_only_its_profile(user):
    export = await fetch_export(user)

    assert AccountExport.model_validate(export).profile.id == user.id
    assert not any(export["records"].values())


async def test_export_holds_todos_and_sessions_with_their_text_unchanged(user):
    text = '第3章, "复习"\n\\ 📚'
    rows = {"todos": [build_todo(notes=text)], "sessions": [build_session(note=text)]}
    await user.client.post("/sync", json={"cursor": 0, **rows})

    records = (await fetch_export(user))["records"]

    assert [todo["notes"] for todo in records["todos"]] == [text]
    assert [(row["note"], row["focusSeconds"]) for row in records["sessions"]] == [(text, 1500)]


async def test_export_holds_posts_and_image_addresses(user, post):
    image = await upload_image(user)

    export = await fetch_export(user)

    assert [row["bodyHtml"] for row in export["records"]["posts"]] == ["<p>Notes</p>"]
    assert export["images"] == [image]


async def test_export_holds_nothing_that_others_wrote_or_did(user, other_user, post):
    await other_user.client.post("/sync", json={"cursor": 0, "todos": [build_todo()]})
    await create_comment(other_user, post)
    await send_report(other_user, "post", post["id"])
    await other_user.client.put(f"/blocks/{user.id}")

    records = (await fetch_export(user))["records"]

    assert [name for name, rows in records.items() if rows] == ["posts"]


async def test_export_of_a_report_leaves_out_the_reported_text(other_user, post):
    await send_report(other_user, "post", post["id"])

    [report] = (await fetch_export(other_user))["records"]["reports"]

    assert set(report) == {
        "id",
        "targetType",
        "targetId",
        "reason",
        "details",
        "state",
        "createdAt",
    }


async def test_export_is_refused_after_30_in_an_hour(user):
    for _ in range(30):
        await fetch_export(user)

    response = await user.client.get("/me/export/sessions")

    assert (response.status_code, response.json()["code"]) == (429, "export_limit")
