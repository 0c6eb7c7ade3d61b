"""The base class and field types of every request, response and socket payload."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in a text column.
NO_NUL_PATTERN = r"^[^\x00]*$"
# NFKC can make a string 18 times as long.
MAX_SHORT_INPUT_LENGTH = 1000


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Empty(Schema):
    """The payload or acknowledgement of a socket event that carries no data."""


def limit_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    """Trim a string, bound its length in code points and refuse NUL.

    Usage: `Title = Annotated[str, limit_text(min_length=1, max_length=60)]`.
    """
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


def normalize_text(text: str) -> str:
    """Fold case, full-width forms and white space, for comparison and search."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


def normalize_short_input(value: object) -> object:
    """Normalise a string before validation. A long one is left for validation to refuse."""
    is_short_text = isinstance(value, str) and len(value) <= MAX_SHORT_INPUT_LENGTH
    return normalize_text(str(value)) if is_short_text else value


def _normalize_digits(value: object) -> object:
    text = normalize_short_input(value)
    return text.replace(" ", "") if isinstance(text, str) else text


SixDigitCode = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(_normalize_digits)
]

# The bounds keep date arithmetic and time zone conversion on client input from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
LocalDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(3000, 1, 1))]
