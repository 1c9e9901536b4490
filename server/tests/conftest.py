import shutil
import socket
from contextlib import ExitStack

import psycopg
import pytest

from dev import databases
from tests.helpers.device import Device
from tests.helpers.fakes import RecordingForecastProvider, RecordingMailer
from tests.helpers.processes import run_server_process
from tests.helpers.server import OTHER_EMAIL, run_server
from tests.helpers.upstream import run_forecast_server, run_smtp_server
from tilth_server.config import Config
from tilth_server.models import Base
from tilth_server.services import Services


def create_services(mailer=None, forecast_provider=None):
    return Services(
        mailer=mailer or RecordingMailer(),
        forecast_provider=forecast_provider or RecordingForecastProvider(),
    )


@pytest.fixture(scope="session")
def database_url():
    with databases.create_temporary_database(databases.get_admin_url()) as url:
        databases.migrate_database(url)
        yield url


@pytest.fixture
def unreachable_database_url():
    # A bound socket that does not listen reserves the port and accepts no connection.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/postgres"


@pytest.fixture(scope="session")
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(autouse=True)
def clear_stored_data(database, media_directory):
    for table in reversed(Base.metadata.sorted_tables):
        database.execute(f"DELETE FROM {table.name}")
    shutil.rmtree(media_directory)
    media_directory.mkdir()


@pytest.fixture(scope="session")
def settings(database_url, media_directory):
    return {
        "database_url": database_url,
        "media_directory": media_directory,
        "token_secret": "test-token-secret-0123456789abcdef",
        "hash_secret": "test-hash-secret-0123456789abcdefg",
        # Keeps the scheduled purge from running during unrelated tests.
        "purge_interval_seconds": 10**10,
    }


@pytest.fixture(scope="module")
def server(settings):
    """A server with default limits and recording fakes."""
    with run_server(Config(**settings), create_services()) as running_server:
        yield running_server


@pytest.fixture
def device(server):
    return server.sign_in()


@pytest.fixture
def other_account_device(server):
    return server.sign_in(OTHER_EMAIL)


@pytest.fixture
def start_server(settings):
    """Return a function that starts another worker on the same database."""
    with ExitStack() as exit_stack:

        def start_with_overrides(mailer=None, forecast_provider=None, **overrides):
            config = Config(**settings | overrides)
            services = create_services(mailer, forecast_provider)
            return exit_stack.enter_context(run_server(config, services))

        yield start_with_overrides


@pytest.fixture
def smtp_inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def forecast_server():
    with run_forecast_server() as running_server:
        yield running_server


@pytest.fixture
def production_settings(settings, smtp_inbox, forecast_server):
    weather_settings = {"weather_api_url": forecast_server.url}
    return settings | smtp_inbox.get_settings() | weather_settings


@pytest.fixture
def production_process(production_settings, tmp_path):
    """The production entry point, on the same database and secrets as `server`."""
    arguments = ["tilth_server.main"]
    with run_server_process(arguments, production_settings, tmp_path) as process:
        yield process


@pytest.fixture
def production_device(production_process, device):
    """The session of `device`, connected to `production_process`."""
    with Device(production_process.url, device.token, device.account_id) as client:
        yield client
