"""The WebSocket that tells a device when to pull. `SyncEvent` states the protocol."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError

from tilth_server.auth.sessions import authenticate_token
from tilth_server.context import AppContext
from tilth_server.errors import UnauthorizedError
from tilth_server.sync.schemas import SyncEvent

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


async def serve_events(context: AppContext, websocket: WebSocket) -> None:
    """Send events until either side closes `websocket`."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    except TimeoutError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    token = message.get("text") or ""
    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(_send_until_error(context, websocket, token))
        while message["type"] != "websocket.disconnect":
            message = await websocket.receive()
        sender.cancel()


async def _send_until_error(
    context: AppContext, websocket: WebSocket, token: str
) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await _send_events(context, websocket, token)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_events(context: AppContext, websocket: WebSocket, token: str) -> None:
    session = await authenticate_token(context, token)
    with context.change_listener.subscribe_to_account(session.account_id) as changed:
        await websocket.send_text(SyncEvent(type="ready").model_dump_json())
        while True:
            event = await _wait_for_event(changed)
            # The session can be revoked or expire while the socket is open.
            await authenticate_token(context, token)
            await websocket.send_text(event.model_dump_json())


async def _wait_for_event(changed: asyncio.Event) -> SyncEvent:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            await changed.wait()
    except TimeoutError:
        return SyncEvent(type="heartbeat")
    changed.clear()
    return SyncEvent(type="change")
