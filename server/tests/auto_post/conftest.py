import pytest

from tests.auto_post.support import create_posting_property


@pytest.fixture
def property_record(client):
    return create_posting_property(client)
