"""The checks that apply to a write of any collection."""

from collections.abc import Iterable, Mapping
from datetime import date
from functools import cache
from typing import Any

from dateutil.relativedelta import relativedelta

from deedbook.errors import InvalidFieldError
from deedbook.sync.models import OnDelete, SyncedRow
from deedbook.sync.references import list_parent_references
from deedbook.sync.writer import AccountWriter


def validate_references(
    writer: AccountWriter, model: type[SyncedRow], values: Mapping[str, Any]
) -> None:
    for reference in list_parent_references(model):
        parent_id = values.get(reference.column_name)
        if parent_id is None:
            continue
        parent = writer.find_row(reference.parent_model, parent_id)
        if parent is None or (parent.deleted_at and reference.on_delete is not OnDelete.KEEP):
            message = f"{reference.column_name}={parent_id} does not exist"
            raise InvalidFieldError(reference.column_name, "missing_reference", message)


@cache
def calculate_max_date(today: date) -> date:
    return today + relativedelta(years=1)


def validate_date_limit(
    writer: AccountWriter, column_names: Iterable[str], values: Mapping[str, Any]
) -> None:
    max_date = calculate_max_date(writer.today)
    for column_name in column_names:
        value = values.get(column_name)
        if value and value > max_date:
            message = f"{column_name}={value} exceeds max_date={max_date}"
            raise InvalidFieldError(column_name, "date_too_far", message)
