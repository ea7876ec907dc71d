import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.exceptions import TransportError

from deedbook.auth.google import GoogleTokenVerifier
from deedbook.auth.identity import Identity
from deedbook.errors import UnauthorizedError, UnavailableError

SIGNING_KEY = rsa.generate_private_key(65537, 2048)


def serve_certificates(url, **options):
    pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    return SimpleNamespace(status=200, data=json.dumps({"key-1": pem.decode()}).encode())


def build_id_token(key=SIGNING_KEY, **claims):
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "1234",
        "email": "member@example.com",
        "email_verified": True,
        "given_name": "Member",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
    }
    return jwt.encode(
        defaults | claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": "key-1"}
    )


@pytest.fixture
def verifier():
    return GoogleTokenVerifier(["ios-client", "android-client"], serve_certificates)


def test_valid_token_gives_identity(verifier):
    identity = verifier.verify_token(build_id_token())

    assert identity == Identity("1234", "member@example.com", "Member")


@pytest.mark.parametrize(
    "claims",
    [{"aud": "other-app"}, {"iss": "https://other.example"}, {"exp": 1}, {"email_verified": False}],
)
def test_token_with_invalid_claim_is_refused(verifier, claims):
    with pytest.raises(UnauthorizedError):
        verifier.verify_token(build_id_token(**claims))


def test_token_signed_with_another_key_is_refused(verifier):
    with pytest.raises(UnauthorizedError):
        verifier.verify_token(build_id_token(rsa.generate_private_key(65537, 2048)))


def test_certificate_outage_is_reported_as_unavailable():
    def fail_request(url, **options):
        raise TransportError("timeout")

    with pytest.raises(UnavailableError):
        GoogleTokenVerifier(["android-client"], fail_request).verify_token(build_id_token())
