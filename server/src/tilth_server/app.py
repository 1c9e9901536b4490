"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from tilth_server.accounts.routes import router as account_router
from tilth_server.auth.routes import router as auth_router
from tilth_server.config import Config
from tilth_server.context import AppContext
from tilth_server.database import create_database_engine, create_read_engine
from tilth_server.error_handlers import register_error_handlers
from tilth_server.health.routes import router as health_router
from tilth_server.logs import RequestLogMiddleware
from tilth_server.media.routes import router as media_router
from tilth_server.purge import create_purge_scheduler
from tilth_server.services import Services
from tilth_server.sync.changes import ChangeListener
from tilth_server.sync.routes import router as sync_router
from tilth_server.weather.routes import router as weather_router

MAX_CONCURRENT_LARGE_BODIES = 4


def create_app(config: Config, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        engine = create_database_engine(config.database_url, config.database_pool_size)
        read_engine = create_read_engine(config.database_url, config.database_pool_size)
        context = AppContext(
            config=config,
            services=services,
            engine=engine,
            read_engine=read_engine,
            change_listener=ChangeListener(config.database_url),
            large_body_semaphore=asyncio.Semaphore(MAX_CONCURRENT_LARGE_BODIES),
        )
        listener_task = asyncio.create_task(context.change_listener.listen_forever())
        scheduler = create_purge_scheduler(
            engine, config.media_directory, config.purge_interval_seconds
        )
        scheduler.start()
        yield {"context": context}
        scheduler.shutdown()
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()
        await read_engine.dispose()

    return create_api(manage_lifespan)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes. Without `lifespan`, the result can only describe itself."""
    app = FastAPI(
        title="Tilth",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.include_router(auth_router)
    app.include_router(account_router)
    app.include_router(sync_router)
    app.include_router(media_router)
    app.include_router(weather_router)
    app.include_router(health_router)
    return app
