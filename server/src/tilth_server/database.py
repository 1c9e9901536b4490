"""PostgreSQL connection settings and the SQLAlchemy engine."""

from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    # Releases the account lock of a worker that lost its network mid-transaction.
    "options": "-c idle_in_transaction_session_timeout=60s",
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )
