"""Replaces generated ids with those of existing rows, so that requests get past their 404."""

from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from deskmate.core.database import Table

REPLACEMENT_PROBABILITY = 0.85
IDS_PER_TABLE = 12


async def fetch_ids_by_table(context):
    ids_by_table = {}
    for table in Table.metadata.sorted_tables:
        if "id" in table.c:
            result = await context.execute(select(table.c.id).limit(IDS_PER_TABLE))
            ids_by_table[table.name] = [str(row_id) for row_id in result.scalars()]
    return {name: ids for name, ids in ids_by_table.items() if ids}


def replace_ids(value, ids_by_table, random, field_name=""):
    if isinstance(value, dict):
        return {key: replace_ids(item, ids_by_table, random, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, ids_by_table, random, field_name) for item in value]
    if is_uuid(value) and random.random() < REPLACEMENT_PROBABILITY:
        return random.choice(ids_by_table[choose_table(field_name, ids_by_table, random)])
    return value


def choose_table(field_name, ids_by_table, random):
    """Choose `exams` for `pinnedExamId`, and any table for a name that matches none."""
    words = [word for word in to_snake(field_name).split("_") if word not in ("id", "ids", "")]
    stem = words[-1].removesuffix("y") if words else None
    names = [name for name in ids_by_table if stem and name.split("_")[-1].startswith(stem)]
    return random.choice(names or list(ids_by_table))


def is_uuid(value):
    try:
        UUID(value)
    except (AttributeError, TypeError, ValueError):
        return False
    return True
