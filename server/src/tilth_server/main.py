"""The production entry point: `python -m tilth_server.main`."""

import os

from fastapi import FastAPI

from tilth_server.app import create_app
from tilth_server.auth.smtp_mailer import SmtpMailer
from tilth_server.config import ProductionConfig, load_config
from tilth_server.services import Services
from tilth_server.weather.open_meteo import OpenMeteoProvider
from tilth_server.workers import run_workers


def create_production_app() -> FastAPI:
    config = load_config(ProductionConfig)
    services = Services(
        mailer=SmtpMailer(config), forecast_provider=OpenMeteoProvider(config)
    )
    return create_app(config, services)


def main() -> None:
    config = load_config(ProductionConfig)
    directory = config.media_directory
    if not (directory.is_dir() and os.access(directory, os.W_OK)):
        raise SystemExit(f"MEDIA_DIRECTORY: {directory} is not a writable directory.")
    run_workers("tilth_server.main:create_production_app", config)


if __name__ == "__main__":
    main()
