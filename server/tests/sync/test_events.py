import pytest

from tests.helpers.events import (
    connect_events,
    receive_close_code,
    receive_event_type,
)
from tests.helpers.polling import wait_until
from tests.helpers.records import build_record
from tilth_server.sync import events

TERMINATE_LISTENERS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'
"""


def test_push_on_another_worker_sends_a_change_hint(device, start_server):
    writer = start_server().sign_in()

    with device.subscribe_to_events() as websocket:
        writer.push_records(build_record())

        assert receive_event_type(websocket) == "change"


def test_hint_reaches_every_socket_of_the_account(device):
    with device.subscribe_to_events() as first, device.subscribe_to_events() as second:
        device.push_records(build_record())

        assert receive_event_type(first) == receive_event_type(second) == "change"


def test_change_during_a_listener_outage_is_hinted_after_it(device, database):
    with device.subscribe_to_events() as websocket:
        wait_until(lambda: database.execute(TERMINATE_LISTENERS).fetchall())
        device.push_records(build_record())

        assert receive_event_type(websocket) == "change"


def test_idle_socket_receives_a_heartbeat(device, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    with device.subscribe_to_events() as websocket:
        assert receive_event_type(websocket) == "heartbeat"


@pytest.mark.parametrize("message", ["malformed", "", b"binary"])
def test_invalid_token_closes_the_socket(server, message):
    with connect_events(server.client.base_url) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_socket_without_a_token_times_out(server, monkeypatch):
    monkeypatch.setattr(events, "TOKEN_TIMEOUT_SECONDS", 0.05)

    with connect_events(server.client.base_url) as websocket:
        assert receive_close_code(websocket) == 1008


def test_revoked_session_receives_no_further_hint(server, device):
    with device.subscribe_to_events() as websocket:
        device.delete("/auth/session").raise_for_status()
        server.sign_in().push_records(build_record())

        assert receive_close_code(websocket) == 4401
