"""Upload and lookup of photo files."""

import asyncio
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import aiofiles.os
import filetype
from fastapi import UploadFile
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from tilth_server.accounts.quota import reserve_storage
from tilth_server.context import AppContext
from tilth_server.errors import (
    NotFoundError,
    PayloadTooLargeError,
    StorageFullError,
    UnsupportedMediaTypeError,
)
from tilth_server.media import files
from tilth_server.media.cleanup import HAS_LIVE_PHOTO_RECORD
from tilth_server.models import MediaFile
from tilth_server.sync.changes import publish_change

MAX_PHOTO_BYTES = 10 * 1024 * 1024
SIGNATURE_BYTES = 8192
PHOTO_CONTENT_TYPES = (
    "image/jpeg",
    "image/png",
    "image/webp",
    "image/gif",
    "image/heic",
    "image/avif",
)
MISSING_RECORD_MESSAGE = "This photo was deleted, or its entry has not synced yet."


@dataclass(frozen=True)
class StoredPhoto:
    path: Path
    content_type: str


async def find_photo(
    context: AppContext, account_id: UUID, photo_id: UUID
) -> StoredPhoto | None:
    """Return the photo, or None if it is deleted or not completely uploaded."""
    async with context.engine.connect() as connection:
        content_type = await connection.scalar(
            _select_content_type(account_id, photo_id)
        )
    path = files.get_photo_path(context.config.media_directory, account_id, photo_id)
    if content_type is None or not await aiofiles.os.path.exists(path):
        return None
    return StoredPhoto(path, content_type)


async def store_photo(
    context: AppContext, account_id: UUID, photo_id: UUID, upload: UploadFile
) -> None:
    """Store `upload` durably. Photos are immutable, so a repeat changes nothing."""
    size_bytes = upload.size or 0
    if size_bytes > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError
    content_type = filetype.guess_mime(await upload.read(SIGNATURE_BYTES))
    if content_type not in PHOTO_CONTENT_TYPES:
        raise UnsupportedMediaTypeError
    if await find_photo(context, account_id, photo_id):
        return

    await _register_file(context, account_id, photo_id, content_type, size_bytes)
    media_directory = context.config.media_directory
    async with (
        files.write_temporary_file(media_directory, upload) as temporary_path,
        context.engine.begin() as connection,
    ):
        # The lock keeps a purge from deleting the row before the file exists.
        lock_row = _select_content_type(account_id, photo_id).with_for_update()
        if await connection.scalar(lock_row) is None:
            raise NotFoundError(MISSING_RECORD_MESSAGE)
        photo_path = files.get_photo_path(media_directory, account_id, photo_id)
        await asyncio.to_thread(files.rename_if_absent, temporary_path, photo_path)
        # Devices that already have the record are waiting to download the file.
        await publish_change(connection, account_id)


async def _register_file(
    context: AppContext,
    account_id: UUID,
    photo_id: UUID,
    content_type: str,
    size_bytes: int,
) -> None:
    """Commit the `MediaFile` row, if the account has capacity and the photo record."""
    limit_bytes = context.config.account_storage_limit_bytes
    file_values = {"content_type": content_type, "size_bytes": size_bytes}
    async with context.engine.begin() as connection:
        if not await reserve_storage(connection, account_id, size_bytes, limit_bytes):
            raise StorageFullError
        await connection.execute(
            insert(MediaFile)
            .values(account_id=account_id, photo_id=str(photo_id), **file_values)
            .on_conflict_do_update(
                index_elements=[MediaFile.account_id, MediaFile.photo_id],
                set_=file_values,
            )
        )
        if await connection.scalar(_select_content_type(account_id, photo_id)) is None:
            raise NotFoundError(MISSING_RECORD_MESSAGE)


def _select_content_type(account_id: UUID, photo_id: UUID) -> Select[str]:
    """Build a query that has no row unless the photo's record is live."""
    return select(MediaFile.content_type).where(
        MediaFile.account_id == account_id,
        MediaFile.photo_id == str(photo_id),
        HAS_LIVE_PHOTO_RECORD,
    )
