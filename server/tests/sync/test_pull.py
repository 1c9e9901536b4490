from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.helpers.records import build_record, build_records
from tests.helpers.responses import get_error


def push_in_batches(device, records, batch_size):
    for index in range(0, len(records), batch_size):
        device.push_records(*records[index : index + batch_size])


def test_pull_without_changes_keeps_the_cursor(device):
    device.push_records(build_record())
    cursor = device.pull_page()["since"]

    page = device.pull_page(cursor)

    assert page == {"records": [], "since": cursor, "hasMore": False}


def test_late_upload_of_an_old_record_follows_the_cursor(device):
    device.push_records(build_record(id="recent", updatedAt=2000))
    cursor = device.pull_page()["since"]

    offline_record = build_record(id="offline", updatedAt=1000)
    device.push_records(offline_record)

    assert device.pull_records(cursor) == [offline_record]


@pytest.mark.parametrize(("record_count", "has_more"), [(1000, False), (1001, True)])
def test_page_holds_at_most_1000_records(device, record_count, has_more):
    push_in_batches(device, build_records(record_count), batch_size=1000)

    page = device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (1000, has_more)


def test_page_holds_at_most_2_mib_after_escaping(device):
    push_in_batches(device, build_records(40, body='"' * 32_000), batch_size=20)

    response = device.send_pull()

    assert len(response.content) <= 2 * 1024 * 1024
    assert response.json()["hasMore"]


@pytest.mark.parametrize(("record_count", "body_bytes"), [(2100, 10), (150, 32_000)])
def test_pages_deliver_every_record_once(device, record_count, body_bytes):
    records = build_records(record_count, body="1" * body_bytes)
    push_in_batches(device, records, batch_size=record_count // 3)

    assert device.pull_records() == records


@pytest.mark.parametrize("cursor", ["2026-05-01", "a.-1", "a.1\n", "a." + "9" * 19])
def test_malformed_cursor_is_refused(device, cursor):
    assert get_error(device.send_pull(cursor)) == (422, "invalidRequest")


def test_polling_reader_misses_no_row_of_concurrent_pushes(
    server, start_server, device
):
    writers = [worker.sign_in() for worker in [server, start_server()] * 2]
    record_lists = [build_records(200, f"writer-{index}") for index in range(4)]
    pulled_ids, cursor = [], None

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [
            executor.submit(push_in_batches, writer, records, batch_size=4)
            for writer, records in zip(writers, record_lists, strict=True)
        ]
        while not all(future.done() for future in futures):
            page = device.pull_page(cursor)
            pulled_ids += [record["id"] for record in page["records"]]
            cursor = page["since"]
    pulled_ids += [record["id"] for record in device.pull_records(cursor)]

    expected_ids = [record["id"] for records in record_lists for record in records]
    assert sorted(pulled_ids) == sorted(expected_ids)
