from datetime import timedelta

from tests.support.fakes import START_TIME
from tests.support.posts import build_post, create_post, get_refusal
from tests.support.rows import build_session


async def store_sessions(account, sessions):
    await account.client.post("/sync", json={"cursor": 0, "todos": [], "sessions": sessions})
    return [session["id"] for session in sessions]


async def test_trees_reveal_only_what_draws_them(user, category_id):
    session_ids = await store_sessions(user, [build_session(note="Private", todoTitle="Private")])

    post = await create_post(user, category_id, type="focustree", sessionIds=session_ids)

    assert post["trees"] == {
        "items": [{"state": "completed", "focusSeconds": 1500, "pomodorosCompleted": 0}],
        "treeCount": 1,
        "creditedSeconds": 1500,
    }


async def test_totals_cover_the_trees_that_are_not_drawn(user, category_id):
    sessions = [
        build_session(started_at=START_TIME - timedelta(hours=hours), seconds=600)
        for hours in range(1, 21)
    ]
    session_ids = await store_sessions(user, sessions)

    post = await create_post(user, category_id, type="focustree", sessionIds=session_ids)

    trees = post["trees"]
    assert (len(trees["items"]), trees["treeCount"], trees["creditedSeconds"]) == (13, 20, 12_000)


async def test_another_users_session_is_refused(user, other_user, category_id):
    session_ids = await store_sessions(other_user, [build_session()])

    response = await user.client.post(
        "/posts", json=build_post(category_id, type="focustree", sessionIds=session_ids)
    )

    assert get_refusal(response) == (422, "sessions_unavailable")


async def test_focus_tree_post_needs_a_session(user, category_id):
    response = await user.client.post("/posts", json=build_post(category_id, type="focustree"))

    assert get_refusal(response) == (422, "trees_required")


async def test_edit_without_session_ids_keeps_the_trees(user, category_id):
    session_ids = await store_sessions(user, [build_session()])
    post = await create_post(user, category_id, type="focustree", sessionIds=session_ids)

    response = await user.client.put(
        f"/posts/{post['id']}", json=build_post(category_id, type="focustree")
    )

    assert response.json()["trees"]["treeCount"] == 1


async def test_changing_the_type_removes_the_trees(user, category_id):
    session_ids = await store_sessions(user, [build_session()])
    post = await create_post(user, category_id, type="focustree", sessionIds=session_ids)

    response = await user.client.put(f"/posts/{post['id']}", json=build_post(category_id))

    assert response.json()["trees"] is None
