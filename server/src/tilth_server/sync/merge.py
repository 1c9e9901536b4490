"""The server's merge rules: last write wins, and deletion is final."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete, text, update
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.models import Account, Record
from tilth_server.sync.schemas import RecordEnvelope

RECORD_LIST_ADAPTER = TypeAdapter(list[RecordEnvelope])

IS_NEWER = (
    "(excluded.deleted, excluded.updated_at) > (stored.deleted, stored.updated_at)"
)

# A pushed version that loses still gives the stored version a new sequence. The
# device that pushed it then pulls the latest even if its cursor had passed it.
# An identical version, such as a retry, changes nothing.
UPSERT_RECORDS = text(f"""
    INSERT INTO records AS stored
        (account_id, sequence, kind, id, project_id, updated_at, deleted, body)
    SELECT :account_id, :base_sequence + ordinality,
        kind, id, project_id, updated_at, deleted, body
    FROM ROWS FROM (
        jsonb_to_recordset(CAST(:records AS jsonb)) AS (
            kind text, id text, project_id text,
            updated_at bigint, deleted boolean, body text
        )
    ) WITH ORDINALITY
    WHERE project_id IS NULL OR project_id <> ALL(CAST(:deleted_project_ids AS text[]))
    ON CONFLICT (account_id, kind, id) DO UPDATE SET
        sequence = excluded.sequence,
        project_id =
            CASE WHEN {IS_NEWER} THEN excluded.project_id ELSE stored.project_id END,
        updated_at =
            CASE WHEN {IS_NEWER} THEN excluded.updated_at ELSE stored.updated_at END,
        deleted = CASE WHEN {IS_NEWER} THEN excluded.deleted ELSE stored.deleted END,
        body = CASE WHEN {IS_NEWER} THEN excluded.body ELSE stored.body END
    WHERE (excluded.project_id, excluded.updated_at, excluded.body)
        IS DISTINCT FROM (stored.project_id, stored.updated_at, stored.body)
""")

RESEQUENCE_PROJECT_TOMBSTONES = text("""
    UPDATE records
    SET sequence = CAST(:base_sequence AS bigint)
        + array_position(CAST(:project_ids AS text[]), id)
    WHERE account_id = :account_id AND kind = 'project' AND deleted
        AND id = ANY(CAST(:project_ids AS text[]))
    RETURNING id
""")

ALLOCATE_SEQUENCES = (
    update(Account)
    .where(Account.id == bindparam("account_id"))
    .values(last_sequence=Account.last_sequence + bindparam("count"))
    .returning(Account.last_sequence)
)


@dataclass(frozen=True)
class MergeBatch:
    """The statement parameters for a list of records."""

    records_json: str
    record_count: int
    parent_ids: list[str]
    deleted_project_ids: list[str]


def build_merge_batch(records: list[RecordEnvelope]) -> MergeBatch:
    records = _deduplicate_records(records)
    return MergeBatch(
        records_json=RECORD_LIST_ADAPTER.dump_json(records).decode(),
        record_count=len(records),
        parent_ids=list({record.project_id for record in records if record.project_id}),
        deleted_project_ids=[
            record.id
            for record in records
            if record.deleted and record.kind == "project"
        ],
    )


async def merge_batch(
    connection: AsyncConnection, account_id: UUID, batch: MergeBatch
) -> None:
    """Merge `batch` into the account, within the transaction of `connection`."""
    base_sequence = await _allocate_sequences(
        connection, account_id, len(batch.parent_ids) + batch.record_count
    )

    # A device that pushes a child of a deleted project may have discarded the
    # project's tombstone, so its next pull must deliver the tombstone again.
    previously_deleted_ids = await connection.scalars(
        RESEQUENCE_PROJECT_TOMBSTONES,
        {
            "account_id": account_id,
            "base_sequence": base_sequence,
            "project_ids": batch.parent_ids,
        },
    )
    await connection.execute(
        UPSERT_RECORDS,
        {
            "account_id": account_id,
            "base_sequence": base_sequence + len(batch.parent_ids),
            "records": batch.records_json,
            "deleted_project_ids": [
                *previously_deleted_ids,
                *batch.deleted_project_ids,
            ],
        },
    )
    if batch.deleted_project_ids:
        await connection.execute(
            delete(Record).where(
                Record.account_id == account_id,
                Record.project_id.in_(batch.deleted_project_ids),
            )
        )


def _deduplicate_records(records: list[RecordEnvelope]) -> list[RecordEnvelope]:
    """Keep the latest version of each record; a repeated key aborts an upsert."""
    latest_records_by_key: dict[tuple[str, str], RecordEnvelope] = {}
    for record in records:
        key = (record.kind, record.id)
        latest = latest_records_by_key.setdefault(key, record)
        if (record.deleted, record.updated_at) > (latest.deleted, latest.updated_at):
            latest_records_by_key[key] = record
    return list(latest_records_by_key.values())


async def _allocate_sequences(
    connection: AsyncConnection, account_id: UUID, count: int
) -> int:
    """Allocate `count` sequence numbers and return the number that precedes them.

    The update locks the account row until commit. Sequences therefore become visible
    in increasing order, and a cursor cannot pass a row that commits later.
    """
    result = await connection.execute(
        ALLOCATE_SEQUENCES, {"account_id": account_id, "count": count}
    )
    return result.scalar_one() - count
