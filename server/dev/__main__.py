"""Run the development server, with its own database and fake external services."""

import os
import signal
from argparse import ArgumentParser, Namespace
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from sqlalchemy.exc import ArgumentError

from dev import databases
from tilth_server.config import Config, UvicornConfig, load_config
from tilth_server.workers import run_workers

DATABASE_NAME = "tilth_dev"
MEDIA_DIRECTORY = Path(__file__).parent.parent / ".dev-media"
EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and remove both on exit",
    )
    parser.add_argument("--workers", type=int, default=1, help="worker process count")
    return parser.parse_args()


def handle_exit_signal(*_: object) -> None:
    """Exit through the cleanup handlers, which further signals cannot interrupt."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    raise SystemExit


def prepare_database(exit_stack: ExitStack, is_temporary: bool) -> str:
    """Create and migrate the database, and return its address."""
    try:
        admin_url = databases.get_admin_url()
        database_url = (
            exit_stack.enter_context(databases.create_temporary_database(admin_url))
            if is_temporary
            else databases.create_database(admin_url, DATABASE_NAME)
        )
    except (psycopg.Error, ArgumentError) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL. Start it or set DATABASE_URL. ({reason})"
        ) from None
    databases.migrate_database(database_url)
    return database_url


def prepare_media_directory(exit_stack: ExitStack, is_temporary: bool) -> str:
    if is_temporary:
        return exit_stack.enter_context(TemporaryDirectory(prefix="tilth-media-"))
    MEDIA_DIRECTORY.mkdir(exist_ok=True)
    return str(MEDIA_DIRECTORY)


def main() -> None:
    arguments = parse_arguments()
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, handle_exit_signal)

    with ExitStack() as exit_stack:
        # Worker processes read their configuration from the environment.
        os.environ.update(
            DATABASE_URL=prepare_database(exit_stack, arguments.temporary),
            MEDIA_DIRECTORY=prepare_media_directory(exit_stack, arguments.temporary),
            TOKEN_SECRET="development-only-token-secret-0000",
            HASH_SECRET="development-only-hash-secret-00000",
            WORKER_COUNT=str(arguments.workers),
        )
        # Reports an invalid setting once, and not from each worker.
        load_config(Config)
        config = load_config(UvicornConfig)
        print(f"Starting the server at http://{config.host}:{config.port}", flush=True)
        run_workers("dev.app:create_development_app", config)


if __name__ == "__main__":
    main()
