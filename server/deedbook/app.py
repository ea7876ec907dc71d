import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from deedbook.admin.console import mount_console
from deedbook.body_limits import BodyLimitMiddleware
from deedbook.errors import add_error_handlers
from deedbook.jobs.scheduler import run_scheduler
from deedbook.media.schemas import DOWNLOAD_MEDIA_TYPE
from deedbook.routes import api_router
from deedbook.services import Services
from deedbook.sync.events import RevisionBroadcaster

API_TITLE = "Deedbook API"
API_VERSION = "1.0.0"
# Compressing a response that fits one packet saves no time.
PACKET_BYTES = 1400
UNCOMPRESSED_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, DOWNLOAD_MEDIA_TYPE)


def create_app(services: Services) -> FastAPI:
    broadcaster = RevisionBroadcaster(services.engine.url)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        # Otherwise a large sync page triggers collections that traverse every imported module.
        gc.freeze()
        async with broadcaster.run_listener():
            with run_scheduler(services):
                yield

    app = FastAPI(
        title=API_TITLE, version=API_VERSION, lifespan=lifespan, docs_url=None, redoc_url=None
    )
    app.state.services = services
    app.state.broadcaster = broadcaster
    app.add_middleware(
        GZipMiddleware,
        minimum_size=PACKET_BYTES,
        compresslevel=3,
        exclude_content_types=UNCOMPRESSED_TYPES,
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    app.include_router(api_router)
    mount_console(app, services)
    return app
