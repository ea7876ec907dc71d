import jwt
import requests
from cachecontrol import CacheControl
from google.auth import transport
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from deedbook.auth.identity import Identity
from deedbook.errors import UnauthorizedError, UnavailableError

CLOCK_SKEW_SECONDS = 30


def create_certificate_transport() -> transport.Request:
    """Caches Google's signing certificates for as long as their Cache-Control header allows."""
    return Request(CacheControl(requests.Session()))


class GoogleTokenVerifier:
    def __init__(self, client_ids: list[str], certificate_transport: transport.Request) -> None:
        self._client_ids = client_ids
        self._certificate_transport = certificate_transport

    def verify_token(self, id_token: str) -> Identity:
        try:
            # Rejects a value that is not a JWT before any certificate is fetched.
            jwt.get_unverified_header(id_token)
            claims = verify_oauth2_token(  # type: ignore[no-untyped-call]
                id_token, self._certificate_transport, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise UnavailableError("Google's signing certificates are unreachable") from error
        except (GoogleAuthError, jwt.InvalidTokenError, ValueError) as error:
            raise UnauthorizedError("idToken is invalid") from error
        if not claims.get("email_verified"):
            raise UnauthorizedError("idToken has no verified email claim")
        return Identity(claims["sub"], claims["email"], claims.get("given_name", ""))
