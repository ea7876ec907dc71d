from typing import Any

from deedbook.bookings.models import Booking
from deedbook.bookings.schemas import BookingRecord, BookingWrite
from deedbook.errors import InvalidFieldError
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter

# A booking has these reasons from its creation, so every phone has seen them.
INITIAL_REVIEW_REASONS = ("stay_or_closure", "merged_range")


class BookingCollection(Collection[Booking, BookingWrite, BookingRecord]):
    model = Booking
    write_schema = BookingWrite
    record_schema = BookingRecord

    def build_values(
        self, writer: AccountWriter, write: BookingWrite, row: Booking | None
    ) -> dict[str, Any]:
        if row is None or row.calendar_link_id is None:
            derived_values = {"nights": (write.end - write.start).days, "review_reason": None}
            return super().build_values(writer, write, row) | derived_values

        values = write.model_dump(include={"status", "amount", "platform_fee"})
        if is_review_answered(write, row):
            values |= {"review_reason": None, "suspended_review_reason": None}
        return values | {"property_id": row.property_id}

    def validate_write(
        self, writer: AccountWriter, write: BookingWrite, row: Booking | None
    ) -> None:
        if write.end <= write.start:
            message = f"end={write.end} is not after start={write.start}"
            raise InvalidFieldError("end", "end_not_after_start", message)


BOOKINGS = BookingCollection()


def is_review_answered(write: BookingWrite, row: Booking) -> bool:
    """False if a calendar sync flagged row after the phone last pulled it."""
    if row.review_reason in INITIAL_REVIEW_REASONS:
        return True
    return (write.review_reason, write.start, write.end) == (row.review_reason, row.start, row.end)
