from uuid import UUID

from pydantic import Field

from deedbook.bookings.models import BookingStatus, Platform, ReviewReason
from deedbook.schemas import Amount, CalendarDate
from deedbook.sync.schemas import RecordWrite, StoredRecord


class BookingWrite(RecordWrite):
    """An imported booking keeps its propertyId, platform, start and end."""

    property_id: UUID
    platform: Platform
    start: CalendarDate
    end: CalendarDate = Field(description="The check-out date; exclusive.")
    status: BookingStatus = "confirmed"
    amount: Amount | None = None
    platform_fee: Amount | None = None
    review_reason: ReviewReason | None = Field(
        None, description="In a write: the reason that the member saw, which the write clears."
    )


class BookingRecord(StoredRecord, BookingWrite):
    nights: int
    transaction_id: UUID | None
    calendar_link_id: UUID | None
    external_uid: str | None
