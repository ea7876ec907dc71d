from secrets import token_urlsafe
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqladmin.authentication import AuthenticationBackend
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from deedbook.accounts.models import Account
from deedbook.auth.service import upsert_account
from deedbook.services import Services

BASE_PATH = "/admin"
SESSION_LIFETIME_SECONDS = 8 * 60 * 60


class ConsoleAuthentication(AuthenticationBackend):
    def __init__(self, services: Services) -> None:
        super().__init__(
            services.settings.jwt_secret.get_secret_value(),
            session_cookie="deedbook_console",
            path=BASE_PATH,
            max_age=SESSION_LIFETIME_SECONDS,
            # "strict" would omit the cookie from the provider's redirect to the callback.
            same_site="lax",
            https_only=services.settings.console_https_only,
        )
        self._services = services

    async def login(self, request: Request) -> Response:
        state = token_urlsafe()
        request.session["state"] = state
        provider = self._services.console_identity_provider
        return RedirectResponse(
            provider.build_authorization_url(get_callback_url(request), state), 303
        )

    async def handle_callback(self, request: Request) -> Response:
        expected_state = request.session.pop("state", None)
        code = request.query_params.get("code")
        if not code or not expected_state or request.query_params.get("state") != expected_state:
            raise HTTPException(400, "Sign-in was cancelled or has expired.")
        account = await run_in_threadpool(self._identify_account, code, get_callback_url(request))
        request.session.clear()
        if account.console_role is None:
            raise HTTPException(403, "This account has no console role. Ask an administrator.")
        request.session["user_id"] = str(account.id)
        return RedirectResponse(request.url_for("admin:index"), 303)

    async def logout(self, request: Request) -> bool:
        request.session.clear()
        return True

    async def authenticate(self, request: Request) -> bool:
        """Reads the role on every request, so its removal applies to an open session."""
        if "user_id" not in request.session:
            return False
        account = await run_in_threadpool(self._read_account, UUID(request.session["user_id"]))
        request.state.account = account
        return account is not None and account.console_role is not None

    def _identify_account(self, code: str, redirect_uri: str) -> Account:
        identity = self._services.console_identity_provider.exchange_code(code, redirect_uri)
        with self._services.database.begin() as session:
            return upsert_account(session, identity, self._services)

    def _read_account(self, account_id: UUID) -> Account | None:
        with self._services.database.begin() as session:
            return session.get(Account, account_id)


def get_callback_url(request: Request) -> str:
    return str(request.url_for("admin:callback"))
