"""The `deedbook` command for operators."""

import json
from pathlib import Path
from typing import Annotated

import typer
from fastapi.openapi.utils import get_openapi
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.app import API_TITLE, API_VERSION
from deedbook.articles.starter_library import load_starter_library
from deedbook.clock import SystemClock
from deedbook.database import connect_database
from deedbook.migrate import migrate_database
from deedbook.routes import api_router
from deedbook.sync.cursor import advance_epoch

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def apply_migrations(database_url: DatabaseUrl) -> None:
    """Upgrade the database schema to this release."""
    migrate_database(connect_database(database_url))


@cli.command()
def grant_admin(email: str, database_url: DatabaseUrl) -> None:
    """Make the account with this e-mail address a console administrator."""
    with Session(connect_database(database_url)) as session, session.begin():
        query = select(Account).where(func.lower(Account.email) == email.strip().lower())
        accounts = session.scalars(query).all()
        if not accounts:
            raise SystemExit(f"No account has email={email}. Sign in once at /admin to create it.")
        if len(accounts) > 1:
            raise SystemExit(f"email={email} is ambiguous: it matches {len(accounts)} accounts")
        accounts[0].console_role = "administrator"
    typer.echo(f"{email} is an administrator")


@cli.command()
def load_library(database_url: DatabaseUrl) -> None:
    """Publish the starter articles, and schedule one starter brief a day from now."""
    with Session(connect_database(database_url)) as session, session.begin():
        added_count = load_starter_library(session, start=SystemClock().get_now())
    typer.echo(f"Added {added_count} articles and briefs")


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
