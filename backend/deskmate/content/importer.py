"""Imports the starter content: one JSON file per table, each row with a unique `key`."""

import json
from pathlib import Path
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from deskmate.content.models import Quote, Wallpaper
from deskmate.content.schemas import QuoteInput, WallpaperInput
from deskmate.core.context import Context
from deskmate.core.database import Table
from deskmate.core.schemas import Schema
from deskmate.exams.models import Exam
from deskmate.exams.schemas import CatalogueExamInput
from deskmate.posts.models import Category
from deskmate.posts.schemas import CategoryUpdate

_ID_NAMESPACE = UUID("6f1d3c52-8a47-4e0b-9d35-2b7c41e9a8f3")

_TABLES: dict[str, tuple[type[Table], type[Schema]]] = {
    "exams": (Exam, CatalogueExamInput),
    "quotes": (Quote, QuoteInput),
    "wallpapers": (Wallpaper, WallpaperInput),
    "categories": (Category, CategoryUpdate),
}


def get_content_id(table_name: str, key: str) -> UUID:
    return uuid5(_ID_NAMESPACE, f"{table_name}/{key}")


async def import_content(context: Context, *, directory: Path) -> None:
    """Insert the rows whose keys are new. Existing rows keep whatever an admin made of them."""
    for table_name, (model, schema) in _TABLES.items():
        rows = [
            model.model_validate(
                schema.model_validate(entry).model_dump(by_alias=False),
                update={"id": get_content_id(table_name, entry["key"])},
            ).model_dump()
            for entry in json.loads((directory / f"{table_name}.json").read_bytes())
        ]
        await context.execute(insert(model).on_conflict_do_nothing(), rows)
