"""Builds the JSON export. PostgreSQL serialises the rows, so a long history costs Python little."""

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, bindparam, cast, func, inspect, select
from sqlmodel import col

from deskmate.account_data.schemas import AccountExport
from deskmate.account_data.sections import SECTIONS, Section
from deskmate.core.context import Context
from deskmate.core.database import get_columns
from deskmate.uploads.models import Upload
from deskmate.uploads.schemas import ImageResponse
from deskmate.users.schemas import Profile

FORMAT_VERSION = 1


def _build_section_query(section: Section) -> Select[str]:
    table = inspect(section.model, raiseerr=True).local_table
    omitted_names = {section.owner_column, *section.excluded_columns}
    rows = (
        select(
            *(
                column.label(to_camel(column.name))
                for column in table.columns
                if column.name not in omitted_names
            )
        )
        .where(table.c[section.owner_column] == bindparam("user_id"))
        .order_by(table.c[section.order_column])
        .subquery()
    )
    return select(func.coalesce(cast(func.json_agg(rows.table_valued()), Text), "[]"))


# One statement reads every section from the same snapshot.
_SELECT_SECTIONS = select(
    *(_build_section_query(section).scalar_subquery().label(section.name) for section in SECTIONS)
)
_SELECT_IMAGES = (
    select(*get_columns(Upload, ImageResponse))
    .where(col(Upload.owner_id) == bindparam("user_id"))
    .order_by(col(Upload.created_at))
)


async def build_json_export(context: Context, *, profile: Profile) -> str:
    """Return the JSON of an `AccountExport`."""
    parameters = {"user_id": profile.id}
    export = AccountExport(
        format_version=FORMAT_VERSION,
        exported_at=context.now,
        profile=profile,
        images=await context.fetch_all(ImageResponse, _SELECT_IMAGES, parameters),
        records={},
    )
    result = await context.execute(_SELECT_SECTIONS, parameters)
    records = ",\n".join(f'"{name}": {rows}' for name, rows in result.mappings().one().items())
    open_object = export.model_dump_json(exclude={"records"}).removesuffix("}")
    return f'{open_object},\n"records": {{\n{records}\n}}}}'
