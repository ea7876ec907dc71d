from typing import Any

from deedbook.bookings.models import Booking
from deedbook.calendar_links.addresses import is_same_feed
from deedbook.calendar_links.models import CalendarLink
from deedbook.calendar_links.schemas import CalendarLinkRecord, CalendarLinkWrite
from deedbook.errors import InvalidFieldError
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter

UNSYNCED_VALUES = {"status": "ok", "last_sync_at": None, "last_error": None, "retry_at": None}


class CalendarLinkCollection(Collection[CalendarLink, CalendarLinkWrite, CalendarLinkRecord]):
    model = CalendarLink
    write_schema = CalendarLinkWrite
    record_schema = CalendarLinkRecord

    def build_values(
        self, writer: AccountWriter, write: CalendarLinkWrite, row: CalendarLink | None
    ) -> dict[str, Any]:
        values = super().build_values(writer, write, row)
        return values if row and row.url == write.url else values | UNSYNCED_VALUES

    def validate_write(
        self, writer: AccountWriter, write: CalendarLinkWrite, row: CalendarLink | None
    ) -> None:
        other_links = writer.list_rows(
            CalendarLink,
            CalendarLink.property_id == write.property_id,
            CalendarLink.id != write.id,
            CalendarLink.deleted_at.is_(None),
        )
        if any(is_same_feed(link.url, write.url) for link in other_links):
            message = f"property_id={write.property_id} already has a link with this url"
            raise InvalidFieldError("url", "duplicate_link", message)


CALENDAR_LINKS = CalendarLinkCollection()


def reassign_imported_bookings(writer: AccountWriter) -> None:
    """Gives a feed's bookings the corrected property or platform of its link."""
    for change in writer.list_changes(CalendarLink):
        link = change.row
        values = {"property_id": link.property_id, "platform": link.platform}
        previous_url = change.previous_values.get("url", link.url)
        if change.has_changed(*values) and is_same_feed(link.url, previous_url):
            for booking in writer.list_rows(
                Booking, Booking.calendar_link_id == link.id, Booking.deleted_with_id.is_(None)
            ):
                writer.update_row(booking, values)
