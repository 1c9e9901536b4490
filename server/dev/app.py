"""The development application: fake services, and CORS for the browser preview."""

import signal

import email_validator
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes import ConsoleMailer, FixedForecastProvider
from tilth_server.app import create_app
from tilth_server.config import Config, load_config
from tilth_server.services import Services

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_development_app() -> FastAPI:
    # On Ctrl-C, both the terminal and `npm run dev` send SIGINT. uvicorn aborts its
    # shutdown on a second SIGINT, but not on a second SIGTERM.
    signal.signal(signal.SIGINT, lambda *_: signal.raise_signal(signal.SIGTERM))
    # Accepts addresses in the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    services = Services(
        mailer=ConsoleMailer(), forecast_provider=FixedForecastProvider()
    )
    app = create_app(load_config(Config), services)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
