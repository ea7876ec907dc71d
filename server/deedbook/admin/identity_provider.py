from typing import Protocol
from urllib.parse import urlencode

import httpx

from deedbook.auth.identity import Identity, TokenVerifier
from deedbook.errors import UnauthorizedError, UnavailableError
from deedbook.settings import Settings

AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
TOKEN_URL = "https://oauth2.googleapis.com/token"


class IdentityProvider(Protocol):
    """The OAuth 2.0 authorization code flow that signs a browser in to the console."""

    def build_authorization_url(self, redirect_uri: str, state: str) -> str: ...

    def exchange_code(self, code: str, redirect_uri: str) -> Identity:
        """Raises UnauthorizedError for an invalid code and UnavailableError on an outage."""
        ...


class GoogleIdentityProvider:
    def __init__(self, settings: Settings, client: httpx.Client, verifier: TokenVerifier) -> None:
        self._client_id = settings.console_google_client_id
        self._client_secret = settings.console_google_client_secret.get_secret_value()
        self._client = client
        self._verifier = verifier

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        if not (self._client_id and self._client_secret):
            raise UnavailableError(
                "CONSOLE_GOOGLE_CLIENT_ID and CONSOLE_GOOGLE_CLIENT_SECRET are not both set"
            )
        parameters = {
            "client_id": self._client_id,
            "redirect_uri": redirect_uri,
            "response_type": "code",
            "scope": "openid email profile",
            "prompt": "select_account",
            "state": state,
        }
        return f"{AUTHORIZATION_URL}?{urlencode(parameters)}"

    def exchange_code(self, code: str, redirect_uri: str) -> Identity:
        form = {
            "grant_type": "authorization_code",
            "code": code,
            "client_id": self._client_id,
            "client_secret": self._client_secret,
            "redirect_uri": redirect_uri,
        }
        try:
            response = self._client.post(TOKEN_URL, data=form)
            if response.is_client_error:
                raise UnauthorizedError(
                    f"Google refused the code with status={response.status_code}"
                )
            id_token = response.raise_for_status().json()["id_token"]
        except (httpx.HTTPError, KeyError, ValueError) as error:
            raise UnavailableError("Google's token endpoint returned no id_token") from error
        return self._verifier.verify_token(id_token)
