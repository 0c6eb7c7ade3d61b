"""Bulk reads and writes of synced rows.

Rows cross the database connection as JSON in both directions. PostgreSQL converts a page of them
several times faster than Python does value by value.
"""

from collections.abc import Mapping, Sequence
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    Subquery,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    inspect,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlmodel.sql.sqltypes import UTCDateTime

from deskmate.core.context import Context
from deskmate.sync.models import FocusSession, SyncedTable, Todo
from deskmate.sync.schemas import FocusSessionRow, SyncedRow, TodoRow

RowT = TypeVar("RowT", bound=SyncedRow)

# The format of JavaScript's `toISOString`. Connections use the UTC time zone.
_TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


class StoredRow(NamedTuple):
    revision: int
    json: str


def select_rows_by_ids(model: type[SyncedTable]) -> Subquery:
    """Select the rows of the `user_id` parameter whose id is in the `ids` parameter.

    The lateral LIMIT forces one primary key lookup per id. With `id = ANY(ids)`, the planner
    expects a typical user's few rows, and compares each row of a long history with every id.
    """
    table = inspect(model, raiseerr=True).local_table
    ids = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
    row = (
        select(table)
        .where(table.c.user_id == bindparam("user_id"), table.c.id == ids.c.id)
        .limit(literal_column("1"))
        .lateral()
    )
    return select(row).select_from(ids).join(row, true()).subquery()


class RowStore(Generic[RowT]):
    """Reads and writes the table of `model`, whose rows the app sees as `schema`."""

    def __init__(self, model: type[SyncedTable], schema: type[RowT]) -> None:
        table = inspect(model, raiseerr=True).local_table
        field_names = list(schema.model_fields)

        uploads = func.json_populate_recordset(
            literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
        ).table_valued(*field_names, with_ordinality="ordinality")
        insert_uploads = insert(table).from_select(
            ["user_id", "revision", *field_names],
            select(
                bindparam("owner_id", type_=Uuid),
                bindparam("base_revision", type_=BigInteger) + uploads.c.ordinality,
                *(uploads.c[name] for name in field_names),
            ),
        )
        upsert = insert_uploads.on_conflict_do_update(
            index_elements=[table.c.user_id, table.c.id],
            set_={name: insert_uploads.excluded[name] for name in ["revision", *field_names]},
            where=insert_uploads.excluded.updated_at > table.c.updated_at,
        )
        stored_rows = upsert.returning(table).cte()
        self._upsert = _select_json_rows(stored_rows, field_names).add_columns(stored_rows.c.id)

        self._select_by_ids = _select_json_rows(select_rows_by_ids(model), field_names)
        changes = (
            select(table)
            .where(
                table.c.user_id == bindparam("user_id"),
                table.c.revision > bindparam("after_revision"),
                table.c.revision <= bindparam("last_revision"),
            )
            .order_by(table.c.revision)
            .limit(bindparam("row_limit", type_=Integer))
            .subquery()
        )
        self._select_changes = _select_json_rows(changes, field_names).order_by(changes.c.revision)

    async def upsert_rows(
        self, context: Context, *, user_id: UUID, rows: Sequence[RowT], base_revision: int
    ) -> dict[UUID, StoredRow]:
        """Store each row that is newer than its stored version, and return those by id.

        `rows` have distinct ids, and use the `len(rows)` revisions after `base_revision`.
        """
        if not rows:
            return {}
        rows_json = to_json(rows, by_alias=False).decode()
        result = await context.execute(
            self._upsert, {"owner_id": user_id, "base_revision": base_revision, "rows": rows_json}
        )
        return {row_id: StoredRow(revision, json) for revision, json, row_id in result.all()}

    async def fetch_current_versions(
        self,
        context: Context,
        *,
        user_id: UUID,
        uploads: Sequence[RowT],
        stored_rows: Mapping[UUID, StoredRow],
    ) -> list[StoredRow]:
        """Return `stored_rows`, and the version that superseded each of the other `uploads`."""
        ids = [row.id for row in uploads if row.id not in stored_rows]
        return [*stored_rows.values(), *await self.fetch_rows(context, user_id=user_id, ids=ids)]

    async def fetch_rows(
        self, context: Context, *, user_id: UUID, ids: Sequence[UUID]
    ) -> list[StoredRow]:
        if not ids:
            return []
        result = await context.execute(self._select_by_ids, {"user_id": user_id, "ids": ids})
        return [StoredRow(*row) for row in result.all()]

    async def fetch_changes(
        self, context: Context, *, user_id: UUID, revisions: range, row_limit: int
    ) -> list[StoredRow]:
        """Return the first `row_limit` rows whose revision is in `revisions`, oldest first."""
        if not revisions:
            return []
        parameters = {
            "user_id": user_id,
            "after_revision": revisions.start - 1,
            "last_revision": revisions[-1],
            "row_limit": row_limit,
        }
        result = await context.execute(self._select_changes, parameters)
        return [StoredRow(*row) for row in result.all()]


def _select_json_rows(rows: Subquery | CTE, field_names: Sequence[str]) -> Select[int, str]:
    fields = (
        select(*(_format_column(rows.c[name]).label(to_camel(name)) for name in field_names))
        .correlate(rows)
        .lateral()
    )
    row_json = cast(func.row_to_json(fields.table_valued()), Text)
    return select(rows.c.revision, row_json).join_from(rows, fields, true())


def _format_column(column: ColumnElement[Any]) -> Any:
    return (
        func.to_char(column, _TIMESTAMP_FORMAT) if isinstance(column.type, UTCDateTime) else column
    )


TODO_STORE = RowStore(Todo, TodoRow)
SESSION_STORE = RowStore(FocusSession, FocusSessionRow)
