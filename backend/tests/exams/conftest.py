import pytest

from tests.support.exams import create_exam


@pytest.fixture
async def exam_id(open_context):
    return await create_exam(open_context)


@pytest.fixture
async def personal_exam_id(user, open_context):
    return await create_exam(open_context, "Mock exam", owner_id=user.id)
