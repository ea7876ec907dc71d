"""Applies a feed to a link's bookings. Never changes the member's amount or status."""

from collections.abc import Sequence
from typing import Any
from uuid import uuid4

from deedbook.bookings.models import Booking, BookingStatus, ReviewReason
from deedbook.calendar_links.addresses import is_same_feed
from deedbook.calendar_links.matching import list_uncovered_ranges, match_events
from deedbook.calendar_links.models import CalendarLink
from deedbook.calendar_links.parsing import FeedEvent
from deedbook.schemas import UNIX_EPOCH
from deedbook.sync.tombstones import delete_row
from deedbook.sync.writer import AccountWriter

ABSENCE_REASONS = ("cancelled", "missing_from_feed")


def import_events(writer: AccountWriter, link: CalendarLink, events: Sequence[FeedEvent]) -> None:
    active_events = [event for event in events if not event.is_cancelled]
    cancelled_uids = {event.uid for event in events if event.is_cancelled}
    match = match_events(active_events, list_link_bookings(writer, link), writer.today)

    for event, booking in match.pairs:
        mark_present(writer, link, booking)
        update_booking(writer, booking, event)
    for event, stays in match.merges:
        for stay in stays:
            mark_present(writer, link, stay)
        for uncovered_range in list_uncovered_ranges(event, stays):
            fragment_values = {
                "feed_kind": "block" if event.kind == "block" else "fragment",
                "review_reason": "merged_range",
            }
            writer.add_row(Booking, build_booking_values(link, uncovered_range) | fragment_values)
    for event in match.unmatched_events:
        writer.add_row(Booking, build_booking_values(link, event))
    for booking in match.unmatched_bookings:
        mark_absent(
            writer,
            booking,
            "cancelled" if booking.external_uid in cancelled_uids else "missing_from_feed",
        )
        # A calendar with no events may be an outage, so it removes nothing.
        if events and is_removable_block(writer, booking):
            delete_row(writer, booking, writer.now)


def list_link_bookings(writer: AccountWriter, link: CalendarLink) -> Sequence[Booking]:
    """Includes the bookings of links that link replaces, and those that the member deleted."""
    replaced_links = [
        deleted_link
        for deleted_link in writer.list_rows(CalendarLink, CalendarLink.deleted_at.is_not(None))
        if deleted_link.platform == link.platform or is_same_feed(deleted_link.url, link.url)
    ]
    return writer.list_rows(
        Booking,
        Booking.property_id == link.property_id,
        Booking.calendar_link_id.in_([link.id, *(replaced.id for replaced in replaced_links)]),
        # Only a phone's delete sets deleted_at and updated_at to the same value.
        Booking.deleted_at.is_(None) | (Booking.deleted_at == Booking.updated_at),
    )


def is_unanswered(booking: Booking) -> bool:
    return booking.updated_at == UNIX_EPOCH


def is_possible_stay(booking: Booking) -> bool:
    if booking.status == "blocked":
        return booking.feed_kind != "block" and is_unanswered(booking)
    return booking.status != "dismissed"


def is_removable_block(writer: AccountWriter, booking: Booking) -> bool:
    has_begun_as_stay = is_possible_stay(booking) and booking.start < writer.today
    is_current_block = booking.status == "blocked" and booking.end > writer.today
    return is_current_block and not has_begun_as_stay and booking.deleted_at is None


def get_initial_status(event: FeedEvent) -> BookingStatus:
    return "pending_review" if event.kind == "reservation" else "blocked"


def build_booking_values(link: CalendarLink, event: FeedEvent) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "property_id": link.property_id,
        "platform": link.platform,
        "start": event.start,
        "end": event.end,
        "nights": (event.end - event.start).days,
        "status": get_initial_status(event),
        "calendar_link_id": link.id,
        "external_uid": event.uid,
        "feed_kind": event.kind,
        "is_in_feed": True,
        "review_reason": "stay_or_closure" if event.kind == "ambiguous" else None,
    }


def update_booking(writer: AccountWriter, booking: Booking, event: FeedEvent) -> None:
    is_start_clipped = (
        booking.start <= event.start <= min(writer.today, booking.end) and writer.today <= event.end
    )
    start = booking.start if is_start_clipped else event.start
    nights = (event.end - start).days

    values: dict[str, Any] = {
        "start": start,
        "end": event.end,
        "nights": nights,
        "external_uid": event.uid,
        "feed_kind": event.kind,
    }
    if is_unanswered(booking):
        values["status"] = get_initial_status(event)
    if is_possible_stay(booking) and nights != booking.nights:
        values["review_reason"] = "nights_changed"
    elif is_possible_stay(booking) and booking.amount and event.uid != booking.external_uid:
        values["review_reason"] = booking.review_reason or "uid_changed"
    writer.update_row(booking, values)


def mark_present(writer: AccountWriter, link: CalendarLink, booking: Booking) -> None:
    values: dict[str, Any] = {
        "is_in_feed": True,
        "calendar_link_id": link.id,
        "platform": link.platform,
    }
    if booking.review_reason in ABSENCE_REASONS:
        values |= {
            "review_reason": booking.suspended_review_reason,
            "suspended_review_reason": None,
        }
    writer.update_row(booking, values)


def mark_absent(writer: AccountWriter, booking: Booking, reason: ReviewReason) -> None:
    """Flags a future stay once. Finished stays leave feeds routinely."""
    values: dict[str, Any] = {"is_in_feed": False}
    if booking.is_in_feed and is_possible_stay(booking) and booking.start >= writer.today:
        values |= {"review_reason": reason, "suspended_review_reason": booking.review_reason}
    writer.update_row(booking, values)
