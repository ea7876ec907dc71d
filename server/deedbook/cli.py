"""The `deedbook` command for operators."""

import json
from pathlib import Path
from typing import Annotated

import typer
from fastapi.openapi.utils import get_openapi
from sqlalchemy.orm import Session

from deedbook.app import API_TITLE, API_VERSION
from deedbook.database import connect_database, migrate_database
from deedbook.routes import api_router
from deedbook.sync.cursor import advance_epoch

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def apply_migrations(database_url: DatabaseUrl) -> None:
    """Upgrade the database schema to this release."""
    migrate_database(connect_database(database_url))


@cli.command()
def reset_cursors(database_url: DatabaseUrl) -> None:
    """Make every phone download its records again. Run this after a database restore."""
    with Session(connect_database(database_url)) as session, session.begin():
        advance_epoch(session)


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to output_path."""
    document = get_openapi(title=API_TITLE, version=API_VERSION, routes=api_router.routes)
    output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")
