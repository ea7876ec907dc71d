"""Pairs a feed's events with the stored bookings of the same link. Changes nothing."""

from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass, field, replace
from datetime import date

from deedbook.bookings.models import Booking
from deedbook.calendar_links.parsing import FeedEvent

# Returns None for an event that must not match in this pass.
KeyFunction = Callable[[FeedEvent], Hashable | None]


@dataclass
class FeedMatch:
    unmatched_events: list[FeedEvent]
    unmatched_bookings: list[Booking]
    pairs: list[tuple[FeedEvent, Booking]] = field(default_factory=list)
    # Each event that covers several stored stays, with those stays.
    merges: list[tuple[FeedEvent, list[Booking]]] = field(default_factory=list)


def match_events(
    events: Sequence[FeedEvent], bookings: Sequence[Booking], today: date
) -> FeedMatch:
    """Runs the passes from the most to the least certain."""
    match = FeedMatch(list(events), list(bookings))
    pair_by_key(match, has_own_uid, lambda event: (event.uid, event.start, event.end))
    find_merges(match, today)
    pair_by_key(match, has_own_uid, lambda event: event.uid and (event.uid, event.start))
    # A UID that several events share does not identify one of them.
    uid_counts = Counter(event.uid for event in events)
    pair_by_key(match, has_own_uid, lambda event: event.uid if uid_counts[event.uid] == 1 else None)
    # Feeds reissue UIDs, and clip the start of a stay that has begun.
    pair_by_key(match, is_reissuable, lambda event: (event.kind == "block", event.start))
    pair_by_key(
        match,
        is_reissuable,
        lambda event: (event.kind == "block", event.end) if event.start <= today else None,
    )
    return match


def has_own_uid(booking: Booking) -> bool:
    return booking.feed_kind != "fragment" and booking.external_uid is not None


def is_reissuable(booking: Booking) -> bool:
    """False for a stay that left the feed and was then discarded; its dates are another guest's."""
    is_discarded = booking.status == "dismissed" or booking.deleted_at is not None
    return booking.is_in_feed or not is_discarded


def to_feed_event(booking: Booking) -> FeedEvent:
    return FeedEvent(
        booking.external_uid, booking.start, booking.end, booking.feed_kind or "reservation"
    )


def pair_by_key(
    match: FeedMatch, is_candidate: Callable[[Booking], bool], get_key: KeyFunction
) -> None:
    candidates_by_key: dict[Hashable, list[Booking]] = defaultdict(list)
    for booking in filter(is_candidate, match.unmatched_bookings):
        candidates_by_key[get_key(to_feed_event(booking))].append(booking)
    candidates_by_key.pop(None, None)

    for event in match.unmatched_events:
        if candidates := candidates_by_key.get(get_key(event)):
            match.pairs.append((event, candidates.pop()))
    remove_matched(match)


def find_merges(match: FeedMatch, today: date) -> None:
    feed_uids = {event.uid for event in match.unmatched_events if event.uid}
    stays = [
        booking
        for booking in match.unmatched_bookings
        if is_reissuable(booking)
        and (booking.feed_kind != "block" or booking.status == "confirmed")
    ]
    stays.sort(key=lambda stay: stay.end)
    end_dates = [stay.end for stay in stays]

    for event in match.unmatched_events:
        ending_within = stays[
            bisect_right(end_dates, event.start) : bisect_right(end_dates, event.end)
        ]
        covered_stays = [
            stay
            for stay in ending_within
            if max(stay.start, today) >= event.start
            and (stay.feed_kind == "block") == (event.kind == "block")
            and (stay.external_uid == event.uid or stay.external_uid not in feed_uids)
        ]
        if len(covered_stays) > 1:
            match.merges.append((event, covered_stays))
    remove_matched(match)


def remove_matched(match: FeedMatch) -> None:
    events = {event for event, _ in match.pairs} | {event for event, _ in match.merges}
    bookings = {booking for _, booking in match.pairs}.union(*(stays for _, stays in match.merges))
    match.unmatched_events = [event for event in match.unmatched_events if event not in events]
    match.unmatched_bookings = [
        booking for booking in match.unmatched_bookings if booking not in bookings
    ]


def list_uncovered_ranges(event: FeedEvent, stays: Sequence[Booking]) -> list[FeedEvent]:
    ranges = []
    start = event.start
    for stay in sorted(stays, key=lambda stay: stay.start):
        if start < stay.start:
            ranges.append(replace(event, start=start, end=stay.start))
        start = max(start, stay.end)
    if start < event.end:
        ranges.append(replace(event, start=start))
    return ranges
