import pytest

from tests.calendar_links.support import create_link


@pytest.fixture
def link(client, property_record):
    return create_link(client, property_record)
