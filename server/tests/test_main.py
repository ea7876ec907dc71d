import logging

import pytest
from fastapi.testclient import TestClient

from deedbook.main import create_production_app
from tests.admin.support import create_browser

REQUIRED_VARIABLES = {
    "JWT_SECRET": "s" * 32,
    "GOOGLE_CLIENT_IDS": "ios-client,android-client",
    "BILLING_CHECKOUT_URL": "https://checkout.example/?reference={userId}",
    "BILLING_EVENT_SECRET": "b" * 32,
    "ENCRYPTION_SECRET": "e" * 32,
    "MAIL_FROM": "deedbook@example.com",
    "SMTP_HOST": "smtp.example",
    "MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, services):
    monkeypatch.setenv("DATABASE_URL", services.settings.database_url)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_production_app_refuses_dev_token():
    client = TestClient(create_production_app())

    response = client.post("/auth/google", json={"idToken": "dev:investor@example.com"})

    assert response.status_code == 401


def test_production_app_has_no_dev_route():
    paths = create_production_app().openapi()["paths"]

    assert [path for path in paths if path.startswith("/dev")] == []


@pytest.mark.parametrize("name", ["DATABASE_URL", *REQUIRED_VARIABLES])
def test_production_app_exits_without_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        create_production_app()


def test_production_app_exits_with_empty_client_ids(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "")

    with pytest.raises(SystemExit, match="GOOGLE_CLIENT_IDS"):
        create_production_app()


def test_console_sign_in_without_google_client_returns_503():
    response = create_browser(create_production_app()).post("/admin/login")

    assert response.status_code == 503
    assert "CONSOLE_GOOGLE_CLIENT_ID" in response.text


def test_access_log_omits_query_string(caplog):
    create_production_app()

    with caplog.at_level(logging.INFO, "uvicorn.access"):
        logging.getLogger("uvicorn.access").info("%s %s %d", "GET", "/admin/callback?code=c", 303)

    assert caplog.messages == ["GET /admin/callback 303"]
