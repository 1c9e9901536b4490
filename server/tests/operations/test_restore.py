import pytest

from tests.helpers.processes import run_module
from tests.helpers.records import build_record
from tests.helpers.responses import get_error


@pytest.fixture
def reset_epoch(database_url):
    settings = {"database_url": database_url}
    return lambda: run_module(["tilth_server.reset_epoch"], settings).check_returncode()


def test_epoch_reset_invalidates_cursors(device, reset_epoch):
    cursor = device.pull_page()["since"]

    reset_epoch()

    assert get_error(device.send_pull(cursor)) == (409, "staleCursor")


def test_epoch_reset_keeps_records_and_sessions(device, reset_epoch):
    device.push_records(build_record())

    reset_epoch()

    assert device.pull_records() == [build_record()]


def test_cursor_ahead_of_a_restored_database_is_refused(device, database):
    device.push_records(build_record())
    cursor = device.pull_page()["since"]

    database.execute("DELETE FROM records; UPDATE accounts SET last_sequence = 0")

    assert get_error(device.send_pull(cursor)) == (409, "staleCursor")
