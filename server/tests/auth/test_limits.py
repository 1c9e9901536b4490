from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.helpers.responses import get_error
from tests.helpers.server import OTHER_EMAIL


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(server, attempt_count):
    """Request a code, submit `attempt_count` wrong ones and return the right one."""
    code = server.fetch_code()
    for _ in range(attempt_count):
        server.verify_code(derive_wrong_code(code))
    return code


def test_wrong_code_is_reported_as_wrong(server):
    response = server.verify_code(derive_wrong_code(server.fetch_code()))

    assert get_error(response) == (400, "wrongCode")


def test_fifth_attempt_can_succeed(server):
    code = submit_wrong_codes(server, 4)

    assert server.verify_code(code).status_code == 200


def test_five_wrong_attempts_invalidate_the_code(server):
    code = submit_wrong_codes(server, 5)

    assert get_error(server.verify_code(code)) == (400, "expiredCode")


def test_only_five_of_thirty_simultaneous_wrong_codes_are_compared(
    server, start_server
):
    workers = [server, start_server()] * 15
    wrong_code = derive_wrong_code(server.fetch_code())

    with ThreadPoolExecutor(30) as executor:
        responses = executor.map(lambda worker: worker.verify_code(wrong_code), workers)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrongCode": 5, "expiredCode": 25}


def test_ten_failures_block_the_email_for_a_day(server):
    submit_wrong_codes(server, 5)
    submit_wrong_codes(server, 5)

    response = server.verify_code(server.fetch_code())

    assert get_error(response) == (429, "rateLimited")
    assert int(response.headers["Retry-After"]) == pytest.approx(86_400, abs=60)


def test_failure_block_ends_with_its_window(server, database):
    submit_wrong_codes(server, 5)
    submit_wrong_codes(server, 5)
    database.execute("UPDATE sign_in_codes SET failures_expire_at = '2000-01-01'")

    assert server.verify_code(server.fetch_code()).status_code == 200


def test_sixth_code_for_one_email_is_refused_for_an_hour(server):
    for _ in range(5):
        server.fetch_code()

    response = server.request_code()

    assert get_error(response) == (429, "rateLimited")
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_sending_limit_ends_with_its_window(server, database):
    for _ in range(6):
        server.request_code()
    database.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert server.request_code().status_code == 204


def test_client_limit_is_shared_by_emails_and_workers(start_server):
    start_server(codes_per_client_per_hour=1).fetch_code()

    response = start_server(codes_per_client_per_hour=1).request_code(OTHER_EMAIL)

    assert get_error(response) == (429, "rateLimited")


def test_client_limit_uses_the_address_forwarded_by_a_local_proxy(start_server):
    server = start_server(codes_per_client_per_hour=1)
    server.request_code(headers={"X-Forwarded-For": "192.0.2.1"})

    response = server.request_code(headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 204


def test_oversized_request_body_is_refused(server):
    assert get_error(server.request_code("a" * 5000)) == (413, "payloadTooLarge")
