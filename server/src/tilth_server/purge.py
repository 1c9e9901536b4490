"""The scheduled job that erases deleted photos and expired rows."""

import asyncio
from datetime import UTC, datetime
from pathlib import Path

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from tilth_server.media.cleanup import purge_deleted_media
from tilth_server.media.files import remove_stale_temporary_files
from tilth_server.models import (
    CachedForecast,
    DeviceSession,
    RateLimitCounter,
    SignInCode,
)

PURGE_LOCK_ID = 1


def create_purge_scheduler(
    engine: AsyncEngine, media_directory: Path, interval_seconds: int
) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_purge,
        "interval",
        args=[engine, media_directory],
        seconds=interval_seconds,
        # A fixed origin gives all workers one schedule that restarts do not delay.
        start_date=datetime.fromtimestamp(0, UTC),
        misfire_grace_time=None,
    )
    return scheduler


async def run_purge(engine: AsyncEngine, media_directory: Path) -> None:
    """Purge once, unless another worker holds the advisory lock."""
    async with engine.begin() as connection:
        acquire_lock = select(func.pg_try_advisory_xact_lock(PURGE_LOCK_ID))
        if not await connection.scalar(acquire_lock):
            return
        await asyncio.to_thread(remove_stale_temporary_files, media_directory)
        await purge_deleted_media(connection, media_directory)
        await _delete_expired_rows(connection)


async def _delete_expired_rows(connection: AsyncConnection) -> None:
    for model in (CachedForecast, DeviceSession, RateLimitCounter):
        await connection.execute(delete(model).where(model.expires_at <= func.now()))
    await connection.execute(
        delete(SignInCode).where(
            SignInCode.expires_at <= func.now(),
            SignInCode.failures_expire_at <= func.now(),
        )
    )
