"""Checks whose failure refuses one record and not the rest of its batch."""

import re

from tilth_server.errors import ApiError, InvalidRequestError, PayloadTooLargeError
from tilth_server.sync.limits import MAX_BODY_BYTES, MAX_UPDATED_AT
from tilth_server.sync.schemas import RecordEnvelope

KIND_PATTERN = re.compile(r"[A-Za-z0-9_.-]{1,64}")
ID_PATTERN = re.compile(r"[^\x00-\x1f\ud800-\udfff]{1,128}")
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


def find_record_error(record: RecordEnvelope) -> ApiError | None:
    if message := _describe_invalid_value(record):
        return InvalidRequestError(message)
    if record.body is not None and len(record.body.encode()) > MAX_BODY_BYTES:
        return PayloadTooLargeError("This entry is too long to sync. Shorten it.")
    return None


def _describe_invalid_value(record: RecordEnvelope) -> str | None:
    if not KIND_PATTERN.fullmatch(record.kind):
        return f"kind must match {KIND_PATTERN.pattern}."
    if not ID_PATTERN.fullmatch(record.id):
        return "id must be 1 to 128 printable characters."
    if record.project_id is not None and not ID_PATTERN.fullmatch(record.project_id):
        return "projectId must be 1 to 128 printable characters."
    if record.project_id is not None and record.kind == "project":
        return "projectId must be absent when kind is project."
    if not 0 <= record.updated_at <= MAX_UPDATED_AT:
        return f"updatedAt must be between 0 and {MAX_UPDATED_AT}."
    if record.deleted != (record.body is None):
        return "body must be null if and only if deleted is true."
    if record.body is not None and not _is_storable_text(record.body):
        return "body must not contain an unescaped NUL or lone surrogate."
    return None


def _is_storable_text(text: str) -> bool:
    """PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate."""
    return "\x00" not in text and (text.isascii() or not SURROGATE_PATTERN.search(text))
