"""The API's errors and their responses. No response or log line repeats a request's values."""

import logging
from itertools import groupby, islice
from operator import attrgetter
from typing import Any

from fastapi import FastAPI, HTTPException, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.schemas import ErrorResponse, FieldError, ValidationErrorResponse

logger = logging.getLogger(__name__)

# More than any record type has fields. It bounds the response to a body of unknown fields.
MAX_ERRORS_PER_RECORD = 20

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

ERROR_DESCRIPTIONS = {
    401: "The token is missing, unknown or revoked.",
    404: "The device or code does not exist.",
    413: "The body exceeds the size limit.",
    422: "The request is invalid.",
    429: "The client address exceeded a rate limit. `Retry-After` gives the delay in seconds.",
    503: "The database is unavailable.",
}
# A 413 comes from Starlette's middleware, whose body is not JSON.
ERROR_MODELS = {413: None, 422: ValidationErrorResponse}


class InvalidTokenError(HTTPException):
    def __init__(self) -> None:
        super().__init__(401, ERROR_DESCRIPTIONS[401], {"WWW-Authenticate": "Bearer"})


class NotFoundError(HTTPException):
    def __init__(self, detail: str) -> None:
        super().__init__(404, detail)


class RateLimitError(HTTPException):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(429, ERROR_DESCRIPTIONS[429], {"Retry-After": str(retry_after_seconds)})


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `status_codes`."""
    return {
        status_code: {
            "model": ERROR_MODELS.get(status_code, ErrorResponse),
            "description": ERROR_DESCRIPTIONS[status_code],
        }
        for status_code in status_codes
    }


def convert_validation_error(error: ErrorDetails) -> FieldError:
    message = error["msg"]
    match error["loc"]:
        case ("body", "records", int(index)) if error["type"].startswith("union_tag_"):
            # Pydantic's own message quotes the submitted value.
            return FieldError(index=index, field="type", message="Input should be a record type")
        case ("body", "records", int(index), _record_type, str(field), *_):
            return FieldError(index=index, field=field, message=message)
        case ("body", "records", int(index), *_):
            return FieldError(index=index, field=None, message=message)
        case (_source, str(field), *_):
            return FieldError(index=None, field=field, message=message)
        case _:
            return FieldError(index=None, field=None, message=message)


def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = map(convert_validation_error, error.errors())
    body = ValidationErrorResponse(
        detail=ERROR_DESCRIPTIONS[422],
        errors=[
            field_error
            for _index, record_errors in groupby(field_errors, key=attrgetter("index"))
            for field_error in islice(record_errors, MAX_ERRORS_PER_RECORD)
        ],
    )
    return JSONResponse(body.model_dump(), status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", error.__cause__ or error)
    return JSONResponse({"detail": ERROR_DESCRIPTIONS[503]}, status.HTTP_503_SERVICE_UNAVAILABLE)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
