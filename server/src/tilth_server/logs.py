"""Logging that holds no personal data.

URLs carry coordinates and exception messages can quote row values, so neither is
logged: a line has the route template, status, duration and exception classes.
"""

import logging
from time import perf_counter
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tilth_server.error_handlers import convert_to_api_error, create_error_response

logger = logging.getLogger(__name__)


def format_exception_classes(error: BaseException | None) -> str:
    """Return the class names of `error` and its causes, outermost first."""
    class_names = []
    while error is not None:
        class_names.append(type(error).__name__)
        error = error.__cause__
    return " from ".join(class_names)


class ExceptionClassFormatter(logging.Formatter):
    """Replaces tracebacks, those of libraries included, with exception classes."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return format_exception_classes(exc_info[1])


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "()": ExceptionClassFormatter,
            "fmt": "%(asctime)s %(levelname)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # Below WARNING, uvicorn and httpx log client addresses and full URLs.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"tilth_server": {"level": "INFO"}},
}


class RequestLogMiddleware:
    """Logs each HTTP request, and responds to one whose handler raised."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status: int | None = None
        exception_suffix = ""

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            exception_suffix = f" {format_exception_classes(error)}"
            if status is None:
                response = create_error_response(convert_to_api_error(error))
                await response(scope, receive, send_and_record_status)

        logger.log(
            logging.ERROR if status is None or status >= 500 else logging.INFO,
            "%s %s %s %.0fms%s",
            scope["method"],
            scope["route"].path if "route" in scope else "(no route)",
            status,
            (perf_counter() - start_time) * 1000,
            exception_suffix,
        )
