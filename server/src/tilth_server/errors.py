"""The errors that the API reports, and their one response shape."""

from datetime import timedelta
from math import ceil
from typing import Any, ClassVar, Literal

from tilth_server.schemas import ApiModel

ErrorCode = Literal[
    "invalidRequest",
    "wrongCode",
    "expiredCode",
    "unauthorized",
    "storageFull",
    "notFound",
    "staleCursor",
    "payloadTooLarge",
    "unsupportedMediaType",
    "rateLimited",
    "internalError",
    "databaseUnavailable",
    "mailUnavailable",
    "forecastUnavailable",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    status: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: str

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)

    def get_headers(self) -> dict[str, str]:
        return {}


class MalformedBodyError(ApiError):
    status = 400
    code = "invalidRequest"
    message = "The request body cannot be parsed."


class WrongCodeError(ApiError):
    status = 400
    code = "wrongCode"
    message = "That code is not right. Check it and try again."


class ExpiredCodeError(ApiError):
    status = 400
    code = "expiredCode"
    message = "That code is no longer valid. Ask for a new one."


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "Sign in again to keep syncing."

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class StorageFullError(ApiError):
    status = 403
    code = "storageFull"
    message = "Your sync storage is full. Delete some photos or batches, then retry."


class NotFoundError(ApiError):
    status = 404
    code = "notFound"
    message = "The resource does not exist."


class StaleCursorError(ApiError):
    status = 409
    code = "staleCursor"
    message = "since is from another epoch. Push every record, then pull without since."


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payloadTooLarge"
    message = "This is too large to sync."


class UnsupportedMediaTypeError(ApiError):
    status = 415
    code = "unsupportedMediaType"
    message = "Only JPEG, PNG, WebP, GIF, HEIC and AVIF photos can be synced."


class InvalidRequestError(ApiError):
    status = 422
    code = "invalidRequest"
    message = "A parameter or the body does not match the schema."


class RateLimitedError(ApiError):
    status = 429
    code = "rateLimited"
    message = "Too many tries. Wait a while and try again."

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__()
        self.retry_after = retry_after

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(ceil(self.retry_after.total_seconds()))}


class InternalError(ApiError):
    status = 500
    code = "internalError"
    message = "Something went wrong on the server. Try again later."


class DatabaseUnavailableError(ApiError):
    status = 503
    code = "databaseUnavailable"
    message = "The server is unavailable right now. Try again later."


class MailUnavailableError(ApiError):
    status = 503
    code = "mailUnavailable"
    message = "The code could not be sent. Check the address or try again later."


class ForecastUnavailableError(ApiError):
    status = 503
    code = "forecastUnavailable"
    message = "The forecast is unavailable right now."


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`. Any route can fail on the database."""
    responses: dict[int | str, dict[str, Any]] = {}
    all_classes: list[type[ApiError]] = [*error_classes, DatabaseUnavailableError]
    for error_class in all_classes:
        description = f"`{error_class.code}`: {error_class.message}"
        if response := responses.get(error_class.status):
            response["description"] += f" {description}"
        else:
            responses[error_class.status] = {
                "model": ErrorResponse,
                "description": description,
            }
    if RateLimitedError in error_classes:
        responses[RateLimitedError.status]["headers"] = {
            "Retry-After": {"description": "Seconds.", "schema": {"type": "integer"}}
        }
    return responses
