"""The ASGI application: `uvicorn app.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app import health
from app.config import ServerSettings
from app.database import create_database_engine
from app.devices.router import router as devices_router
from app.errors import describe_errors, register_error_handlers
from app.events import EventListener
from app.sync.router import router as sync_router
from app.sync.websocket import router as websocket_router

MAX_BODY_BYTES = 8 * 1024 * 1024


def create_app(settings: ServerSettings) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_database_engine(settings.get_database_url(), settings.database_pool_size)
        event_listener = EventListener(settings.get_database_url())
        async with event_listener.run_in_background():
            yield {"settings": settings, "engine": engine, "event_listener": event_listener}
        engine.dispose()

    app = FastAPI(
        title="Wellworn sync API",
        version="1.0.0",
        lifespan=manage_resources,
        responses=describe_errors(503),
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
    )
    register_error_handlers(app)
    for router in (sync_router, websocket_router, devices_router, health.router):
        app.include_router(router)

    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "DELETE"],
            allow_headers=["Authorization", "Content-Type"],
            expose_headers=["Retry-After"],
        )
    return app


app = create_app(ServerSettings())
