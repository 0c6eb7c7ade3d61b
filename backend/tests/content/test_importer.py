import pytest
from sqlalchemy import func, select

from deskmate.cli import CONTENT_DIRECTORY
from deskmate.content.importer import get_content_id, import_content
from deskmate.content.models import Quote, Wallpaper
from deskmate.exams.models import Exam
from deskmate.posts.models import Category


@pytest.fixture
def run_import(open_context):
    async def run():
        async with open_context() as context:
            await import_content(context, directory=CONTENT_DIRECTORY)

    return run


async def test_importing_twice_stores_each_row_once(run_import, open_context):
    await run_import()
    await run_import()

    async with open_context() as context:
        row_counts = [
            (await context.execute(select(func.count()).select_from(model))).scalar_one()
            for model in (Exam, Quote, Wallpaper, Category)
        ]
    assert row_counts == [34, 64, 8, 9]


async def test_importing_again_keeps_the_edits_of_an_admin(run_import, open_context):
    exam_id = get_content_id("exams", "gaokao-2027")
    await run_import()
    async with open_context() as context:
        (await context.session.get(Exam, exam_id)).is_active = False

    await run_import()

    async with open_context() as context:
        assert not (await context.session.get(Exam, exam_id)).is_active
