import json

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect


def connect_events(base_url):
    return connect(f"ws://{base_url.host}:{base_url.port}/sync/events", proxy=None)


def receive_event_type(websocket):
    return json.loads(websocket.recv(timeout=10))["type"]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        websocket.recv(timeout=10)
    return exception_info.value.rcvd.code
