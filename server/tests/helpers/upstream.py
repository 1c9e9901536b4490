"""Local SMTP and forecast servers for the production adapters to call."""

import email.policy
import json
from contextlib import contextmanager
from email import message_from_bytes
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from aiosmtpd.controller import Controller

from tests.helpers.server import find_unused_port


class SmtpInbox:
    def __init__(self):
        self.port = find_unused_port()
        self.messages = []
        self.rejects_messages = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.rejects_messages:
            return f"550 No mailbox for {envelope.rcpt_tos[0]}"
        message = message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"

    def get_settings(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_sender": "Tilth <codes@example.com>",
        }


@contextmanager
def run_smtp_server():
    inbox = SmtpInbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def build_open_meteo_body(temperatures=(20,) * 25, precipitation=(0,) * 25):
    hourly = {"temperature_2m": temperatures, "precipitation": precipitation}
    return json.dumps({"hourly": hourly})


class ForecastRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        self.send_response_only(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())


class ForecastServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ForecastRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status = 200
        self.body = build_open_meteo_body()
        self.requested_paths = []


@contextmanager
def run_forecast_server():
    with ForecastServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
