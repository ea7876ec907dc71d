from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from deedbook.sync.tombstones import delete_row
from deedbook.sync.transaction import begin_write
from deedbook.transactions.models import Transaction
from tests.auto_post.support import (
    FEBRUARY_COSTS,
    FEBRUARY_RENT,
    create_posting_property,
    list_posted_amounts,
    list_posted_records,
    run_auto_post,
)
from tests.recurring_bills.support import create_bill, pay_bill
from tests.support import create_transaction, delete_record, update_record

REDUCED_COSTS = ("2027-02-01", "expense", "2800.00")


def add_booking_row(services, client, property_record, kind="income"):
    values = {
        "id": uuid4(),
        "owner_id": UUID(property_record["ownerId"]),
        "property_id": UUID(property_record["id"]),
        "date": date(2027, 2, 28),
        "kind": kind,
        "category": "short_stay",
        "amount": Decimal(4500),
        "currency": "ZAR",
        "note": "",
        "source": "booking",
    }
    with begin_write(services, UUID(client.get("/profile").json()["userId"])) as writer:
        return writer.add_row(Transaction, values)


@pytest.fixture
def bill(client, property_record):
    """An unpaid bill of 1,200 in a month that has been posted."""
    run_auto_post(client)
    return create_bill(client, property_record)


def test_payment_after_posting_reduces_the_cost_row(client, bill):
    pay_bill(client, bill)

    assert list_posted_amounts(client) == [REDUCED_COSTS, FEBRUARY_RENT]


def test_payment_before_posting_reduces_the_cost_row(client, property_record):
    pay_bill(client, create_bill(client, property_record))

    run_auto_post(client)

    assert list_posted_amounts(client) == [REDUCED_COSTS, FEBRUARY_RENT]


@pytest.mark.parametrize(
    "fields", [{"includedInMonthlyCosts": False}, {"frequency": "annual"}, {"propertyId": None}]
)
def test_bill_outside_the_monthly_costs_leaves_the_cost_row(client, property_record, fields):
    run_auto_post(client)

    pay_bill(client, create_bill(client, property_record, **fields))

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_payment_above_the_costs_removes_the_cost_row(client, bill):
    pay_bill(client, bill | {"amount": "5000"})

    assert list_posted_amounts(client) == [FEBRUARY_RENT]


def test_undone_payment_restores_the_costs_as_posted(client, property_record, bill):
    payment = pay_bill(client, bill | {"amount": "5000"})
    update_record(client, "properties", property_record, monthlyCosts="9000")

    delete_record(client, "transactions", payment)

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_payment_moved_to_another_month_restores_the_cost_row(client, bill):
    update_record(client, "transactions", pay_bill(client, bill), date="2027-01-30")

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_excluding_a_paid_bill_restores_the_cost_row(client, bill):
    pay_bill(client, bill)

    update_record(client, "recurring-bills", bill, includedInMonthlyCosts=False)

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_new_frequency_leaves_earlier_payments_counted_once(client, bill):
    pay_bill(client, bill)
    run_auto_post(client, "2027-02-20T00:00:00Z")

    update_record(client, "recurring-bills", bill, frequency="annual")

    assert REDUCED_COSTS in list_posted_amounts(client)


def test_annual_payment_stays_outside_the_costs_after_a_change_to_monthly(client, property_record):
    annual_bill = create_bill(client, property_record, frequency="annual")
    pay_bill(client, annual_bill)
    run_auto_post(client, "2027-02-20T00:00:00Z")

    update_record(client, "recurring-bills", annual_bill, frequency="monthly", nextDue="2028-02-05")

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_payment_reduces_a_cost_row_that_undo_restored(client, bill):
    cost_row = list_posted_records(client)[0]
    delete_record(client, "transactions", cost_row)
    update_record(client, "transactions", cost_row)

    pay_bill(client, bill)

    assert REDUCED_COSTS in list_posted_amounts(client)


def test_undo_restores_a_cost_row_less_the_payments_since(client, bill):
    cost_row = list_posted_records(client)[0]
    delete_record(client, "transactions", cost_row)
    pay_bill(client, bill)

    update_record(client, "transactions", cost_row)

    assert REDUCED_COSTS in list_posted_amounts(client)


def import_expense(client, property_record, category):
    fields = {"date": "2027-02-03", "kind": "expense", "amount": "1200", "category": category}
    return create_transaction(
        client, property_record, source="import", sourceRef=str(uuid4()), **fields
    )


@pytest.mark.parametrize(
    ("category", "expected"), [("levies", REDUCED_COSTS), ("repairs", FEBRUARY_COSTS)]
)
def test_only_imported_regular_cost_reduces_the_cost_row(
    client, property_record, category, expected
):
    run_auto_post(client)

    import_expense(client, property_record, category)

    assert expected in list_posted_amounts(client)


def test_undone_import_restores_the_cost_row(client, property_record):
    run_auto_post(client)

    delete_record(client, "transactions", import_expense(client, property_record, "levies"))

    assert FEBRUARY_COSTS in list_posted_amounts(client)


def test_edited_cost_row_is_not_recomputed(client, bill):
    update_record(client, "transactions", list_posted_records(client)[0], amount="3500")

    pay_bill(client, bill)

    assert ("2027-02-01", "expense", "3500.00") in list_posted_amounts(client)


def test_deleted_cost_row_is_not_restored_by_a_payment(client, bill):
    delete_record(client, "transactions", list_posted_records(client)[0])

    pay_bill(client, bill)

    assert list_posted_amounts(client) == [FEBRUARY_RENT]


def test_restored_property_keeps_its_reduced_cost_row(client, property_record, bill):
    pay_bill(client, bill)
    delete_record(client, "properties", property_record)

    update_record(client, "properties", property_record)

    assert list_posted_amounts(client) == [REDUCED_COSTS, FEBRUARY_RENT]


def test_sale_entered_late_removes_later_estimates(client, property_record):
    run_auto_post(client)

    update_record(client, "properties", property_record, saleDate="2027-01-20")

    assert list_posted_amounts(client) == []


@pytest.mark.parametrize(
    ("rental_type", "kind", "expected_rows"),
    [
        ("short", "income", [FEBRUARY_COSTS]),
        ("short", "expense", [FEBRUARY_COSTS, FEBRUARY_RENT]),
        ("long", "income", [FEBRUARY_COSTS, FEBRUARY_RENT]),
    ],
)
def test_only_booking_income_replaces_short_term_rent(
    client, services, rental_type, kind, expected_rows
):
    property_record = create_posting_property(client, rentalType=rental_type)
    run_auto_post(client)

    add_booking_row(services, client, property_record, kind)

    assert list_posted_amounts(client) == expected_rows


def test_booking_income_before_posting_prevents_the_rent_row(client, services):
    add_booking_row(services, client, create_posting_property(client, rentalType="short"))

    run_auto_post(client)

    assert list_posted_amounts(client) == [FEBRUARY_COSTS]


def test_removed_booking_income_posts_the_rent_row(client, services):
    row = add_booking_row(services, client, create_posting_property(client, rentalType="short"))
    run_auto_post(client)

    with begin_write(services, row.user_id) as writer:
        delete_row(writer, writer.find_row(Transaction, row.id), writer.now)

    assert FEBRUARY_RENT in list_posted_amounts(client)
