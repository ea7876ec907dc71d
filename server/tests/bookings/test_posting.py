import pytest

from tests.support import (
    build_record,
    create_record,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)

POSTED_AMOUNTS = {"income": "4500.00", "expense": "135.00"}


@pytest.fixture
def booking(client, property_record):
    body = build_record(
        propertyId=property_record["id"],
        platform="airbnb",
        start="2026-12-30",
        end="2027-01-02",
        amount="4500",
        platformFee="135",
    )
    return create_record(client, "bookings", body)


def get_amounts_by_kind(client):
    return {row["kind"]: row["amount"] for row in list_live_records(client, "transactions")}


def test_confirmed_booking_posts_gross_income_and_fee(client, booking):
    assert get_amounts_by_kind(client) == POSTED_AMOUNTS


def test_transactions_are_dated_at_check_in(client, booking):
    assert {row["date"] for row in list_live_records(client, "transactions")} == {"2026-12-30"}


def test_income_and_booking_refer_to_each_other(client, booking):
    rows_by_id = {row["id"]: row for row in list_live_records(client, "transactions")}

    income = rows_by_id[booking["transactionId"]]

    assert (income["source"], income["sourceRef"]) == ("booking", booking["id"])


def test_edited_amounts_update_the_transactions(client, booking):
    update_record(client, "bookings", booking, amount="5000", platformFee=None)

    assert get_amounts_by_kind(client) == {"income": "5000.00"}


def test_corrected_check_in_moves_the_transactions(client, booking):
    update_record(client, "bookings", booking, start="2027-01-01")

    assert {row["date"] for row in list_live_records(client, "transactions")} == {"2027-01-01"}


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": "0"},
        {"amount": None},
        {"status": "blocked"},
        {"status": "dismissed"},
        {"status": "pending_review"},
    ],
)
def test_booking_without_confirmed_amount_posts_nothing(client, booking, fields):
    update_record(client, "bookings", booking, **fields)

    assert get_amounts_by_kind(client) == {}


def test_delete_removes_the_transactions(client, booking):
    delete_record(client, "bookings", booking)

    assert get_amounts_by_kind(client) == {}


def test_restore_posts_the_transactions_again(client, booking):
    delete_record(client, "bookings", booking)

    update_record(client, "bookings", booking)

    assert get_amounts_by_kind(client) == POSTED_AMOUNTS


def test_restored_property_has_its_booking_income(client, booking, property_record):
    delete_record(client, "properties", property_record)

    update_record(client, "properties", property_record)

    assert get_amounts_by_kind(client) == POSTED_AMOUNTS


def test_booking_without_nights_returns_422(client, booking):
    response = update_record(client, "bookings", booking, end=booking["start"])

    assert get_field_errors(response) == {"end": "end_not_after_start"}
