from datetime import datetime
from typing import Any

from sqladmin import ModelView
from starlette.exceptions import HTTPException
from starlette.requests import Request

from deedbook.services import Services


def get_console_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


class ConsoleView(ModelView):
    can_export = False
    # The details page would show every column of the model.
    can_view_details = False
    page_size = 25
    column_type_formatters = {
        type(None): lambda value: "",
        bool: lambda value: "Yes" if value else "",
        datetime: lambda value: f"{value:%d %b %Y, %H:%M} UTC",
    }

    async def get_object_for_details(self, request: Request) -> Any:
        """SQLAdmin calls this before an edit or a delete, and raises if pk is not a UUID."""
        try:
            return await super().get_object_for_details(request)
        except ValueError as error:
            raise HTTPException(404) from error
