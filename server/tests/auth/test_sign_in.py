from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.helpers.responses import get_error
from tests.helpers.server import EMAIL, OTHER_EMAIL
from tilth_server.models import Base


def test_mailed_code_returns_a_valid_token(server):
    token = server.verify_code(server.fetch_code()).json()["token"]

    headers = {"Authorization": f"Bearer {token}"}
    assert server.client.get("/sync/pull", headers=headers).status_code == 200


def test_email_case_and_surrounding_spaces_are_ignored(server, device):
    response = server.verify_code(server.fetch_code(), email=f" {EMAIL.upper()} ")

    assert response.json()["accountId"] == device.account_id


@pytest.mark.parametrize(
    "email", ["", "owner", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@c.d"]
)
def test_invalid_email_is_refused(server, email):
    assert get_error(server.request_code(email)) == (422, "invalidRequest")


def test_code_request_does_not_reveal_an_account(server):
    server.sign_in(EMAIL)

    known, unknown = server.request_code(EMAIL), server.request_code(OTHER_EMAIL)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_verification_does_not_reveal_an_account(server):
    server.sign_in(EMAIL)

    known = server.verify_code("000000", EMAIL)
    unknown = server.verify_code("000000", OTHER_EMAIL)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_code_is_valid_for_ten_minutes(server, database):
    code = server.fetch_code()
    database.execute("UPDATE sign_in_codes SET expires_at = expires_at - interval '9m'")

    assert server.verify_code(code).status_code == 200


def test_code_expires_after_ten_minutes(server, database):
    code = server.fetch_code()
    database.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - interval '10m'"
    )

    assert get_error(server.verify_code(code)) == (400, "expiredCode")


def test_code_is_single_use(server):
    code = server.fetch_code()
    server.verify_code(code)

    assert get_error(server.verify_code(code)) == (400, "expiredCode")


def test_concurrent_uses_of_one_code_return_one_token(server):
    code = server.fetch_code()

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(server.verify_code, [code] * 10))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


def test_code_does_not_sign_in_another_email(server):
    response = server.verify_code(server.fetch_code(EMAIL), OTHER_EMAIL)

    assert get_error(response) == (400, "expiredCode")


def test_database_holds_no_email_or_client_address(server, database):
    server.sign_in(EMAIL)

    rows = [
        database.execute(f"SELECT * FROM {table_name}").fetchall()
        for table_name in Base.metadata.tables
    ]

    assert EMAIL not in repr(rows)
    assert "127.0.0.1" not in repr(rows)
