"""The app factory that each server process calls, once the database is migrated."""

from pathlib import Path

from fastapi import FastAPI
from pydantic_settings import BaseSettings

from deedbook.database import connect_database
from dev.app import create_dev_app
from dev.services import create_dev_services


class WorkerSettings(BaseSettings):
    database_url: str
    media_directory: Path
    scheduler_enabled: bool


def create_worker_app() -> FastAPI:
    settings = WorkerSettings()
    services = create_dev_services(
        connect_database(settings.database_url),
        settings.media_directory,
        scheduler_enabled=settings.scheduler_enabled,
    )
    return create_dev_app(services)
