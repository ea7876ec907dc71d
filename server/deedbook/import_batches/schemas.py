from uuid import UUID

from pydantic import Field

from deedbook.bookings.models import BookingStatus
from deedbook.imports.schemas import MAX_LISTED_RECORD_COUNT, MAX_ROW_COUNT, ImportKind
from deedbook.schemas import Amount, ApiModel, Name, Timestamp
from deedbook.sync.schemas import RecordWrite, StoredRecord


class BookingFigures(ApiModel):
    status: BookingStatus
    amount: Amount | None
    platform_fee: Amount | None


class BookingChange(ApiModel):
    id: UUID
    amount: Amount = Field(description="The amount that the import wrote.")
    previous: BookingFigures | None = Field(description="Null if the import created the booking.")


class ImportBatchWrite(RecordWrite):
    file_name: Name
    kind: ImportKind
    created_at: Timestamp
    # A line with a fee gives two transactions.
    transaction_count: int = Field(0, ge=0, le=2 * MAX_ROW_COUNT)
    owner_ids: list[UUID] = Field([], max_length=MAX_LISTED_RECORD_COUNT)
    property_ids: list[UUID] = Field([], max_length=MAX_LISTED_RECORD_COUNT)
    booking_changes: list[BookingChange] = Field([], max_length=MAX_LISTED_RECORD_COUNT)


class ImportBatchRecord(StoredRecord, ImportBatchWrite):
    pass
