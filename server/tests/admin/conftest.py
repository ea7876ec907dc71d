import pytest

from tests.admin.support import open_console


@pytest.fixture
def editor(app):
    return open_console(app, "editor")


@pytest.fixture
def administrator(app):
    return open_console(app, "administrator")
