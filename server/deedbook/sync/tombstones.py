from datetime import datetime
from uuid import UUID

from deedbook.errors import InvalidFieldError
from deedbook.sync.models import OnDelete, SyncedRow
from deedbook.sync.references import list_child_references
from deedbook.sync.writer import AccountWriter


def delete_row(
    writer: AccountWriter, row: SyncedRow, deleted_at: datetime, parent_id: UUID | None = None
) -> None:
    """Leaves a tombstone on row and on its descendants. updated_at is unchanged."""
    for reference in list_child_references(type(row), OnDelete.RESTRICT):
        model = reference.child_model
        if writer.has_live_row(model, getattr(model, reference.column_name) == row.id):
            message = f"id={row.id} is referenced by {model.__tablename__}"
            raise InvalidFieldError("id", "record_in_use", message)

    writer.update_row(row, {"deleted_at": deleted_at, "deleted_with_id": parent_id})
    for reference in list_child_references(type(row), OnDelete.CASCADE):
        model = reference.child_model
        is_child = getattr(model, reference.column_name) == row.id
        for child in writer.list_rows(model, is_child, model.deleted_at.is_(None)):
            delete_row(writer, child, deleted_at, parent_id=row.id)


def restore_row(writer: AccountWriter, row: SyncedRow) -> None:
    """Restores row and the descendants that were deleted with it."""
    writer.update_row(row, {"deleted_at": None, "deleted_with_id": None})
    for reference in list_child_references(type(row), OnDelete.CASCADE):
        model = reference.child_model
        is_child = getattr(model, reference.column_name) == row.id
        for child in writer.list_rows(model, is_child, model.deleted_with_id == row.id):
            restore_row(writer, child)
