import asyncio
from uuid import UUID

from sqlalchemy import Uuid, func, select, text

from deskmate.core.database import Table
from deskmate.posts.likes import like_post
from deskmate.posts.queries import lock_visible_post
from tests.support.posts import create_comment, create_post, get_post, upload_image
from tests.support.rows import build_session, build_todo
from tests.support.sockets import wait_until


async def list_columns_that_hold(open_context, user_id):
    """Search every UUID column, so that one without a foreign key is found too."""
    columns = [
        column
        for table in Table.metadata.tables.values()
        for column in table.columns
        if isinstance(column.type, Uuid)
    ]
    async with open_context() as context:
        return [
            str(column)
            for column in columns
            if (await context.execute(select(func.count()).where(column == user_id))).scalar()
        ]


async def test_deletion_leaves_no_row_of_the_user(user, other_user, post, open_context):
    rows = {"todos": [build_todo()], "sessions": [build_session()]}
    await user.client.post("/sync", json={"cursor": 0, **rows})
    await user.client.put(f"/blocks/{other_user.id}")
    await upload_image(user)

    response = await user.client.delete("/me")

    assert response.status_code == 204
    assert await list_columns_that_hold(open_context, user.id) == []


async def test_deletion_removes_the_users_images(user, client, category_id):
    image = await upload_image(user)
    await create_post(user, category_id, imageIds=[image["id"]])

    await user.client.delete("/me")

    assert (await client.get(image["url"])).status_code == 404


async def test_deletion_corrects_the_counts_of_another_users_post(user, other_user, post):
    (await other_user.client.put(f"/posts/{post['id']}/like")).raise_for_status()
    await create_comment(other_user, post)

    await other_user.client.delete("/me")

    updated_post = await get_post(user, post)
    assert (updated_post["likes"], updated_post["commentCount"]) == (0, 0)


async def test_deletion_revokes_the_users_token(user):
    await user.client.delete("/me")

    assert (await user.client.get("/me")).status_code == 401


async def test_deletion_tells_the_users_other_devices(user, connect_socket):
    socket = await connect_socket(user)

    await user.client.delete("/me")

    assert await socket.receive("account:deleted") == {}


async def test_deletion_does_not_deadlock_with_a_like_in_progress(
    user, other_user, post, open_context
):
    post_id = UUID(post["id"])
    await create_comment(other_user, post)

    async def is_deletion_waiting():
        async with open_context(autocommit=True) as context:
            result = await context.execute(
                text(
                    "SELECT count(*) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
                )
            )
        return result.scalar_one() > 0

    async with open_context() as context:
        await lock_visible_post(context, viewer_id=other_user.id, post_id=post_id)
        deletion = asyncio.create_task(other_user.client.delete("/me"))
        await wait_until(is_deletion_waiting)
        await like_post(context, user_id=other_user.id, post_id=post_id)

    assert (await deletion).status_code == 204
    assert (await get_post(user, post))["likes"] == 0
