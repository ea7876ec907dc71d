import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from deedbook.database import connect_database

DEFAULT_DATABASE_URL = "postgresql:///deedbook_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = connect_database(replace_database_name(database_url, "postgres"))
    with engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()


def create_database(database_url: str) -> None:
    """Does nothing if the database exists."""
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL has no database name")
    with connect_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            statement = f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            connection.execute(text(statement))


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yields the URL of an empty database on DATABASE_URL's server, and drops it afterwards."""
    name = f"deedbook_scratch_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with connect_maintenance_database(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
