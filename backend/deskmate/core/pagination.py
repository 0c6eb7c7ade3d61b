"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic
from uuid import UUID

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import BigInteger, Integer, Select, TypeDecorator, bindparam, tuple_

from deskmate.core.context import Context, Parameters, SchemaT, convert_rows_to_dicts
from deskmate.core.errors import InvalidInputError
from deskmate.core.schemas import NO_NUL_PATTERN, LocalDate, Schema, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# A cursor is client input: each value is validated by the type of its sort column.
_CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    date: TypeAdapter(LocalDate),
    datetime: TypeAdapter(Timestamp),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**63), lt=2**63)]),
    str: TypeAdapter(Annotated[str, Field(pattern=NO_NUL_PATTERN)]),
    UUID: TypeAdapter(UUID),
}


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    message = "cursor: Input should be the nextCursor of an earlier page"


class Page(Schema, Generic[SchemaT]):
    items: list[SchemaT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


class Paginator(Generic[SchemaT]):
    """Pages through `statement`, whose column labels match the fields of `schema`.

    `order_by` lists non-null columns that are unique together, all sorted in one direction.
    Create it at module level, with `bindparam` for the values that vary: building a statement
    costs more than running it.
    """

    def __init__(
        self,
        schema: type[SchemaT],
        statement: Select[*tuple[Any, ...]],
        *,
        order_by: Sequence[Any],
        descending: bool = False,
    ) -> None:
        self._schema = schema
        self._cursor_adapters = [
            _CURSOR_VALUE_ADAPTERS[_get_python_type(column)] for column in order_by
        ]
        self._first_page_statement = (
            statement.add_columns(
                *(column.label(f"sort_key_{index}") for index, column in enumerate(order_by))
            )
            .order_by(*(column.desc() if descending else column for column in order_by))
            .limit(bindparam("page_row_limit", type_=Integer))
        )
        sort_key = tuple_(*order_by)
        cursor = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=_get_parameter_type(column))
                for index, column in enumerate(order_by)
            )
        )
        self._next_page_statement = self._first_page_statement.where(
            sort_key < cursor if descending else sort_key > cursor
        )

    async def fetch_page(
        self, context: Context, page: PageRequest, parameters: Parameters | None = None
    ) -> Page[SchemaT]:
        all_parameters = {**(parameters or {}), "page_row_limit": page.limit + 1}
        statement = self._first_page_statement
        if page.cursor:
            statement = self._next_page_statement
            all_parameters |= self._decode_cursor(page.cursor)

        rows = convert_rows_to_dicts(await context.execute(statement, all_parameters))
        next_cursor = self._encode_cursor(rows[page.limit - 1]) if len(rows) > page.limit else None
        page_type: type[Page[SchemaT]] = Page[self._schema]  # type: ignore[name-defined]
        return page_type.model_validate({"items": rows[: page.limit], "next_cursor": next_cursor})

    def _encode_cursor(self, row: dict[str, Any]) -> str:
        values = [row[f"sort_key_{index}"] for index in range(len(self._cursor_adapters))]
        return urlsafe_b64encode(to_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = from_json(urlsafe_b64decode(cursor))
            pairs = zip(self._cursor_adapters, values, strict=True)
            return {
                f"cursor_{index}": adapter.validate_python(value)
                for index, (adapter, value) in enumerate(pairs)
            }
        except (TypeError, ValueError) as error:
            raise InvalidCursorError from error


def _get_python_type(column: Any) -> type:
    column_type = column.type
    if isinstance(column_type, TypeDecorator):
        column_type = column_type.impl_instance
    python_type: type = column_type.python_type
    return python_type


def _get_parameter_type(column: Any) -> Any:
    """Bind every integer as BIGINT, so that no valid cursor value overflows its cast."""
    return BigInteger if _get_python_type(column) is int else column.type
