import pytest
from fastapi.testclient import TestClient

from deedbook.database import Base, connect_database
from deedbook.migrate import migrate_database
from deedbook.sync.models import SyncEpoch
from dev.app import create_dev_app
from dev.databases import create_scratch_database
from dev.services import create_dev_services
from tests.support import NOW, create_owner, create_property, sign_in


@pytest.fixture(scope="session")
def engine():
    with create_scratch_database() as database_url:
        engine = connect_database(database_url)
        migrate_database(engine)
        yield engine
        engine.dispose()


@pytest.fixture
def services(engine, tmp_path):
    """The dev stand-ins on an empty database, with the clock set to NOW."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not SyncEpoch.__table__:
                connection.execute(table.delete())
    services = create_dev_services(engine, tmp_path / "media", scheduler_enabled=False)
    services.clock.set_now(NOW)
    return services


@pytest.fixture
def app(services):
    return create_dev_app(services)


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def client(app):
    return sign_in(app, "member@example.com")


@pytest.fixture
def other_client(app):
    return sign_in(app, "other@example.com")


@pytest.fixture
def owner(client):
    return create_owner(client)


@pytest.fixture
def property_record(client, owner):
    return create_property(client, owner)
