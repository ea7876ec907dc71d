from typing import Any, Generic

from deedbook.sync.models import RowT
from deedbook.sync.schemas import RecordT, WriteT
from deedbook.sync.writer import AccountWriter


class Collection(Generic[RowT, WriteT, RecordT]):
    """Describes one synced entity. A feature subclasses it and overrides the hooks it needs."""

    model: type[RowT]
    write_schema: type[WriteT]
    # Each field of record_schema must be a column of model.
    record_schema: type[RecordT]
    # Date columns that may be at most one year in the future.
    limited_date_columns: tuple[str, ...] = ()

    def build_values(
        self, writer: AccountWriter, write: WriteT, row: RowT | None
    ) -> dict[str, Any]:
        """Returns the column values for write. row is None for a new record. Must not raise."""
        return write.model_dump(exclude={"updated_at"})

    def validate_write(self, writer: AccountWriter, write: WriteT, row: RowT | None) -> None:
        """Raises InvalidFieldError if write conflicts with the account's other rows."""

    def validate_delete(self, writer: AccountWriter, row: RowT) -> None:
        """Raises InvalidFieldError if row must be kept."""
