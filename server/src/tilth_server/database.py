"""The SQLAlchemy engine and its FastAPI dependency."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def create_database_engine(database_url: str) -> AsyncEngine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_async_engine(url, pool_pre_ping=True, hide_parameters=True)


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.state.engine
    return engine


EngineDependency = Annotated[AsyncEngine, Depends(get_engine)]
