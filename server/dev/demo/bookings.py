from datetime import date, timedelta
from decimal import Decimal
from random import Random
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from deedbook.bookings.models import Platform
from deedbook.bookings.service import BOOKINGS
from deedbook.calendar_links.importing import import_events
from deedbook.calendar_links.parsing import parse_feed
from deedbook.calendar_links.service import CALENDAR_LINKS
from deedbook.sync.writer import AccountWriter
from dev.demo.records import derive_demo_id, subtract_months, write_demo_record
from dev.stand_ins.feed_network import FEED_HOST, FeedResponse

HISTORY_MONTH_COUNT = 17
NIGHTLY_RATES = {"Sea Point Flat": 1700, "Umhlanga Studio": 950}
FEE_SHARES: dict[Platform, str] = {"airbnb": "0.03", "booking_com": "0.15"}

# For each platform: (days from today to the start, nights, title)
FEED_ENTRIES: dict[Platform, list[tuple[int, int, str]]] = {
    "airbnb": [(3, 3, "Airbnb (Not available)"), (7, 4, "Reserved")],
    "booking_com": [(20, 3, "CLOSED - Not available")],
}


def build_feed(*entries: tuple[str, date, date, str]) -> bytes:
    """Each entry is (uid, start, end, title)."""
    calendar = Calendar()
    for uid, start, end, title in entries:
        calendar.add_component(Event.new(uid=uid, start=start, end=end, summary=title))
    return bytes(calendar.to_ical())


def build_demo_feeds(today: date) -> dict[str, FeedResponse]:
    feeds = {}
    for platform, entries in FEED_ENTRIES.items():
        events = [
            (
                f"{platform}-{index}",
                today + timedelta(offset),
                today + timedelta(offset + nights),
                title,
            )
            for index, (offset, nights, title) in enumerate(entries)
        ]
        feeds[f"demo-{platform}"] = FeedResponse(build_feed(*events))
    return feeds


def seed_bookings(writer: AccountWriter) -> None:
    for property_name in NIGHTLY_RATES:
        random = Random(property_name)
        end = writer.today - timedelta(2)
        while end > subtract_months(writer, HISTORY_MONTH_COUNT):
            start = end - timedelta(random.randint(3, 9))
            write_stay(writer, property_name, random.choice(list(FEE_SHARES)), start, end)
            end = start - timedelta(random.randint(2, 8))
    upcoming_start = writer.today + timedelta(13)
    write_stay(
        writer, "Sea Point Flat", "booking_com", upcoming_start, upcoming_start + timedelta(4)
    )
    for platform in FEED_ENTRIES:
        seed_link(writer, platform)


def write_stay(
    writer: AccountWriter, property_name: str, platform: Platform, start: date, end: date
) -> None:
    amount = NIGHTLY_RATES[property_name] * (end - start).days
    write_demo_record(
        writer,
        BOOKINGS,
        property_id=derive_demo_id(property_name),
        platform=platform,
        start=start,
        end=end,
        amount=amount,
        platform_fee=amount * Decimal(FEE_SHARES[platform]),
    )


def seed_link(writer: AccountWriter, platform: Platform) -> None:
    name = f"demo-{platform}"
    link = write_demo_record(
        writer,
        CALENDAR_LINKS,
        property_id=derive_demo_id("Sea Point Flat"),
        platform=platform,
        url=f"https://{FEED_HOST}/{name}",
    )
    body = build_demo_feeds(writer.today)[name].body
    import_events(writer, link, parse_feed(body, ZoneInfo(writer.account.time_zone)))
    writer.update_row(link, {"last_sync_at": writer.now})
