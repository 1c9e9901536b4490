"""Creation of development and test databases on the server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config as AlembicConfig
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///postgres"
ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_admin_url() -> str:
    """Return the address of an existing database, from which others are created."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def create_database(admin_url: str, name: str) -> str:
    """Create the database `name` unless it exists, and return its address."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_statement(
            admin_url, SQL("CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0"), name
        )
    return make_url(admin_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(admin_url: str) -> Iterator[str]:
    """Yield the address of a new, empty database, and drop it afterwards."""
    name = f"tilth_temporary_{uuid4().hex}"
    database_url = create_database(admin_url, name)
    try:
        yield database_url
    finally:
        _execute_statement(admin_url, SQL("DROP DATABASE {} WITH (FORCE)"), name)


def create_alembic_config(database_url: str) -> AlembicConfig:
    return AlembicConfig(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


def _execute_statement(admin_url: str, template: SQL, database_name: str) -> None:
    with psycopg.connect(admin_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(template.format(Identifier(database_name)))
