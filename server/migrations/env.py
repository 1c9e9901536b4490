"""Alembic's environment. Uses the `database_url` attribute, or else DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from tilth_server.config import DatabaseConfig, load_config
from tilth_server.database import parse_database_url
from tilth_server.models import Base

database_url = (
    context.config.attributes.get("database_url")
    or load_config(DatabaseConfig).database_url
)
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        compare_server_default=True,
    )
    with context.begin_transaction():
        context.run_migrations()
