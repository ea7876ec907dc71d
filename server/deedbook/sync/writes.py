"""Last-write-wins rules for the writes that phones send."""

from collections.abc import Sequence
from datetime import datetime
from typing import Generic, NamedTuple
from uuid import UUID

from deedbook.errors import NotFoundError
from deedbook.sync.collection import Collection
from deedbook.sync.models import RowT
from deedbook.sync.references import list_parent_references
from deedbook.sync.schemas import RecordT, WriteT
from deedbook.sync.tombstones import delete_row, restore_row
from deedbook.sync.validation import validate_date_limit, validate_references
from deedbook.sync.writer import AccountWriter, get_changed_values


class WriteOutcome(NamedTuple, Generic[RowT]):
    row: RowT
    is_superseded: bool = False


def preload_writes(
    writer: AccountWriter, collection: Collection[RowT, WriteT, RecordT], writes: Sequence[WriteT]
) -> None:
    """Loads the rows and parents of writes with one query per table."""
    writer.preload_rows(collection.model, [write.id for write in writes])
    for reference in list_parent_references(collection.model):
        parent_ids = [getattr(write, reference.column_name, None) for write in writes]
        writer.preload_rows(reference.parent_model, parent_ids)


def apply_write(
    writer: AccountWriter, collection: Collection[RowT, WriteT, RecordT], write: WriteT
) -> WriteOutcome[RowT]:
    """Creates, updates or restores a row. Raises InvalidFieldError before changing anything."""
    row = writer.find_row(collection.model, write.id)
    values = collection.build_values(writer, write, row)
    if row is not None and write.updated_at <= row.updated_at:
        is_repeat = row.deleted_at is None and not get_changed_values(row, values)
        return WriteOutcome(row, is_superseded=not is_repeat)

    validate_references(writer, collection.model, values)
    validate_date_limit(writer, collection.limited_date_columns, values)
    collection.validate_write(writer, write, row)

    values["updated_at"] = write.updated_at
    if row is None:
        return WriteOutcome(writer.add_row(collection.model, values))
    writer.update_row(row, values)
    if row.deleted_at is not None:
        restore_row(writer, row)
    return WriteOutcome(row)


def apply_create(
    writer: AccountWriter, collection: Collection[RowT, WriteT, RecordT], write: WriteT
) -> RowT:
    """Like apply_write, except that a live row is never changed."""
    row = writer.find_row(collection.model, write.id)
    if row is not None and row.deleted_at is None:
        return row
    return apply_write(writer, collection, write).row


def apply_delete(
    writer: AccountWriter,
    collection: Collection[RowT, WriteT, RecordT],
    record_id: UUID,
    updated_at: datetime,
) -> RowT:
    row = writer.find_row(collection.model, record_id)
    if row is None:
        raise NotFoundError(f"id={record_id} does not exist")
    if updated_at > row.updated_at:
        collection.validate_delete(writer, row)
        delete_row(writer, row, updated_at)
        writer.update_row(row, {"updated_at": updated_at})
    return row
