from uuid import uuid4

import pytest

from tests.helpers.records import PHOTO_ID, build_jpeg, build_record, build_tombstone
from tests.helpers.responses import get_error

LIMIT_BYTES = 10_000
# One of these fits within the limit, and any two exceed it.
LARGE_BODY = "1" * 6000
LARGE_JPEG = build_jpeg(6000)


@pytest.fixture
def device(start_server):
    return start_server(account_storage_limit_bytes=LIMIT_BYTES).sign_in()


def test_record_past_the_limit_is_rejected(device):
    device.push_records(build_record(id="first", body=LARGE_BODY))

    [rejection] = device.push_records(build_record(id="second", body=LARGE_BODY))

    assert rejection["status"] == 403
    assert [record["id"] for record in device.pull_records()] == ["first"]


def test_photo_past_the_limit_is_refused(device):
    device.push_records(build_record(body=LARGE_BODY))

    assert get_error(device.add_photo(LARGE_JPEG)) == (403, "storageFull")


def test_overwritten_versions_do_not_count(device):
    for updated_at in range(10):
        record = build_record(updatedAt=updated_at, body="1" * 3000)

        assert device.push_records(record) == []


def test_tombstone_is_accepted_in_a_batch_past_the_limit(device):
    device.push_records(build_record(id="first", body=LARGE_BODY))

    tombstone = build_tombstone(id="first")
    device.push_records(tombstone, build_record(id="second", body=LARGE_BODY))

    assert device.pull_records() == [tombstone]


def test_deleting_a_photo_frees_its_storage_before_the_purge(device):
    device.add_photo(LARGE_JPEG).raise_for_status()

    device.push_records(build_tombstone(kind="photo", id=PHOTO_ID))

    assert device.add_photo(LARGE_JPEG, str(uuid4())).status_code == 200
