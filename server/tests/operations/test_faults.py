"""The server is killed, or loses its database connection, in the middle of a write.

Each test holds a lock that stops the request at a known statement, and injects the
fault there. `device` uses a second worker to inspect what was left behind.
"""

from concurrent.futures import ThreadPoolExecutor

import httpx
import psycopg
import pytest

from tests.helpers.media import list_media_files
from tests.helpers.polling import wait_until
from tests.helpers.records import JPEG_BYTES, PHOTO_ID, build_record, build_records
from tests.helpers.responses import get_error

RECORDS = build_records(100)

# A push waits for this uncommitted row after it has inserted 50 records.
BLOCK_PUSH = """
    INSERT INTO records (account_id, kind, id, sequence, updated_at, deleted)
    SELECT id, 'reading', 'reading-50', 1, 0, true FROM accounts
"""
# An upload waits for this lock between writing its temporary file and renaming it.
BLOCK_UPLOAD = "SELECT FROM media_files FOR KEY SHARE"
SELECT_BLOCKED_BACKEND = """
    SELECT pid FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))
"""
TERMINATE_POOLED_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query NOT LIKE 'LISTEN %'
"""


@pytest.fixture
def interrupt_request(database, database_url):
    def run_with_fault(blocking_statement, send_request, inject_fault):
        """Return the future of `send_request`, interrupted by `inject_fault`."""
        with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as blocker:
            blocker.execute(blocking_statement)
            future = executor.submit(send_request)
            [backend_pid] = wait_until(
                lambda: database.execute(
                    SELECT_BLOCKED_BACKEND, [blocker.info.backend_pid]
                ).fetchone()
            )
            inject_fault(backend_pid)
            blocker.rollback()
        return future

    return run_with_fault


@pytest.fixture
def terminate_backend(database):
    return lambda pid: database.execute("SELECT pg_terminate_backend(%s, 5000)", [pid])


@pytest.fixture
def kill_server(production_process):
    return lambda _: production_process.kill()


@pytest.fixture
def registered_photo(device, database):
    """A photo record, and the `media_files` row that `BLOCK_UPLOAD` locks."""
    device.push_records(build_record(kind="photo", id=PHOTO_ID))
    database.execute(
        "INSERT INTO media_files VALUES (%s, %s, 'image/jpeg', 0)",
        [device.account_id, PHOTO_ID],
    )


def test_pull_replaces_a_connection_that_was_lost_while_idle(device, database):
    device.push_records(*RECORDS)
    database.execute(TERMINATE_POOLED_CONNECTIONS)

    assert device.pull_records() == RECORDS


class TestConnectionLossDuringPush:
    @pytest.fixture(autouse=True)
    def response(self, device, interrupt_request, terminate_backend):
        return interrupt_request(
            BLOCK_PUSH, lambda: device.send_push(RECORDS), terminate_backend
        ).result()

    def test_response_is_503(self, response):
        assert get_error(response) == (503, "databaseUnavailable")

    def test_no_record_is_stored(self, device):
        assert device.pull_records() == []

    def test_retry_stores_every_record(self, device):
        device.push_records(*RECORDS)

        assert device.pull_records() == RECORDS


class TestConnectionLossDuringUpload:
    @pytest.fixture(autouse=True)
    def response(self, device, registered_photo, interrupt_request, terminate_backend):
        return interrupt_request(
            BLOCK_UPLOAD, device.upload_photo, terminate_backend
        ).result()

    def test_response_is_503(self, response):
        assert get_error(response) == (503, "databaseUnavailable")

    def test_no_file_is_stored(self, media_directory):
        assert list_media_files(media_directory) == []

    def test_retry_stores_the_photo(self, device):
        device.upload_photo()

        assert device.download_photo().content == JPEG_BYTES


class TestKillDuringPush:
    @pytest.fixture(autouse=True)
    def interrupt_push(self, production_device, interrupt_request, kill_server):
        future = interrupt_request(
            BLOCK_PUSH, lambda: production_device.send_push(RECORDS), kill_server
        )
        assert isinstance(future.exception(), httpx.TransportError)

    def test_no_record_is_stored(self, device):
        assert device.pull_records() == []

    def test_retry_stores_every_record(self, device):
        device.push_records(*RECORDS)

        assert device.pull_records() == RECORDS


class TestKillDuringUpload:
    @pytest.fixture(autouse=True)
    def interrupt_upload(
        self, production_device, registered_photo, interrupt_request, kill_server
    ):
        future = interrupt_request(
            BLOCK_UPLOAD, production_device.upload_photo, kill_server
        )
        assert isinstance(future.exception(), httpx.TransportError)

    def test_photo_is_not_served(self, device):
        assert get_error(device.download_photo()) == (404, "notFound")

    def test_retry_stores_the_photo(self, device):
        device.upload_photo()

        assert device.download_photo().content == JPEG_BYTES


def test_acknowledged_writes_persist_after_a_kill(
    production_process, production_device, device
):
    production_device.add_photo().raise_for_status()

    production_process.kill()

    assert [record["id"] for record in device.pull_records()] == [PHOTO_ID]
    assert device.download_photo().content == JPEG_BYTES
