"""Apart from database.py, so that a server process does not load Alembic."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def migrate_database(engine: Engine) -> None:
    config = Config()
    config.set_main_option("script_location", "deedbook:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
