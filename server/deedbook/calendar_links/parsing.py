import re
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from deedbook.bookings.models import FeedKind
from deedbook.calendar_links.errors import FeedError, FeedFailure
from deedbook.schemas import MAX_DATE, MIN_DATE

MAX_EVENT_COUNT = 5000
MAX_UID_LENGTH = 255

# Booking.com gives this title to stays and to closures.
AMBIGUOUS_TITLE = re.compile(r"closed\W+not available", re.IGNORECASE)
# A guest's name can follow these words, so they take precedence over BLOCK_TITLE.
RESERVATION_TITLE = re.compile(r"r[eé]serv|booked|reference|tentative", re.IGNORECASE)
BLOCK_TITLE = re.compile(
    r"\b(blocked|not available|unavailable|closed|indisponible|non? disponibi?le|indisponível"
    r"|bloquée?s?|bloquead[oa]|bloccato|blockiert|gesperrt|nicht verfügbar|geblokkeerd?"
    r"|niet beschikbaar)\b|^(owner )?block$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class FeedEvent:
    """Has no title, because titles can hold a guest's contact details."""

    uid: str | None
    start: date
    end: date
    kind: FeedKind
    is_cancelled: bool = False


def parse_feed(body: bytes, time_zone: ZoneInfo) -> list[FeedEvent]:
    """Returns the distinct events that have at least one night. Raises FeedError."""
    events = [read_event(component, time_zone) for component in read_components(body)]
    return [
        event
        for event in dict.fromkeys(events)
        if event and MIN_DATE <= event.start < event.end <= MAX_DATE
    ]


def read_components(body: bytes) -> list[Event]:
    text = body.decode("utf-8-sig", errors="replace").strip()
    upper_case_text = text.upper()
    if text and not upper_case_text.startswith("BEGIN:VCALENDAR"):
        raise FeedError(FeedFailure.NOT_A_CALENDAR)
    if not upper_case_text.endswith("END:VCALENDAR"):
        raise FeedError(FeedFailure.INCOMPLETE)
    if upper_case_text.count("BEGIN:VEVENT") > MAX_EVENT_COUNT:
        raise FeedError(FeedFailure.TOO_LARGE)
    try:
        # Bytes, because from_ical can treat a str as a file path.
        return Calendar.from_ical(text.encode()).events
    # OSError: a TZID names a tzdata directory. AttributeError: the root is not a VCALENDAR.
    except (ValueError, OSError, AttributeError):
        raise FeedError(FeedFailure.INCOMPLETE) from None


def read_event(component: Event, time_zone: ZoneInfo) -> FeedEvent | None:
    """Returns None for an event without valid dates."""
    try:
        start = to_local_date(component.DTSTART, time_zone)
        end = to_local_date(component.DTEND or component.end, time_zone)
    except (ValueError, OverflowError):
        return None
    if start is None or end is None:
        return None
    return FeedEvent(
        uid=str(component.get("UID", "")).replace("\0", "").strip()[:MAX_UID_LENGTH] or None,
        start=start,
        end=end,
        kind=classify_title(
            str(component.get("SUMMARY") or component.get("DESCRIPTION", "")).strip()
        ),
        is_cancelled=str(component.get("STATUS", "")).strip().upper() == "CANCELLED",
    )


def to_local_date(value: date | None, time_zone: ZoneInfo) -> date | None:
    """An all-day date and a floating time are never converted."""
    if not isinstance(value, datetime):
        return value
    return (value.astimezone(time_zone) if value.tzinfo else value).date()


def classify_title(title: str) -> FeedKind:
    """An unrecognised title is a reservation, so that the member reviews it."""
    if AMBIGUOUS_TITLE.match(title):
        return "ambiguous"
    if BLOCK_TITLE.search(title) and not RESERVATION_TITLE.match(title):
        return "block"
    return "reservation"
