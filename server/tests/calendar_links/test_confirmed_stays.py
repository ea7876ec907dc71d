"""An imported stay with posted income, when its link or the stay itself is edited."""

import pytest

from tests.calendar_links.support import build_entry, create_link, list_bookings, sync_entries
from tests.support import create_property, delete_record, list_live_records, update_record


@pytest.fixture(autouse=True)
def stay(client, link):
    [booking] = sync_entries(client, link, build_entry())
    return update_record(client, "bookings", booking, status="confirmed", amount="4500").json()


@pytest.fixture
def moved_stay(client, link):
    [booking] = sync_entries(client, link, build_entry(start="2027-03-01", end="2027-03-05"))
    return booking


@pytest.fixture
def other_property(client, owner):
    return create_property(client, owner)


def get_income(client):
    [income] = list_live_records(client, "transactions")
    return income


def test_link_moved_to_another_property_does_not_repeat_the_stay(client, link, other_property):
    update_record(client, "calendar-links", link, propertyId=other_property["id"])

    assert len(sync_entries(client, link, build_entry())) == 1


def test_link_moved_to_another_property_moves_the_income(client, link, other_property):
    update_record(client, "calendar-links", link, propertyId=other_property["id"])

    assert get_income(client)["propertyId"] == other_property["id"]


def test_link_reused_for_another_feed_leaves_the_income(client, link, other_property):
    url = "https://calendars.example/other"

    update_record(client, "calendar-links", link, propertyId=other_property["id"], url=url)

    assert get_income(client)["propertyId"] == link["propertyId"]


def test_corrected_platform_applies_to_the_stay(client, link):
    update_record(client, "calendar-links", link, platform="other")

    assert [booking["platform"] for booking in list_bookings(client)] == ["other"]


def test_feed_added_again_under_another_platform_does_not_repeat_the_stay(
    client, link, property_record
):
    delete_record(client, "calendar-links", link)
    new_link = create_link(client, property_record, platform="other")

    bookings = sync_entries(client, new_link, build_entry())

    assert [booking["platform"] for booking in bookings] == ["other"]


def test_undone_delete_keeps_the_income_date(client, moved_stay):
    delete_record(client, "bookings", moved_stay)

    update_record(client, "bookings", moved_stay)

    assert get_income(client)["date"] == "2027-02-01"


def test_undone_dismissal_keeps_the_income_date(client, moved_stay):
    update_record(client, "bookings", moved_stay, status="dismissed")

    update_record(client, "bookings", moved_stay)

    assert get_income(client)["date"] == "2027-02-01"
