from typing import Literal

from fastapi import APIRouter, HTTPException, status
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tilth_server.database import EngineDependency

router = APIRouter()


class HealthResponse(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(engine: EngineDependency) -> HealthResponse:
    """Return 200 if the database accepts a query, otherwise 503."""
    try:
        async with engine.connect() as connection:
            await connection.execute(select(1))
    except OperationalError as error:
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE, "The database is unreachable."
        ) from error
    return HealthResponse(status="ok")
