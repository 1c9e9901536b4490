"""The production `Mailer`."""

import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
from pydantic import NameEmail

from tilth_server.auth.service import CODE_LIFETIME_MINUTES
from tilth_server.config import SmtpConfig
from tilth_server.errors import MailUnavailableError

SEND_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, config: SmtpConfig) -> None:
        self._config = config

    async def send_code(self, email: str, code: str) -> None:
        config = self._config
        password = config.smtp_password
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    _build_message(config.smtp_sender, email, code),
                    recipients=[email],
                    hostname=config.smtp_host,
                    port=config.smtp_port,
                    username=config.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=config.smtp_security == "tls",
                    start_tls=config.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError from error


def _build_message(sender: NameEmail, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr((sender.name, sender.email))
    message["To"] = recipient
    message["Subject"] = f"{code} is your Tilth sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.email.split("@")[-1])
    message.set_content(
        f"Your Tilth sign-in code is {code}.\n\n"
        f"It works once, within {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    return message
