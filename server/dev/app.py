from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from deedbook.app import create_app
from deedbook.services import Services
from dev.router import router

BROWSER_PREVIEW_ORIGIN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
