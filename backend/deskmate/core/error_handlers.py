"""Converts every exception to the `{code, message}` reply."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from deskmate.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    ServiceUnavailableError,
    describe_validation_errors,
)
from deskmate.core.logs import request_id_variable

logger = logging.getLogger(__name__)


class ProtocolError(ApiError):
    """A refusal by the framework, such as an unknown path or an unparsable body."""

    def __init__(self, exception: HTTPException) -> None:
        super().__init__(exception.detail)
        self.status_code = exception.status_code
        self.code = HTTPStatus(exception.status_code).name.lower()
        self.headers = exception.headers


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return InvalidInputError(describe_validation_errors(exception.errors()))
        case HTTPException():
            return ProtocolError(exception)
        case exc.IntegrityError(orig=ForeignKeyViolation() | UniqueViolation() as violation):
            # A concurrent transaction deleted the referenced row or inserted the same key.
            logger.warning("Constraint %s violated", violation.diag.constraint_name)
            return ConflictError()
        case exc.OperationalError() | exc.TimeoutError():
            logger.warning("Database unavailable: %s", exception)
            return ServiceUnavailableError()
        case _:
            logger.error("Unhandled exception", exc_info=exception)
            return ApiError()


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_response().model_dump(), error.status_code, error.headers)


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return build_error_response(convert_exception(exception))


async def handle_unexpected_exception(_request: Request, _exception: Exception) -> JSONResponse:
    """Runs outside every middleware. Starlette raises the exception again, and Uvicorn logs it."""
    error = ApiError()
    error.headers = {"X-Request-Id": request_id_variable.get() or ""}
    return build_error_response(error)


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (ApiError, RequestValidationError, HTTPException, exc.SQLAlchemyError):
        app.add_exception_handler(exception_type, handle_exception)
    app.add_exception_handler(Exception, handle_unexpected_exception)
