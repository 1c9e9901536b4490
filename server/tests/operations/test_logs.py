"""The output of the production process holds no personal data."""

import re

import pytest

from tests.helpers.records import build_record
from tests.helpers.server import EMAIL

PRIVATE_RECORD = build_record(body='{"note":"private note"}')
COORDINATES = {"lat": 51.47783, "lon": -0.29561}


def read_log_messages(production_process):
    """Stop the process and return its output without timestamps and durations."""
    production_process.terminate()
    return [
        re.sub(r"^[\d-]+ [\d:,]+ | \d+ms", "", line)
        for line in production_process.read_output().splitlines()
    ]


@pytest.fixture
def failing_constraint(database):
    """A constraint whose violation message quotes the inserted row."""
    database.execute("ALTER TABLE records ADD CONSTRAINT always_fails CHECK (false)")
    yield
    database.execute("ALTER TABLE records DROP CONSTRAINT always_fails")


def test_successful_requests_log_only_route_and_status(
    production_process, production_device, smtp_inbox
):
    production_device.post("/auth/code", json={"email": EMAIL})
    code = smtp_inbox.messages[0]["Subject"][:6]
    production_device.post("/auth/verify", json={"email": EMAIL, "code": code})
    with production_device.subscribe_to_events():
        production_device.push_records(PRIVATE_RECORD)
    production_device.add_photo()
    production_device.get("/weather", params=COORDINATES)

    assert read_log_messages(production_process) == [
        "INFO POST /auth/code 204",
        "INFO POST /auth/verify 200",
        "INFO POST /sync/push 200",
        "INFO POST /sync/push 200",
        "INFO PUT /media/{photoId} 200",
        "INFO GET /weather 200",
    ]


@pytest.mark.usefixtures("failing_constraint")
def test_failed_requests_add_only_exception_classes(
    production_process, production_device, smtp_inbox, forecast_server
):
    smtp_inbox.rejects_messages = True
    forecast_server.status = 500

    production_device.post("/auth/code", json={"email": EMAIL})
    production_device.post("/auth/verify", json={"email": EMAIL})
    production_device.send_push([PRIVATE_RECORD])
    production_device.get("/weather", params=COORDINATES)
    production_device.get(f"/{EMAIL}")

    assert read_log_messages(production_process) == [
        "ERROR POST /auth/code 503 MailUnavailableError from SMTPDataError",
        "INFO POST /auth/verify 422",
        "ERROR POST /sync/push 500 IntegrityError from CheckViolation",
        "ERROR GET /weather 503 ForecastUnavailableError from HTTPStatusError",
        "INFO GET (no route) 404",
    ]
