from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.accounts.schemas import MAX_DISPLAY_NAME_LENGTH
from deedbook.auth.identity import Identity
from deedbook.auth.models import AuthSession
from deedbook.auth.tokens import TokenClaims, decode_token
from deedbook.errors import UnauthorizedError
from deedbook.services import Services
from deedbook.sync.cursor import read_epoch

DEFAULT_DISPLAY_NAME = "Investor"
ACCOUNT_QUERY = select(Account).join(AuthSession).where(AuthSession.id == bindparam("session_id"))


def upsert_account(session: Session, identity: Identity, services: Services) -> Account:
    """Returns the account of identity.subject. A new account starts its trial."""
    now = services.clock.get_now()
    trial_ends_at = now + timedelta(days=services.settings.trial_days)
    statement = (
        insert(Account)
        .values(
            provider_subject=identity.subject,
            email=identity.email,
            display_name=identity.given_name[:MAX_DISPLAY_NAME_LENGTH] or DEFAULT_DISPLAY_NAME,
            created_at=now,
            access_until=trial_ends_at,
            trial_ends_at=trial_ends_at,
        )
        .on_conflict_do_update(index_elements=["provider_subject"], set_={"email": identity.email})
        .returning(Account)
    )
    return session.scalars(statement).one()


def authenticate_token(access_token: str, services: Services) -> Account:
    """Returns a detached snapshot of the token's account. Use lock_account to change it."""
    session_id = decode_token(access_token, "access", services.settings).session_id
    with services.database.begin() as session:
        account = session.scalar(ACCOUNT_QUERY, {"session_id": session_id})
    if account is None:
        raise UnauthorizedError("The access token is revoked")
    return account


def is_account_deleted(session: Session, claims: TokenClaims) -> bool:
    """False in another epoch, because a restored or empty database also lacks live accounts."""
    return claims.epoch == read_epoch(session) and session.get(Account, claims.account_id) is None
