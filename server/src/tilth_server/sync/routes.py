from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from tilth_server import errors
from tilth_server.auth.dependencies import SessionDependency
from tilth_server.context import ContextDependency
from tilth_server.request_body import LimitedBodyRoute
from tilth_server.sync.events import serve_events
from tilth_server.sync.limits import MAX_PUSH_BYTES
from tilth_server.sync.pull import CURSOR_PATTERN, read_page_json
from tilth_server.sync.push import store_batch
from tilth_server.sync.schemas import PullResponse, PushRequest, PushResponse


class SyncRoute(LimitedBodyRoute):
    max_body_bytes = MAX_PUSH_BYTES


router = APIRouter(prefix="/sync", tags=["sync"], route_class=SyncRoute)


@router.post(
    "/push",
    responses=errors.describe_errors(
        errors.MalformedBodyError,
        errors.UnauthorizedError,
        errors.PayloadTooLargeError,
        errors.InvalidRequestError,
    ),
)
async def push_records(
    body: PushRequest, context: ContextDependency, session: SessionDependency
) -> PushResponse:
    """Merge up to 1,000 records (2 MiB) and commit before responding.

    A record that loses the merge, or whose project is deleted, is not rejected: the
    next pull delivers the winning version or the project's tombstone.
    """
    rejected = await store_batch(context, session.account_id, body.records)
    return PushResponse(rejected=rejected)


@router.get(
    "/pull",
    response_model=PullResponse,
    responses=errors.describe_errors(
        errors.UnauthorizedError, errors.StaleCursorError, errors.InvalidRequestError
    ),
)
async def pull_records(
    context: ContextDependency,
    session: SessionDependency,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> Response:
    """Return up to 1,000 changes (2 MiB) after `since`; omit it on the first pull."""
    page_json = await read_page_json(context, session.account_id, since)
    return Response(
        page_json, media_type="application/json", headers={"Cache-Control": "no-store"}
    )


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDependency) -> None:
    await serve_events(context, websocket)
