"""Domain exceptions, each with its HTTP status, and their response bodies."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from deedbook.schemas import ApiModel

logger = logging.getLogger(__name__)


class FieldError(ApiModel):
    loc: list[str | int]
    msg: str
    type: str


class FieldErrorResponse(ApiModel):
    detail: list[FieldError]


class ApiError(Exception):
    status_code: ClassVar[int]
    headers: ClassVar[Mapping[str, str]] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    headers: ClassVar[Mapping[str, str]] = {"WWW-Authenticate": "Bearer"}


class SubscriptionRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class QuotaExceededError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


class InvalidFieldError(RequestValidationError):
    """A 422 for one body field. The app maps error_type to the text that the member reads."""

    def __init__(self, field_name: str, error_type: str, message: str) -> None:
        location = ("body", to_camel(field_name))
        super().__init__([{"loc": location, "msg": message, "type": error_type}])


def build_field_errors(details: Iterable[Mapping[str, Any]]) -> list[FieldError]:
    """Omits Pydantic's `input`, which can hold a secret or a value that JSON cannot encode."""
    return [FieldError.model_validate(detail) for detail in details]


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return JSONResponse({"detail": str(error)}, error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_field_errors(request: Request, error: RequestValidationError) -> JSONResponse:
        body = FieldErrorResponse(detail=build_field_errors(error.errors()))
        return JSONResponse(body.model_dump(), 422)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return JSONResponse({"detail": "The database is unavailable"}, 503)
