from datetime import UTC, datetime, timedelta
from typing import Literal, NamedTuple
from uuid import UUID

import jwt

from deedbook.auth.models import AuthSession
from deedbook.auth.schemas import TokenPair
from deedbook.errors import UnauthorizedError
from deedbook.settings import Settings

TokenKind = Literal["access", "refresh"]

ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    account_id: UUID
    session_id: UUID
    # The sync epoch of the database that issued the token.
    epoch: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def issue_tokens(auth_session: AuthSession, epoch: UUID, settings: Settings) -> TokenPair:
    # PyJWT checks `exp` against the system time, so tokens are issued in system time too.
    now = datetime.now(UTC)

    def encode_token(kind: TokenKind, lifetime: timedelta) -> str:
        claims = {
            "sub": str(auth_session.user_id),
            "sid": str(auth_session.id),
            "epoch": str(epoch),
            "aud": kind,
            "iat": now,
            "exp": now + lifetime,
        }
        return jwt.encode(claims, load_signing_key(settings), ALGORITHM)

    access_lifetime = timedelta(seconds=settings.access_token_lifetime_seconds)
    refresh_lifetime = timedelta(days=settings.refresh_token_lifetime_days)
    return TokenPair(
        access_token=encode_token("access", access_lifetime),
        refresh_token=encode_token("refresh", refresh_lifetime),
    )


def decode_token(token: str, kind: TokenKind, settings: Settings) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            audience=kind,
            # The clock of the server that issued the token may be ahead of this one.
            options={"verify_iat": False, "require": ["epoch"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid or expired") from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), UUID(claims["epoch"]))
