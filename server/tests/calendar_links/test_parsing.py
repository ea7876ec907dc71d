from zoneinfo import ZoneInfo

import pytest

from deedbook.calendar_links.parsing import classify_title, parse_feed
from dev.demo.bookings import build_feed
from tests.calendar_links.support import build_entry

TIME_ZONE = ZoneInfo("America/Los_Angeles")


def parse_ranges(*lines):
    text = "\n".join(["BEGIN:VCALENDAR", "BEGIN:VEVENT", *lines, "END:VEVENT", "END:VCALENDAR"])
    return [(event.start.day, event.end.day) for event in parse_feed(text.encode(), TIME_ZONE)]


@pytest.mark.parametrize(
    "lines",
    [
        ["DTSTART:20270201", "DTEND:20270205"],
        ["DTSTART:20270201T010000", "DTEND:20270205T010000"],
        ["DTSTART:20270202T010000Z", "DTEND:20270205T180000Z"],
        ["DTSTART;VALUE=DATE:20270201", "DTEND:20270205T100000"],
        ["DTSTART;VALUE=DATE:20270201", "DTEND;VALUE=DATE:20270205", "DURATION:P4D"],
        ["DTSTART;VALUE=DATE:20270201", "DTEND;VALUE=DATE:20270205", "DTSTAMP:invalid"],
    ],
)
def test_date_forms_give_the_same_nights(lines):
    assert parse_ranges(*lines) == [(1, 5)]


@pytest.mark.parametrize(
    "lines",
    [
        ["DTSTART:20270201T090000", "DTEND:20270201T170000"],
        ["DTSTART:20270201", "DTEND:20270201"],
        ["DTSTART:invalid"],
        ["SUMMARY:Reserved"],
    ],
)
def test_event_without_nights_is_skipped(lines):
    assert parse_ranges(*lines) == []


def test_byte_order_mark_and_blank_lines_are_ignored():
    assert (
        len(parse_feed(b"\xef\xbb\xbf\r\n" + build_feed(build_entry()) + b"\r\n", TIME_ZONE)) == 1
    )


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Not available", "block"),
        ("Bloqué", "block"),
        ("Reserved - Guest Blocked", "reservation"),
        ("Guest Block", "reservation"),
        ("", "reservation"),
    ],
)
def test_title_classification(title, expected):
    assert classify_title(title) == expected
