import os

from alembic import context
from sqlalchemy import Connection

import deedbook.app  # noqa: F401  (registers every model on Base.metadata)
from deedbook.database import Base, connect_database


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


# migrate_database passes a connection; the alembic command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with connect_database(os.environ["DATABASE_URL"]).begin() as command_connection:
        run_migrations(command_connection)
