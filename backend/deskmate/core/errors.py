"""Named refusals. A feature subclasses one of the status classes and sets `code` and `message`."""

from collections.abc import Mapping, Sequence
from typing import Any

from deskmate.core.schemas import NO_NUL_PATTERN, Schema


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(Exception):
    """Rolls back the transaction and reaches the client as an `ErrorResponse`."""

    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)

    def build_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class UnauthorizedError(ApiError):
    """Reserved for a missing, expired or revoked token: the app signs out on status 401."""

    status_code = 401
    code = "unauthorized"
    message = "Please sign in again"
    headers = {"WWW-Authenticate": "Bearer"}  # noqa: RUF012


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "You can't do that"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "Not found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "That has just changed. Try again."


class PayloadTooLargeError(ApiError):
    """Reserved for the request body limit: `BodyLimitMiddleware` sends every 413."""

    status_code = 413
    code = "payload_too_large"
    message = "The request is too large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = "The request is not valid"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Try again later."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The server is busy. Try again in a moment."


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the field and the limit of the first Pydantic error, without echoing the input."""
    error = errors[0]
    field_path = ".".join(str(part) for part in error["loc"] if part != "body")
    if error.get("ctx", {}).get("pattern") == NO_NUL_PATTERN:
        reason = "Text should not contain a NUL character"
    else:
        reason = error["msg"].removeprefix("Value error, ")
    return f"{field_path}: {reason}" if field_path else reason
