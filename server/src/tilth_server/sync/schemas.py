from typing import Literal

from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema

from tilth_server.schemas import ApiModel


class RecordEnvelope(ApiModel):
    """One version of a record of any kind, keyed by `kind` and `id`."""

    # Only types are checked here, because a failure refuses the whole request.
    # `sync.validation` checks the values and refuses single records.
    model_config = ConfigDict(strict=True)

    kind: str = Field(
        min_length=1, description="Up to 64 letters, digits, `_`, `.` or `-`."
    )
    id: str = Field(min_length=1, description="Up to 128 characters.")
    project_id: str | SkipJsonSchema[None] = Field(
        default=None, description="The id of the parent `project` record, if any."
    )
    updated_at: int = Field(description="Milliseconds since the Unix epoch.")
    deleted: bool
    body: str | None = Field(
        description="JSON text of up to 32 KiB, never parsed. Null for a tombstone."
    )


class PushRequest(ApiModel):
    records: list[RecordEnvelope] = Field(description="Up to 1,000 records.")


class RejectedRecord(ApiModel):
    kind: str
    id: str
    status: int = Field(
        description="403: storage is full. 413: body is too large. 422: invalid value."
    )
    message: str


class PushResponse(ApiModel):
    rejected: list[RejectedRecord]


class PullResponse(ApiModel):
    records: list[RecordEnvelope]
    since: str = Field(description="The opaque cursor for the next pull.")
    has_more: bool


class SyncEvent(ApiModel):
    """A server message on the WebSocket `/sync/events`.

    The client's first message is its token, as plain text. `ready` confirms the
    subscription. Pull after `ready` and after each `change`. `heartbeat` follows 25
    seconds of silence. Close code 4401 means that the token is invalid.
    """

    type: Literal["ready", "change", "heartbeat"]
