"""Acceptance of a pushed batch: validation, storage limit and transaction."""

from uuid import UUID

from tilth_server.accounts.quota import RECORD_OVERHEAD_BYTES, reserve_storage
from tilth_server.context import AppContext
from tilth_server.errors import ApiError, PayloadTooLargeError, StorageFullError
from tilth_server.sync.changes import publish_change
from tilth_server.sync.limits import MAX_PUSH_RECORDS
from tilth_server.sync.merge import build_merge_batch, merge_batch
from tilth_server.sync.schemas import RecordEnvelope, RejectedRecord
from tilth_server.sync.validation import find_record_error


async def store_batch(
    context: AppContext, account_id: UUID, records: list[RecordEnvelope]
) -> list[RejectedRecord]:
    """Commit the acceptable `records` in one transaction and return the others."""
    if len(records) > MAX_PUSH_RECORDS:
        raise PayloadTooLargeError(
            f"records has {len(records)} items; the limit is {MAX_PUSH_RECORDS}."
        )

    accepted_records: list[RecordEnvelope] = []
    rejected_records: list[RejectedRecord] = []
    for record in records:
        if error := find_record_error(record):
            rejected_records.append(_reject_record(record, error))
        else:
            accepted_records.append(record)
    if not accepted_records:
        return rejected_records

    size_bytes = sum(
        len(record.body.encode()) + RECORD_OVERHEAD_BYTES
        for record in accepted_records
        if record.body is not None
    )
    limit_bytes = context.config.account_storage_limit_bytes
    # Built before the account is locked, so that its other pushes do not wait for it.
    batch = build_merge_batch(accepted_records)
    async with context.engine.begin() as connection:
        if not await reserve_storage(connection, account_id, size_bytes, limit_bytes):
            # Tombstones are still accepted, because they free storage.
            rejected_records += [
                _reject_record(record, StorageFullError())
                for record in accepted_records
                if not record.deleted
            ]
            batch = build_merge_batch(
                [record for record in accepted_records if record.deleted]
            )
        if batch.record_count > 0:
            await merge_batch(connection, account_id, batch)
            await publish_change(connection, account_id)
    return rejected_records


def _reject_record(record: RecordEnvelope, error: ApiError) -> RejectedRecord:
    return RejectedRecord(
        kind=record.kind, id=record.id, status=error.status, message=error.message
    )
