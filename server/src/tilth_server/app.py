"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tilth_server.config import Config
from tilth_server.database import create_database_engine
from tilth_server.health.routes import router as health_router


def create_app(config: Config) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(config.database_url)
        yield {"engine": engine}
        await engine.dispose()

    app = FastAPI(title="Tilth", version="1.0.0", lifespan=manage_lifespan)
    app.include_router(health_router)
    return app
