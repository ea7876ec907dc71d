import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from deedbook.database import Base, connect_database


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_unreachable_database_exits_with_one_line_naming_the_variable(tmp_path):
    with pytest.raises(SystemExit, match=r"^[^\n]*DATABASE_URL[^\n]*$"):
        connect_database(f"postgresql:///deedbook?host={tmp_path}")
