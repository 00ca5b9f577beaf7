"""Typed errors and the handlers that turn every failure into a `{code, message}` body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dogear.body_limit import BodyTooLargeError
from dogear.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5
JSON_DEPTH_MESSAGE = "The request body exceeds the JSON parser's limit of nesting depth."


class ErrorResponse(Schema):
    code: str
    message: str


class ApiError(Exception):
    """An expected failure. Subclasses set `status_code` and a stable snake_case `code`."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # A message can name a client-supplied key, which may hold characters that Schema refuses.
    content = {"code": code, "message": message.encode(errors="replace").decode()}
    return JSONResponse(content, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: HTTPConnection, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, str(error), error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: HTTPConnection, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        # FastAPI gives every failure of `json.loads` other than a syntax error the same message.
        message = (
            JSON_DEPTH_MESSAGE if isinstance(error.__cause__, RecursionError) else error.detail
        )
        return create_error_response(error.status_code, code, message, error.headers)

    @app.exception_handler(BodyTooLargeError)
    async def handle_body_too_large(_: HTTPConnection, error: BodyTooLargeError) -> JSONResponse:
        return create_error_response(error.status_code, "request_too_large", error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return create_error_response(422, "invalid_request", message)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: HTTPConnection, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return create_error_response(503, "database_unavailable", "The database is unavailable.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: HTTPConnection, __: Exception) -> JSONResponse:
        return create_error_response(500, "internal_error", "Internal server error.")
