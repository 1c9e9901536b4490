"""Conversion of exceptions to `ErrorResponse` bodies."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tilth_server.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
    MalformedBodyError,
    NotFoundError,
)


def convert_to_api_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case ClientDisconnect():
            return MalformedBodyError()
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError():
            return DatabaseUnavailableError()
        case _:
            return InternalError()


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status, error.get_headers())


def register_error_handlers(app: FastAPI) -> None:
    """Replace FastAPI's own handlers. `RequestLogMiddleware` handles the rest."""

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = error.errors()[0]
        location = ".".join(str(part) for part in detail["loc"])
        message = f"{location}: {detail['msg']}"
        return create_error_response(InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_not_found = error.status_code == NotFoundError.status
        body = ErrorResponse(
            code="notFound" if is_not_found else "invalidRequest", message=error.detail
        )
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
