from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from deedbook.bookings.models import Platform
from deedbook.calendar_links.addresses import parse_feed_url
from deedbook.calendar_links.models import LinkStatus
from deedbook.schemas import limit_text
from deedbook.sync.schemas import RecordWrite, StoredRecord


def validate_feed_url(url: str) -> str:
    parse_feed_url(url)
    return url


class CalendarLinkWrite(RecordWrite):
    property_id: UUID
    platform: Platform
    url: Annotated[str, limit_text(2000), AfterValidator(validate_feed_url)]


class CalendarLinkRecord(StoredRecord, CalendarLinkWrite):
    status: LinkStatus
    last_sync_at: datetime | None
    last_error: str | None
