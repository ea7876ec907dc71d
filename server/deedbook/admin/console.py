from pathlib import Path

from fastapi import FastAPI
from sqladmin import Admin
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from deedbook.admin.accounts import AccountView
from deedbook.admin.articles import ArticleView
from deedbook.admin.authentication import BASE_PATH, ConsoleAuthentication
from deedbook.admin.security import enforce_same_origin
from deedbook.errors import ApiError
from deedbook.services import Services

PACKAGE_DIRECTORY = Path(__file__).parent
LOGO_URL = f"{BASE_PATH}/statics/logo.svg"


class Console(Admin):
    async def index(self, request: Request) -> Response:
        return RedirectResponse(request.url_for("admin:list", identity=ArticleView.identity))

    async def render_api_error(self, request: Request, error: Exception) -> Response:
        assert isinstance(error, ApiError)
        return await self.templates.TemplateResponse(
            request, "sqladmin/error.html", {"message": str(error)}, status_code=error.status_code
        )


def mount_console(app: FastAPI, services: Services) -> None:
    authentication = ConsoleAuthentication(services)
    console = Console(
        app,
        # SQLAdmin would turn off autoflush on services.database, so it gets only the engine.
        engine=services.engine,
        base_url=BASE_PATH,
        title="Deedbook console",
        logo_url=LOGO_URL,
        favicon_url=LOGO_URL,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_files_kwargs={"directory": PACKAGE_DIRECTORY / "static"},
        middlewares=[Middleware(BaseHTTPMiddleware, dispatch=enforce_same_origin)],
        authentication_backend=authentication,
    )
    console.admin.state.services = services
    console.admin.add_route("/callback", authentication.handle_callback, name="callback")
    console.admin.add_exception_handler(ApiError, console.render_api_error)
    console.add_view(ArticleView)
    console.add_view(AccountView)
