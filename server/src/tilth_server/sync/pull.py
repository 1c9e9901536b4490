"""Reading one page of the changes that follow a cursor."""

import json
from uuid import UUID

from sqlalchemy import text

from tilth_server.context import AppContext
from tilth_server.database import execute_read
from tilth_server.errors import StaleCursorError, UnauthorizedError
from tilth_server.sync.limits import MAX_PAGE_BYTES, MAX_PAGE_RECORDS

# <epoch>.<sequence>
CURSOR_PATTERN = r"^[0-9a-f]{1,32}\.[0-9]{1,18}$"
# Covers the JSON around the records: `since`, `hasMore` and punctuation.
PAGE_OVERHEAD_BYTES = 128

# PostgreSQL serializes the envelopes, so the worker creates no object per record and
# the byte limit applies to the exact response. One statement reads the account and
# its records from one snapshot. concat() skips NULL, which omits an absent projectId.
SELECT_PAGE = text("""
    WITH candidates AS (
        SELECT sequence, concat(
            '{"kind":', to_json(kind),
            ',"id":', to_json(id),
            ',"projectId":' || to_json(project_id),
            ',"updatedAt":', updated_at,
            ',"deleted":', CAST(deleted AS text),
            ',"body":', coalesce(to_json(body), 'null'),
            '}'
        ) AS envelope
        FROM records
        WHERE account_id = :account_id AND sequence > :sequence
            AND sequence > 0 -- The predicate of ix_records_sequence.
        ORDER BY sequence
        LIMIT :max_records + 1
    ), measured AS (
        SELECT sequence, envelope,
            row_number() OVER running <= :max_records
            AND sum(octet_length(envelope) + 1) OVER running <= :max_bytes AS is_in_page
        FROM candidates
        WINDOW running AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
    ), page AS (
        SELECT
            string_agg(envelope, ',' ORDER BY sequence)
                FILTER (WHERE is_in_page) AS envelopes,
            max(sequence) FILTER (WHERE is_in_page) AS end_sequence,
            count(*) FILTER (WHERE NOT is_in_page) > 0 AS has_more
        FROM measured
    )
    SELECT epoch, last_sequence, has_more,
        coalesce(envelopes, '') AS envelopes,
        coalesce(end_sequence, :sequence) AS end_sequence
    FROM accounts, page
    WHERE accounts.id = :account_id
""")


async def read_page_json(
    context: AppContext, account_id: UUID, since: str | None
) -> str:
    """Return a serialized `PullResponse` with the changes after the cursor `since`."""
    epoch, sequence = _parse_cursor(since) if since else (None, 0)
    result = await execute_read(
        context.read_engine,
        SELECT_PAGE,
        {
            "account_id": account_id,
            "sequence": sequence,
            "max_records": MAX_PAGE_RECORDS,
            "max_bytes": MAX_PAGE_BYTES - PAGE_OVERHEAD_BYTES,
        },
    )
    page = result.one_or_none()
    if page is None:
        raise UnauthorizedError
    # A sequence that was never allocated reveals a restore without an epoch reset.
    if since and (epoch != page.epoch.hex or sequence > page.last_sequence):
        raise StaleCursorError

    cursor = json.dumps(f"{page.epoch.hex}.{page.end_sequence}")
    has_more = json.dumps(page.has_more)
    return f'{{"records":[{page.envelopes}],"since":{cursor},"hasMore":{has_more}}}'


def _parse_cursor(cursor: str) -> tuple[str, int]:
    epoch, sequence = cursor.split(".")
    return epoch, int(sequence)
