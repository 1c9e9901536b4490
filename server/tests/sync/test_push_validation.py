import json

import pytest

from tests.helpers.records import build_record, build_records
from tests.helpers.responses import get_error

MAX_PUSH_BYTES = 2 * 1024 * 1024
MAX_BODY_BYTES = 32 * 1024


def post_content(device, content):
    headers = {"Content-Type": "application/json"}
    return device.post("/sync/push", content=content, headers=headers)


@pytest.mark.parametrize(
    "overrides",
    [
        {"body": '{ "note": "Ünï 🌱 \\"quoted\\" \\\\ \'; DROP TABLE records" }\n'},
        {"body": '{"note":"\\u0000 and a truncated emoji \\ud83c"}'},
        {"body": "1" * MAX_BODY_BYTES},
        {"kind": "futureKind"},
        {"id": "turn:0b0e7a52-6c1d-4c53-9a55-3f1f6a1d2c01"},
        {"id": '"\\{é},' + "x" * 122, "projectId": '"\\{é},'},
        {"updatedAt": 2**53 - 1},
    ],
)
def test_record_is_returned_unchanged(device, overrides):
    record = build_record(**overrides)

    device.push_records(record)

    assert device.pull_records() == [record]


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"body": "1" * (MAX_BODY_BYTES + 1)}, 413),
        ({"body": "é" * (MAX_BODY_BYTES // 2 + 1)}, 413),
        ({"body": "\x00"}, 422),
        ({"body": "\ud83c"}, 422),
        ({"body": None}, 422),
        ({"deleted": True}, 422),
        ({"kind": "two words"}, 422),
        ({"kind": "project", "projectId": "project-1"}, 422),
        ({"id": "x" * 129}, 422),
        ({"id": "\x00"}, 422),
        ({"projectId": ""}, 422),
        ({"projectId": "\ud83c"}, 422),
        ({"updatedAt": -1}, 422),
        ({"updatedAt": 2**53}, 422),
    ],
)
def test_invalid_value_rejects_only_its_record(device, overrides, expected_status):
    invalid_record, valid_record = build_record(**overrides), build_record(id="valid")

    response = post_content(
        device, json.dumps({"records": [invalid_record, valid_record]})
    )

    [rejection] = response.json()["rejected"]
    assert rejection["id"] == invalid_record["id"]
    assert rejection["status"] == expected_status
    assert device.pull_records() == [valid_record]


def test_wrong_type_refuses_the_request_and_names_the_field(device):
    response = device.send_push([build_record(updatedAt="2026-05-01T08:00:00Z")])

    assert get_error(response) == (422, "invalidRequest")
    assert "records.0.updatedAt" in response.json()["message"]


def test_id_that_cannot_be_encoded_refuses_the_request(device):
    content = json.dumps({"records": [build_record(id="\ud83c")]})

    assert get_error(post_content(device, content)) == (422, "invalidRequest")


def test_malformed_json_is_refused(device):
    assert get_error(post_content(device, '{"records": [')) == (422, "invalidRequest")


def test_push_of_1001_records_is_refused(device):
    response = device.send_push(build_records(1001))

    assert get_error(response) == (413, "payloadTooLarge")
    assert device.pull_records() == []


def test_push_at_the_byte_limit_is_accepted(device):
    content = '{"records": []}'.rjust(MAX_PUSH_BYTES)

    assert post_content(device, content).json() == {"rejected": []}


def test_push_past_the_byte_limit_is_refused(device):
    content = '{"records": []}'.rjust(MAX_PUSH_BYTES + 1)

    assert get_error(post_content(device, content)) == (413, "payloadTooLarge")


def test_byte_limit_applies_without_a_content_length(device):
    chunks = iter([b" " * MAX_PUSH_BYTES, b'{"records": []}'])

    assert get_error(post_content(device, chunks)) == (413, "payloadTooLarge")
