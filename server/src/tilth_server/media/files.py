"""The media directory: `<account id>/<photo id>`, and `tmp/` for unfinished writes."""

import asyncio
import os
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

TEMPORARY_DIRECTORY_NAME = "tmp"
TEMPORARY_FILE_MAX_AGE_SECONDS = 3600
COPY_CHUNK_BYTES = 1024 * 1024


def get_account_directory(media_directory: Path, account_id: UUID) -> Path:
    return media_directory / str(account_id)


def get_photo_path(media_directory: Path, account_id: UUID, photo_id: UUID) -> Path:
    return get_account_directory(media_directory, account_id) / str(photo_id)


@asynccontextmanager
async def write_temporary_file(
    media_directory: Path, upload: UploadFile
) -> AsyncIterator[Path]:
    """Yield a durable copy of `upload`, and remove it unless it was renamed."""
    path = media_directory / TEMPORARY_DIRECTORY_NAME / str(uuid4())
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        await upload.seek(0)
        async with aiofiles.open(path, "wb") as file:
            while chunk := await upload.read(COPY_CHUNK_BYTES):
                await file.write(chunk)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        yield path
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


def rename_if_absent(temporary_path: Path, photo_path: Path) -> None:
    """Durably rename `temporary_path` to `photo_path`, unless that file exists."""
    if photo_path.exists():
        return
    account_directory = photo_path.parent
    account_directory.mkdir(mode=0o700, exist_ok=True)
    temporary_path.rename(photo_path)
    _sync_directory(account_directory)
    _sync_directory(account_directory.parent)


def remove_stale_temporary_files(media_directory: Path) -> None:
    """Remove the files that killed workers left behind."""
    cutoff_time = time.time() - TEMPORARY_FILE_MAX_AGE_SECONDS
    for path in (media_directory / TEMPORARY_DIRECTORY_NAME).glob("*"):
        # An upload in progress can rename its file at any moment.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_time:
                path.unlink()


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
