from typing import Any

from deedbook.calendar_links.addresses import parse_feed_url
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
        if any(parse_feed_url(link.url) == parse_feed_url(write.url) for link in other_links):
            message = f"property_id={write.property_id} already has a link with this url"
            raise InvalidFieldError("url", "duplicate_link", message)


CALENDAR_LINKS = CalendarLinkCollection()
