from fastapi import APIRouter, BackgroundTasks
from sqlalchemy import delete, func, update

from deedbook.auth.models import AuthSession
from deedbook.auth.schemas import RefreshTokenRequest, SignInRequest, TokenPair
from deedbook.auth.service import is_account_deleted, upsert_account
from deedbook.auth.tokens import decode_token, issue_tokens
from deedbook.errors import UnauthorizedError
from deedbook.mail.mailer import try_send_mail
from deedbook.mail.messages import build_welcome_mail
from deedbook.services import ServicesDep
from deedbook.sync.cursor import read_epoch

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/google")
def sign_in(body: SignInRequest, services: ServicesDep, tasks: BackgroundTasks) -> TokenPair:
    identity = services.token_verifier.verify_token(body.id_token)
    with services.database.begin() as session:
        account = upsert_account(session, identity, services)
        auth_session = AuthSession(user_id=account.id)
        session.add(auth_session)
        if account.welcomed_at is None:
            account.welcomed_at = services.clock.get_now()
            tasks.add_task(try_send_mail, services.mailer, build_welcome_mail(account))
        epoch = read_epoch(session)
    return issue_tokens(auth_session, epoch, services.settings)


@router.post("/refresh")
def refresh_tokens(body: RefreshTokenRequest, services: ServicesDep) -> TokenPair:
    """The submitted token stays valid until it expires, so a lost response can be retried.

    A 401 with detail="account_deleted" tells the app to remove its copy of the account.
    """
    claims = decode_token(body.refresh_token, "refresh", services.settings)
    with services.database.begin() as session:
        auth_session = session.scalar(
            update(AuthSession)
            .where(AuthSession.id == claims.session_id)
            .values(refreshed_at=func.now())
            .returning(AuthSession)
        )
        if auth_session is not None:
            return issue_tokens(auth_session, read_epoch(session), services.settings)
        if is_account_deleted(session, claims):
            raise UnauthorizedError("account_deleted")
    raise UnauthorizedError("The refresh token is revoked")


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, services: ServicesDep) -> None:
    session_id = decode_token(body.refresh_token, "refresh", services.settings).session_id
    with services.database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == session_id))
