from fastapi import APIRouter, BackgroundTasks
from sqlalchemy import delete, func, update

from deedbook.auth.models import AuthSession
from deedbook.auth.schemas import RefreshTokenRequest, SignInRequest, TokenPair
from deedbook.auth.service import upsert_account
from deedbook.auth.tokens import decode_session_id, issue_tokens
from deedbook.errors import UnauthorizedError
from deedbook.mail.mailer import try_send_mail
from deedbook.mail.messages import build_welcome_mail
from deedbook.services import ServicesDep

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
    return issue_tokens(auth_session, services.settings)


@router.post("/refresh")
def refresh_tokens(body: RefreshTokenRequest, services: ServicesDep) -> TokenPair:
    """The submitted token stays valid until it expires, so a lost response can be retried."""
    session_id = decode_session_id(body.refresh_token, "refresh", services.settings)
    with services.database.begin() as session:
        auth_session = session.scalar(
            update(AuthSession)
            .where(AuthSession.id == session_id)
            .values(refreshed_at=func.now())
            .returning(AuthSession)
        )
    if auth_session is None:
        raise UnauthorizedError("The refresh token is revoked")
    return issue_tokens(auth_session, services.settings)


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, services: ServicesDep) -> None:
    session_id = decode_session_id(body.refresh_token, "refresh", services.settings)
    with services.database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == session_id))
