from datetime import UTC, datetime

import pytest

from tests.calendar_links.support import build_entry, create_link, list_bookings, sync_entries
from tests.support import delete_record, list_live_records, update_record

CLOSED = "CLOSED - Not available"
OTHER_STAY = build_entry("other", "2027-06-01", "2027-06-03")


@pytest.fixture
def booking(client, link):
    return sync_entries(client, link, build_entry())[0]


def confirm_booking(client, booking):
    response = update_record(client, "bookings", booking, status="confirmed", amount="4500")
    return response.raise_for_status().json()


def test_import_posts_no_income(client, booking):
    assert list_live_records(client, "transactions") == []


def test_resync_keeps_amount_and_status(client, link, booking):
    confirm_booking(client, booking)

    [stored] = sync_entries(client, link, build_entry(end="2027-02-07", title="Blocked"))

    assert (stored["end"], stored["amount"], stored["status"]) == (
        "2027-02-07",
        "4500.00",
        "confirmed",
    )


def test_resync_keeps_the_date_of_posted_income(client, link, booking):
    confirm_booking(client, booking)

    sync_entries(client, link, build_entry(start="2027-03-01", end="2027-03-05"))

    assert list_live_records(client, "transactions")[0]["date"] == "2027-02-01"


def test_amount_confirmed_offline_survives_moved_dates(client, link, booking):
    sync_entries(client, link, build_entry(start="2027-02-02", end="2027-02-06"))

    stored = confirm_booking(client, booking)

    assert (stored["start"], stored["end"], stored["amount"]) == (
        "2027-02-02",
        "2027-02-06",
        "4500.00",
    )


def test_offline_write_keeps_a_flag_that_the_member_has_not_seen(client, link, booking):
    sync_entries(client, link, build_entry(end="2027-02-09"))

    assert confirm_booking(client, booking)["reviewReason"] == "nights_changed"


def test_answered_flag_does_not_return(client, link, booking):
    confirm_booking(client, sync_entries(client, link, OTHER_STAY)[0])

    assert sync_entries(client, link, OTHER_STAY)[0]["reviewReason"] is None


def test_unanswered_flag_returns_after_an_empty_calendar(client, link, booking):
    extended_stay = build_entry(end="2027-02-09")
    sync_entries(client, link, extended_stay)
    sync_entries(client, link)

    assert sync_entries(client, link, extended_stay)[0]["reviewReason"] == "nights_changed"


def test_empty_calendar_removes_no_block(client, link):
    sync_entries(client, link, build_entry(title="Blocked"))

    assert len(sync_entries(client, link)) == 1


def test_reissued_uid_flags_a_stay_with_an_amount(client, link, booking):
    confirm_booking(client, booking)

    [stored] = sync_entries(client, link, build_entry("reissued"))

    assert stored["reviewReason"] == "uid_changed"


def test_deleted_booking_is_not_imported_again(client, link, booking):
    delete_record(client, "bookings", booking)

    assert sync_entries(client, link, build_entry()) == []


def test_new_guest_on_the_dates_of_a_dismissed_cancellation_is_reviewed(client, link, booking):
    update_record(client, "bookings", sync_entries(client, link)[0], status="dismissed")

    bookings = sync_entries(client, link, build_entry("new-guest"))

    assert sorted(row["status"] for row in bookings) == ["dismissed", "pending_review"]


def test_reservation_that_replaces_a_block_is_reviewed(client, link):
    sync_entries(client, link, build_entry("block", title="Airbnb (Not available)"))

    assert [row["status"] for row in sync_entries(client, link, build_entry())] == [
        "pending_review"
    ]


def test_answered_closure_is_not_flagged_as_it_grows(client, link):
    [closure] = sync_entries(client, link, build_entry(end="2028-07-08", title=CLOSED))
    update_record(client, "bookings", closure, status="blocked")

    [stored] = sync_entries(client, link, build_entry("reissued", end="2028-07-09", title=CLOSED))

    assert stored["reviewReason"] is None


def test_offline_confirmation_restores_a_removed_block(client, link):
    [block] = sync_entries(client, link, build_entry(title=CLOSED))
    sync_entries(client, link, OTHER_STAY)

    confirm_booking(client, block)

    assert list_bookings(client)[0]["amount"] == "4500.00"


def test_merged_stays_keep_their_dates_as_the_feed_clips_them(client, link, services):
    first = build_entry("first", "2027-01-09", "2027-01-11", CLOSED)
    sync_entries(client, link, first, build_entry("last", "2027-01-13", "2027-01-16", CLOSED))

    for day in range(9, 16):
        services.clock.set_now(datetime(2027, 1, day, 8, tzinfo=UTC))
        bookings = sync_entries(
            client, link, build_entry("merged", f"2027-01-{day:02}", "2027-01-16", CLOSED)
        )

    assert [(row["start"], row["nights"]) for row in bookings] == [
        ("2027-01-09", 2),
        ("2027-01-11", 2),
        ("2027-01-13", 3),
    ]


def test_replacement_link_adopts_the_stored_bookings(client, link, booking, property_record):
    delete_record(client, "calendar-links", link)

    bookings = sync_entries(client, create_link(client, property_record, "new"), build_entry())

    assert [row["id"] for row in bookings] == [booking["id"]]
