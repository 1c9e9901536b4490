import asyncio
import os

import pytest

from tests.helpers.media import list_media_files
from tests.helpers.polling import wait_until
from tests.helpers.records import (
    JPEG_BYTES,
    PHOTO_TOMBSTONE,
    PROJECT_TOMBSTONE,
)
from tilth_server import purge
from tilth_server.database import create_database_engine

EXPIRING_TABLE_NAMES = [
    "cached_forecasts",
    "device_sessions",
    "rate_limit_counters",
    "sign_in_codes",
]


@pytest.fixture
def run_purge(database_url, media_directory):
    async def run_with_engine():
        engine = create_database_engine(database_url, pool_size=1)
        await purge.run_purge(engine, media_directory)
        await engine.dispose()

    return lambda: asyncio.run(run_with_engine())


@pytest.fixture
def expiring_rows(device):
    device.get("/weather", params={"lat": 0, "lon": 0}).raise_for_status()


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


@pytest.mark.parametrize("tombstone", [PHOTO_TOMBSTONE, PROJECT_TOMBSTONE])
def test_purge_removes_a_deleted_photo(device, run_purge, media_directory, tombstone):
    device.add_photo().raise_for_status()
    device.push_records(tombstone)

    run_purge()

    assert list_media_files(media_directory) == []


def test_purge_keeps_a_live_photo_with_the_same_id(
    device, other_account_device, run_purge
):
    device.add_photo()
    other_account_device.add_photo()
    other_account_device.push_records(PHOTO_TOMBSTONE)

    run_purge()

    assert device.download_photo().content == JPEG_BYTES


def test_purge_keeps_tombstones(device, run_purge):
    device.push_records(PHOTO_TOMBSTONE)

    run_purge()

    assert device.pull_records() == [PHOTO_TOMBSTONE]


def test_purge_completes_an_interrupted_account_deletion(
    device, database, run_purge, media_directory
):
    device.add_photo().raise_for_status()
    database.execute("DELETE FROM accounts")
    database.execute("DELETE FROM records")

    run_purge()

    assert list_media_files(media_directory) == []


def test_purge_removes_only_stale_temporary_files(run_purge, media_directory):
    (media_directory / "tmp").mkdir()
    stale_path, recent_path = media_directory / "tmp/a", media_directory / "tmp/b"
    stale_path.touch()
    recent_path.touch()
    os.utime(stale_path, (0, 0))

    run_purge()

    assert list_media_files(media_directory) == [recent_path]


@pytest.mark.usefixtures("expiring_rows")
@pytest.mark.parametrize("table_name", EXPIRING_TABLE_NAMES)
def test_purge_deletes_expired_rows(database, run_purge, table_name):
    database.execute(f"UPDATE {table_name} SET expires_at = now()")

    run_purge()

    assert count_rows(database, table_name) == 0


@pytest.mark.usefixtures("expiring_rows")
@pytest.mark.parametrize("table_name", EXPIRING_TABLE_NAMES)
def test_purge_keeps_unexpired_rows(database, run_purge, table_name):
    run_purge()

    assert count_rows(database, table_name) > 0


def test_purge_keeps_the_failure_count_of_an_expired_code(server, database, run_purge):
    server.fetch_code()
    database.execute(
        "UPDATE sign_in_codes"
        " SET expires_at = now(), failures_expire_at = now() + interval '1 hour'"
    )

    run_purge()

    assert count_rows(database, "sign_in_codes") == 1


def test_purge_is_skipped_while_another_worker_holds_the_lock(
    device, database, run_purge, media_directory
):
    device.add_photo()
    device.push_records(PHOTO_TOMBSTONE)

    with database.transaction():
        database.execute("SELECT pg_advisory_xact_lock(%s)", [purge.PURGE_LOCK_ID])
        run_purge()

    assert len(list_media_files(media_directory)) == 1


def test_server_runs_the_purge_on_schedule(start_server, database, media_directory):
    device = start_server(purge_interval_seconds=1).sign_in()
    device.add_photo().raise_for_status()

    device.push_records(PHOTO_TOMBSTONE)

    wait_until(lambda: count_rows(database, "media_files") == 0)
    assert list_media_files(media_directory) == []
