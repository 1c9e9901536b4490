from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tilth_server.context import ContextDependency
from tilth_server.errors import describe_errors
from tilth_server.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(context: ContextDependency) -> HealthResponse:
    """Return 200 if the database accepts a query, otherwise 503."""
    async with context.engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
