"""Development entry point: `python -m dev`. Reads DATABASE_URL, HOST and PORT."""

import os
import signal
import sys
from contextlib import nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from deedbook.database import connect_database
from deedbook.migrate import migrate_database
from dev.databases import create_database, create_scratch_database, get_database_url
from dev.demo.seed import seed_demo_accounts
from dev.services import create_dev_services

MEDIA_DIRECTORY = Path(__file__).parent / ".media"
SCRATCH_HELP = "Use a temporary database and media directory, and run jobs only on request."
WORKERS_HELP = "The number of server processes. Each has its own clock and calendar feeds."


def main(
    scratch: Annotated[bool, typer.Option(help=SCRATCH_HELP)] = False,
    workers: Annotated[int, typer.Option(help=WORKERS_HELP)] = 1,
) -> None:
    # uvicorn re-raises SIGTERM after shutdown; SystemExit lets the scratch database be dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_scratch_database() if scratch else nullcontext(get_database_url()) as database_url,
        TemporaryDirectory() if scratch else nullcontext(str(MEDIA_DIRECTORY)) as media_directory,
    ):
        create_database(database_url)
        engine = connect_database(database_url)
        migrate_database(engine)
        seed_demo_accounts(
            create_dev_services(engine, Path(media_directory), scheduler_enabled=False)
        )
        engine.dispose()
        os.environ.update(
            DATABASE_URL=database_url,
            MEDIA_DIRECTORY=media_directory,
            SCHEDULER_ENABLED=str(not scratch),
        )
        uvicorn.run(
            "dev.worker:create_worker_app",
            factory=True,
            workers=workers,
            # All interfaces by default, so a phone on the same network can connect.
            host=os.environ.get("HOST", "127.0.0.1" if scratch else "0.0.0.0"),
            port=int(os.environ.get("PORT", "8000")),
            log_level="warning" if scratch else "info",
            access_log=False,
            # Above Node's 5 s, so that a test client never reuses a connection as it closes.
            timeout_keep_alive=60,
            timeout_graceful_shutdown=2,
        )


typer.run(main)
