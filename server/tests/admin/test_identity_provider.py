from unittest.mock import Mock
from urllib.parse import parse_qsl

import httpx
import pytest
from pydantic import SecretStr

from deedbook.admin.identity_provider import GoogleIdentityProvider
from deedbook.errors import UnauthorizedError, UnavailableError

REDIRECT_URI = "https://api.example.com/admin/callback"


@pytest.fixture
def token_endpoint():
    return Mock(return_value=httpx.Response(200, json={"id_token": "dev:editor@example.com"}))


@pytest.fixture
def provider(services, token_endpoint):
    services.settings.console_google_client_id = "web-client"
    services.settings.console_google_client_secret = SecretStr("secret")
    client = httpx.Client(transport=httpx.MockTransport(token_endpoint))
    return GoogleIdentityProvider(services.settings, client, services.token_verifier)


def test_authorization_url_requests_code_with_state(provider):
    parameters = httpx.URL(provider.build_authorization_url(REDIRECT_URI, "state-1")).params

    assert (parameters["response_type"], parameters["state"]) == ("code", "state-1")


def test_exchange_posts_code_and_client_credentials(provider, token_endpoint):
    provider.exchange_code("code-1", REDIRECT_URI)

    assert dict(parse_qsl(token_endpoint.call_args.args[0].content.decode())) == {
        "grant_type": "authorization_code",
        "code": "code-1",
        "client_id": "web-client",
        "client_secret": "secret",
        "redirect_uri": REDIRECT_URI,
    }


def test_exchange_returns_verified_identity(provider):
    assert provider.exchange_code("code-1", REDIRECT_URI).email == "editor@example.com"


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(400), UnauthorizedError),
        (httpx.Response(200, json={"id_token": "invalid"}), UnauthorizedError),
        (httpx.Response(200, text="<html>"), UnavailableError),
        (httpx.Response(500), UnavailableError),
    ],
)
def test_failed_exchange_raises(provider, token_endpoint, response, expected_error):
    token_endpoint.return_value = response

    with pytest.raises(expected_error):
        provider.exchange_code("code-1", REDIRECT_URI)
