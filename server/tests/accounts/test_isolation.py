"""Two accounts use identical ids on every route."""

from tests.helpers.events import receive_event_type
from tests.helpers.records import (
    JPEG_BYTES,
    PHOTO_ID,
    PROJECT_TOMBSTONE,
    build_jpeg,
    build_record,
)
from tests.helpers.responses import get_error
from tilth_server.sync import events


def test_each_account_pulls_its_own_version(device, other_account_device):
    own_record = build_record(updatedAt=1, body='"own"')
    other_record = build_record(updatedAt=2, body='"other"')

    device.push_records(own_record)
    other_account_device.push_records(other_record)

    assert device.pull_records() == [own_record]
    assert other_account_device.pull_records() == [other_record]


def test_project_deletion_keeps_the_other_accounts_children(
    device, other_account_device
):
    child = build_record(projectId="project-1")
    device.push_records(child)

    other_account_device.push_records(PROJECT_TOMBSTONE)

    assert device.pull_records() == [child]


def test_project_tombstone_does_not_block_the_other_account(
    device, other_account_device
):
    child = build_record(projectId="project-1")
    other_account_device.push_records(PROJECT_TOMBSTONE)

    device.push_records(child)

    assert device.pull_records() == [child]


def test_cursor_of_the_other_account_is_refused(device, other_account_device):
    cursor = other_account_device.pull_page()["since"]

    assert get_error(device.send_pull(cursor)) == (409, "staleCursor")


def test_each_account_downloads_its_own_photo(device, other_account_device):
    device.add_photo(JPEG_BYTES)
    other_account_device.add_photo(build_jpeg(100))

    assert device.download_photo().content == JPEG_BYTES
    assert other_account_device.download_photo().content == build_jpeg(100)


def test_photo_of_the_other_account_is_not_found(device, other_account_device):
    other_account_device.add_photo().raise_for_status()
    device.push_records(build_record(kind="photo", id=PHOTO_ID))

    assert get_error(device.download_photo()) == (404, "notFound")


def test_photo_record_of_the_other_account_allows_no_upload(
    device, other_account_device
):
    other_account_device.add_photo().raise_for_status()

    assert get_error(device.upload_photo()) == (404, "notFound")


def test_push_sends_no_hint_to_the_other_account(
    device, other_account_device, monkeypatch
):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.5)

    with device.subscribe_to_events() as websocket:
        other_account_device.push_records(build_record())

        assert receive_event_type(websocket) == "heartbeat"


def test_sign_out_keeps_the_other_account_signed_in(device, other_account_device):
    other_account_device.delete("/auth/session").raise_for_status()

    assert device.send_pull().status_code == 200


def test_account_deletion_keeps_the_other_accounts_data(device, other_account_device):
    device.add_photo()
    other_account_device.add_photo()

    other_account_device.delete("/account").raise_for_status()

    assert [record["id"] for record in device.pull_records()] == [PHOTO_ID]
    assert device.download_photo().content == JPEG_BYTES
