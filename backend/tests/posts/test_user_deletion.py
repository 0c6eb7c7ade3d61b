import pytest

from deskmate.users.signals import UserDeleting
from tests.support.posts import create_comment, create_post, get_post, upload_image


@pytest.fixture
def publish_deletion(open_context):
    async def publish(account):
        async with open_context() as context:
            await context.publish(UserDeleting(account.id))

    return publish


async def test_deletion_subtracts_the_users_likes_and_comments(
    user, other_user, post, publish_deletion
):
    for account in (user, other_user):
        await account.client.put(f"/posts/{post['id']}/like")
        await create_comment(account, post)
    await create_comment(other_user, post)

    await publish_deletion(other_user)

    remaining_post = await get_post(user, post)
    assert (remaining_post["likes"], remaining_post["commentCount"]) == (1, 1)


async def test_deletion_removes_published_and_draft_images(
    user, client, category_id, publish_deletion
):
    images = [await upload_image(user), await upload_image(user)]
    await create_post(user, category_id, imageIds=[images[0]["id"]])

    await publish_deletion(user)

    assert [(await client.get(image["url"])).status_code for image in images] == [404, 404]
