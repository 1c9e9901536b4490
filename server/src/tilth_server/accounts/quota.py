"""The storage limit of an account.

`Account.reserved_bytes` grows with every write and ignores overwrites and deletions,
so a write needs no lookup of what it replaces. The exact usage is measured only when
that upper bound passes the limit.
"""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.errors import UnauthorizedError
from tilth_server.media.cleanup import HAS_LIVE_PHOTO_RECORD
from tilth_server.models import Account, MediaFile, Record

# Approximates the row header, envelope columns and index entries of one record.
RECORD_OVERHEAD_BYTES = 256

RESERVE_BYTES = (
    update(Account)
    .where(Account.id == bindparam("account_id"))
    .values(reserved_bytes=Account.reserved_bytes + bindparam("size_bytes"))
    .returning(Account.reserved_bytes)
)


async def reserve_storage(
    connection: AsyncConnection, account_id: UUID, size_bytes: int, limit_bytes: int
) -> bool:
    """Return whether `size_bytes` more fit within `limit_bytes`, and count them if so.

    Locks the account row until the transaction ends. Raises `UnauthorizedError` if
    the account was deleted after the request was authenticated.
    """
    reserved_bytes = await connection.scalar(
        RESERVE_BYTES, {"account_id": account_id, "size_bytes": size_bytes}
    )
    if reserved_bytes is None:
        raise UnauthorizedError
    if reserved_bytes <= limit_bytes:
        return True

    used_bytes = await _measure_usage(connection, account_id)
    has_capacity = used_bytes + size_bytes <= limit_bytes
    if has_capacity:
        used_bytes += size_bytes
    await connection.execute(
        update(Account)
        .where(Account.id == account_id)
        .values(reserved_bytes=used_bytes)
    )
    return has_capacity


async def _measure_usage(connection: AsyncConnection, account_id: UUID) -> int:
    record_bytes = await connection.scalar(
        select(func.sum(func.octet_length(Record.body) + RECORD_OVERHEAD_BYTES)).where(
            Record.account_id == account_id, ~Record.deleted
        )
    )
    media_bytes = await connection.scalar(
        select(func.sum(MediaFile.size_bytes)).where(
            MediaFile.account_id == account_id, HAS_LIVE_PHOTO_RECORD
        )
    )
    return (record_bytes or 0) + (media_bytes or 0)
