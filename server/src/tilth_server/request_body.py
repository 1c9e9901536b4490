"""Limits on the size of request bodies and on the memory that they occupy."""

from collections.abc import Callable, Coroutine
from typing import Any, ClassVar

from anyio import SpooledTemporaryFile
from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from tilth_server.context import get_context
from tilth_server.errors import PayloadTooLargeError

SPOOL_MEMORY_BYTES = 64 * 1024
READ_CHUNK_BYTES = 1024 * 1024

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


class LimitedBodyRoute(APIRoute):
    """A route that responds with 413 to a body above `max_body_bytes`.

    FastAPI's `max_body_size` responds in plain text, not with an `ErrorResponse`.
    """

    max_body_bytes: ClassVar[int] = 4096

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            async with SpooledTemporaryFile(SPOOL_MEMORY_BYTES) as spool:

                async def receive_from_spool() -> Message:
                    chunk = await spool.read(READ_CHUNK_BYTES)
                    return {
                        "type": "http.request",
                        "body": chunk,
                        "more_body": len(chunk) == READ_CHUNK_BYTES,
                    }

                size_bytes = await self.spool_body(request, spool)
                spooled_request = Request(request.scope, receive_from_spool)
                if size_bytes <= SPOOL_MEMORY_BYTES:
                    return await handle_request(spooled_request)
                # A parsed body takes several times its size, so large ones wait on
                # disk. Spooling first keeps slow clients from holding the semaphore.
                context = await get_context(request)
                async with context.large_body_semaphore:
                    return await handle_request(spooled_request)

        return handle_limited_request

    async def spool_body(
        self, request: Request, spool: SpooledTemporaryFile[bytes]
    ) -> int:
        """Copy the body of `request` to `spool`, rewind it and return its size."""
        if int(request.headers.get("content-length", 0)) > self.max_body_bytes:
            raise PayloadTooLargeError
        size_bytes = 0
        async for chunk in request.stream():
            size_bytes += len(chunk)
            if size_bytes > self.max_body_bytes:
                raise PayloadTooLargeError
            await spool.write(chunk)
        await spool.seek(0)
        return size_bytes
