from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from deedbook.errors import add_error_handlers
from deedbook.jobs.scheduler import run_scheduler
from deedbook.routes import api_router
from deedbook.services import Services
from deedbook.sync.events import RevisionBroadcaster

API_TITLE = "Deedbook API"
API_VERSION = "1.0.0"
MAX_BODY_BYTES = 4 * 1024 * 1024


def create_app(services: Services) -> FastAPI:
    broadcaster = RevisionBroadcaster(services.engine.url)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with broadcaster.run_listener():
            with run_scheduler(services):
                yield

    app = FastAPI(
        title=API_TITLE, version=API_VERSION, lifespan=lifespan, docs_url=None, redoc_url=None
    )
    app.state.services = services
    app.state.broadcaster = broadcaster
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_error_handlers(app)
    app.include_router(api_router)
    return app
