"""Removal of photo files whose record, project or account was deleted.

Each function removes files before its caller commits, so the rows of an interrupted
run remain and the next purge completes it.
"""

import asyncio
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.media.files import get_account_directory, get_photo_path
from tilth_server.models import MediaFile, Record

HAS_LIVE_PHOTO_RECORD = exists().where(
    Record.account_id == MediaFile.account_id,
    Record.kind == "photo",
    Record.id == MediaFile.photo_id,
    ~Record.deleted,
)


async def purge_deleted_media(
    connection: AsyncConnection, media_directory: Path
) -> None:
    result = await connection.execute(
        delete(MediaFile)
        .where(~HAS_LIVE_PHOTO_RECORD)
        .returning(MediaFile.account_id, MediaFile.photo_id)
    )
    paths = [
        get_photo_path(media_directory, account_id, UUID(photo_id))
        for account_id, photo_id in result
    ]
    await asyncio.to_thread(_remove_files, paths)


async def purge_account_media(
    connection: AsyncConnection, media_directory: Path, account_id: UUID
) -> None:
    await connection.execute(
        delete(MediaFile).where(MediaFile.account_id == account_id)
    )
    with suppress(FileNotFoundError):
        await asyncio.to_thread(
            shutil.rmtree, get_account_directory(media_directory, account_id)
        )


def _remove_files(paths: list[Path]) -> None:
    for path in paths:
        path.unlink(missing_ok=True)
