from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqladmin.exceptions import ModelValidationError
from starlette.requests import Request
from wtforms import Form, HiddenField
from wtforms.validators import InputRequired

from deedbook.accounts.models import Account
from deedbook.accounts.service import lock_account
from deedbook.accounts.subscription import get_subscription_status
from deedbook.admin.base_view import ConsoleView, get_console_services
from deedbook.admin.fields import define_select_field, define_switch_field, define_time_field
from deedbook.services import Services
from deedbook.sync.events import publish_profile_change

ROLE_LABELS = {"": "None", "editor": "Content editor", "administrator": "Administrator"}
STATUS_LABELS = {"active": "Active", "grace": "Grace period", "none": "Read-only"}


class AccountForm(Form):
    console_role = define_select_field("Console role", ROLE_LABELS)
    is_moderator = define_switch_field("Moderator", "Reviews reported posts in the app.")
    access_until = define_time_field(
        "Access until", InputRequired(), "The next payment also changes this date."
    )
    subscription_override = define_select_field(
        "Fixed status",
        {"": "None: follow the date above", **STATUS_LABELS},
        "Applies whatever the date and the payments are, until it is removed.",
    )
    initial_access_until = HiddenField()


def format_subscription(account: Any, attribute: Any, request: Request) -> str:
    status = get_subscription_status(account, get_console_services(request).clock.get_now())
    return STATUS_LABELS[status] + (" (fixed)" if account.subscription_override else "")


def update_account(services: Services, account_id: UUID, values: dict[str, Any]) -> Account:
    with services.database.begin() as session:
        account = lock_account(session, account_id)
        account.console_role = values["console_role"]
        account.is_moderator = values["is_moderator"]
        account.subscription_override = values["subscription_override"]
        # An unedited date must not overwrite a payment that arrived while the form was open.
        if values["access_until"].isoformat() != values["initial_access_until"]:
            account.access_until = values["access_until"]
        publish_profile_change(session, account)
    return account


class AccountView(ConsoleView, model=Account):
    name_plural = "Roles and access"
    icon = "fa-solid fa-user-shield"
    can_create = False
    can_delete = False
    form = AccountForm
    column_list = (
        "email",
        "display_name",
        "console_role",
        "is_moderator",
        "subscription_override",
        "access_until",
    )
    column_searchable_list = ("email", "display_name")
    column_sortable_list = ("email", "console_role", "is_moderator", "access_until")
    column_default_sort = "email"
    column_labels = {
        "email": "E-mail",
        "display_name": "Name",
        "console_role": "Console role",
        "is_moderator": "Moderator",
        "subscription_override": "Status",
        "access_until": "Access until",
    }
    column_formatters = {
        "console_role": lambda account, _: ROLE_LABELS[account.console_role or ""],
        "subscription_override": format_subscription,
    }

    def is_accessible(self, request: Request) -> bool:
        viewer: Account = request.state.account
        return viewer.console_role == "administrator"

    def is_visible(self, request: Request) -> bool:
        return self.is_accessible(request)

    async def edit_context(self, request: Request) -> dict[str, Any]:
        return {"title": (await self.get_object_for_edit(request)).email}

    async def get_form_data_for_edit(self, obj: Account) -> dict[str, Any]:
        values = await super().get_form_data_for_edit(obj)
        return values | {"initial_access_until": obj.access_until.isoformat(timespec="seconds")}

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> Account:
        account_id = UUID(pk)
        if account_id == request.state.account.id and data["console_role"] != "administrator":
            raise ModelValidationError("Ask another administrator to change your own role.")
        return await run_in_threadpool(
            update_account, get_console_services(request), account_id, data
        )
