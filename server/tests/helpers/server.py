"""The application on a real socket, in a thread of the test process."""

import socket
from contextlib import ExitStack, contextmanager
from threading import Thread

import httpx
import uvicorn

from tests.helpers.device import Device
from tests.helpers.polling import wait_until
from tilth_server.app import create_app

EMAIL = "owner@example.com"
OTHER_EMAIL = "other@example.com"


def find_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class RunningServer:
    def __init__(self, url, services, exit_stack):
        self.url = url
        self.services = services
        self.client = exit_stack.enter_context(
            httpx.Client(base_url=url, timeout=30, verify=False)
        )
        self._exit_stack = exit_stack

    def request_code(self, email=EMAIL, headers=None):
        return self.client.post("/auth/code", json={"email": email}, headers=headers)

    def fetch_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return self.services.mailer.codes_by_email[email]

    def verify_code(self, code, email=EMAIL):
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=EMAIL):
        body = self.verify_code(self.fetch_code(email), email).raise_for_status().json()
        device = Device(self.url, body["token"], body["accountId"])
        return self._exit_stack.enter_context(device)


@contextmanager
def run_server(config, services):
    server = uvicorn.Server(
        uvicorn.Config(create_app(config, services), log_config=None)
    )
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    thread = Thread(target=server.run, args=([listener],))
    thread.start()
    try:
        wait_until(lambda: server.started)
        with ExitStack() as exit_stack:
            yield RunningServer(url, services, exit_stack)
    finally:
        server.should_exit = True
        thread.join()
