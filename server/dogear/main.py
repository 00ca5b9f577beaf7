"""The application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache

import httpx
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from dogear import health
from dogear.account.router import router as account_router
from dogear.archives.router import router as archives_router
from dogear.auth.identity_keys import IdentityKeyCache, IdentityKeySource
from dogear.auth.router import router as auth_router
from dogear.body_limit import BodyLimitMiddleware
from dogear.concurrency_limits import ConcurrencyLimits
from dogear.database import create_database_engine, create_session_factory
from dogear.errors import ErrorResponse, register_error_handlers
from dogear.grocery.router import router as grocery_router
from dogear.grocery.router import static_files as grocery_static_files
from dogear.images.router import router as images_router
from dogear.imports.context import ParserRunner
from dogear.imports.importer import preload_parsers, run_in_process
from dogear.imports.router import router as imports_router
from dogear.json_limit import JsonLimitMiddleware
from dogear.nutrition.router import router as nutrition_router
from dogear.nutrition.service import preload_nutrition_data
from dogear.semaphores import FairSemaphore
from dogear.settings import Settings
from dogear.sync.change_listener import ChangeListener
from dogear.sync.router import router as sync_router


@cache
def freeze_startup_objects() -> None:
    """Keep the modules and the nutrition data out of the collections that a large pull triggers.

    Runs once a process: a frozen cycle is never freed, and the tests start many apps.
    """
    gc.collect()
    gc.freeze()


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    await asyncio.gather(
        asyncio.to_thread(preload_nutrition_data), preload_parsers(app.state.run_parser)
    )
    freeze_startup_objects()
    async with app.state.http_transport, app.state.change_listener.run_in_background():
        yield
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Dogear API",
        version="0.1.0",
        docs=None,
        lifespan=manage_resources,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    register_error_handlers(api)
    api.add_middleware(JsonLimitMiddleware)
    api.add_middleware(BodyLimitMiddleware)
    # For sync pages, which shrink severalfold. Images and archives are excluded by default.
    api.add_middleware(GZipMiddleware, minimum_size=1_000, compresslevel=3)
    api.include_router(health.router)
    api.include_router(auth_router)
    api.include_router(account_router)
    api.include_router(images_router)
    api.include_router(sync_router)
    api.include_router(nutrition_router)
    api.include_router(imports_router)
    api.include_router(archives_router)
    api.include_router(grocery_router)
    api.mount("/grocery/static", grocery_static_files)
    return api


def create_app(
    settings: Settings,
    *,
    http_transport: httpx.AsyncBaseTransport,
    identity_key_source: IdentityKeySource,
    run_parser: ParserRunner = run_in_process,
) -> FastAPI:
    """Return the API. `http_transport` carries imports and the requests for Apple's tokens."""
    app = create_api()
    app.state.settings = settings
    app.state.http_transport = http_transport
    app.state.run_parser = run_parser
    app.state.identity_key_cache = IdentityKeyCache(identity_key_source)
    app.state.session_semaphore = FairSemaphore(settings.database_pool_size)
    app.state.concurrency_limits = ConcurrencyLimits()
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine)
    return app
