import pytest

from tests.support.posts import create_post, insert_category


@pytest.fixture
async def category_id(open_context):
    return await insert_category(open_context)


@pytest.fixture
async def post(user, category_id):
    """A post by `user`, titled "Limits"."""
    return await create_post(user, category_id)
