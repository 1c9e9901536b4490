"""Reading one page of the changes that follow a cursor."""

import json
from uuid import UUID

from sqlalchemy import text

from tilth_server.context import AppContext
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
    WITH candidates AS MATERIALIZED (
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
        ORDER BY sequence
        LIMIT :max_records
    ), measured AS (
        SELECT sequence, envelope, sum(octet_length(envelope) + 1)
            OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS cumulative_bytes
        FROM candidates
    ), page AS (
        SELECT coalesce(string_agg(envelope, ',' ORDER BY sequence), '') AS envelopes,
            coalesce(max(sequence), :sequence) AS end_sequence
        FROM measured
        WHERE cumulative_bytes <= :max_bytes
    )
    SELECT epoch, last_sequence, envelopes, end_sequence,
        end_sequence < (
            SELECT coalesce(max(sequence), 0) FROM records
            WHERE account_id = :account_id
        ) AS has_more
    FROM accounts, page
    WHERE accounts.id = :account_id
""")


async def read_page_json(
    context: AppContext, account_id: UUID, since: str | None
) -> str:
    """Return a serialized `PullResponse` with the changes after the cursor `since`."""
    epoch, sequence = _parse_cursor(since) if since else (None, 0)
    async with context.engine.connect() as connection:
        result = await connection.execute(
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
