from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any, Generic, cast
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Uuid, bindparam, exists, select
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.accounts.service import get_local_date
from deedbook.schemas import UNIX_EPOCH
from deedbook.sync.models import RowT, SyncedRow

RowKey = tuple[type[SyncedRow], UUID]


@dataclass
class RowChange(Generic[RowT]):
    row: RowT
    is_new: bool
    # For each changed column, its value at the start of the database transaction.
    previous_values: dict[str, Any] = field(default_factory=dict)

    def has_changed(self, *column_names: str) -> bool:
        return any(name in self.previous_values for name in column_names)


class AccountWriter:
    """Reads and changes the synced rows of one locked account, and assigns their revisions."""

    def __init__(self, session: Session, account: Account, now: datetime) -> None:
        self.session = session
        self.account = account
        self.now = now
        self.today = get_local_date(account, now)
        self._rows: dict[RowKey, SyncedRow | None] = {}
        self._changes: dict[RowKey, RowChange[Any]] = {}

    def list_rows(self, model: type[RowT], *conditions: ColumnElement[bool]) -> Sequence[RowT]:
        """Includes tombstones unless a condition excludes them."""
        query = select(model).where(model.user_id == self.account.id, *conditions)
        return self.session.scalars(query).all()

    def has_live_row(self, model: type[SyncedRow], condition: ColumnElement[bool]) -> bool:
        conditions = (model.user_id == self.account.id, model.deleted_at.is_(None), condition)
        return bool(self.session.scalar(select(exists().where(*conditions))))

    def preload_rows(self, model: type[SyncedRow], row_ids: Iterable[UUID | None]) -> None:
        """Loads row_ids in one query, so that find_row needs none."""
        missing_ids = {row_id for row_id in row_ids if row_id and (model, row_id) not in self._rows}
        if not missing_ids:
            return
        query = build_lookup_query(model, has_literal_ids=len(missing_ids) > 1)
        parameters = {"user_id": self.account.id, "ids": list(missing_ids)}
        rows_by_id = {row.id: row for row in self.session.scalars(query, parameters)}
        for row_id in missing_ids:
            self._rows[model, row_id] = rows_by_id.get(row_id)

    def find_row(self, model: type[RowT], row_id: UUID | None) -> RowT | None:
        """Returns the account's row or tombstone with row_id."""
        if row_id is None:
            return None
        if (model, row_id) not in self._rows:
            self.preload_rows(model, [row_id])
        return cast(RowT | None, self._rows[model, row_id])

    def add_row(self, model: type[RowT], values: Mapping[str, Any]) -> RowT:
        """updated_at defaults to UNIX_EPOCH, so any write from a phone is newer."""
        row = model(**{"user_id": self.account.id, "updated_at": UNIX_EPOCH, **values})
        self.session.add(row)
        self._rows[model, row.id] = row
        self._changes[model, row.id] = RowChange(row, is_new=True)
        self._assign_revision(row)
        return row

    def update_row(self, row: SyncedRow, values: Mapping[str, Any]) -> None:
        """Leaves the revision unchanged if row already has values."""
        changed_values = get_changed_values(row, values)
        if not changed_values:
            return
        change = self._changes.setdefault((type(row), row.id), RowChange(row, is_new=False))
        for name, value in changed_values.items():
            change.previous_values.setdefault(name, getattr(row, name))
            setattr(row, name, value)
        self._assign_revision(row)

    def list_changes(self, model: type[RowT]) -> list[RowChange[RowT]]:
        """Returns the rows of model that were added, updated, deleted or restored so far."""
        return [change for change in self._changes.values() if type(change.row) is model]

    def _assign_revision(self, row: SyncedRow) -> None:
        self.account.revision += 1
        row.revision = self.account.revision


@cache
def build_lookup_query(model: type[SyncedRow], *, has_literal_ids: bool) -> Executable:
    """PostgreSQL hashes a list of literals. A prepared plan compares each row with every id."""
    ids = bindparam("ids", type_=Uuid(), expanding=True, literal_execute=has_literal_ids)
    return select(model).where(model.user_id == bindparam("user_id"), model.id.in_(ids))


def get_changed_values(row: SyncedRow, values: Mapping[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(row, name) != value}
