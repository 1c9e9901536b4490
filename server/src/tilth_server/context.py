"""The resources of one worker, and the FastAPI dependencies shared by features."""

from asyncio import Semaphore
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from tilth_server.config import Config
from tilth_server.services import Services
from tilth_server.sync.changes import ChangeListener


@dataclass(frozen=True)
class AppContext:
    config: Config
    services: Services
    engine: AsyncEngine
    read_engine: AsyncEngine
    change_listener: ChangeListener
    large_body_semaphore: Semaphore


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ContextDependency = Annotated[AppContext, Depends(get_context)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
