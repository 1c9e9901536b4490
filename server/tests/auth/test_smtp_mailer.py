import re
import socket

import pytest

from tests.helpers.responses import get_error
from tests.helpers.server import EMAIL
from tilth_server.auth import smtp_mailer
from tilth_server.config import SmtpConfig


@pytest.fixture
def start_smtp_backed_server(start_server, smtp_inbox):
    def start_with_overrides(**overrides):
        config = SmtpConfig(**smtp_inbox.get_settings() | overrides)
        return start_server(mailer=smtp_mailer.SmtpMailer(config))

    return start_with_overrides


def test_code_in_the_delivered_message_signs_in(start_smtp_backed_server, smtp_inbox):
    server = start_smtp_backed_server()
    server.request_code()

    code = re.search(r"\d{6}", smtp_inbox.messages[0].get_content())[0]

    assert server.verify_code(code).status_code == 200


def test_message_has_the_sender_and_recipient(start_smtp_backed_server, smtp_inbox):
    start_smtp_backed_server().request_code()

    [message] = smtp_inbox.messages
    assert (message["From"], message["To"]) == ("Tilth <codes@example.com>", EMAIL)


@pytest.mark.parametrize("email", ["zoë@example.com", "owner@bücher.example.com"])
def test_internationalized_email_is_delivered(
    start_smtp_backed_server, smtp_inbox, email
):
    start_smtp_backed_server().request_code(email)

    assert len(smtp_inbox.messages) == 1


def test_refused_message_returns_503(start_smtp_backed_server, smtp_inbox):
    smtp_inbox.rejects_messages = True

    response = start_smtp_backed_server().request_code()

    assert get_error(response) == (503, "mailUnavailable")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_encryption_never_falls_back_to_plaintext(
    start_smtp_backed_server, smtp_inbox, security
):
    response = start_smtp_backed_server(smtp_security=security).request_code()

    assert get_error(response) == (503, "mailUnavailable")
    assert smtp_inbox.messages == []


def test_unresponsive_smtp_server_returns_503(start_smtp_backed_server, monkeypatch):
    monkeypatch.setattr(smtp_mailer, "SEND_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = start_smtp_backed_server(smtp_port=listener.getsockname()[1])
        response = server.request_code()

    assert get_error(response) == (503, "mailUnavailable")
