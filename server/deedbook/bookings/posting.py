"""Keeps each booking's income and platform fee in the ledger."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid5

from deedbook.bookings.models import Booking, Platform
from deedbook.properties.models import Property
from deedbook.properties.service import get_owner_id_on
from deedbook.sync.tombstones import delete_row
from deedbook.sync.writer import AccountWriter, RowChange
from deedbook.transactions.models import Transaction, TransactionKind

CATEGORIES: dict[TransactionKind, str] = {"income": "short_stay", "expense": "platform_fees"}
PLATFORM_NAMES: dict[Platform, str] = {
    "airbnb": "Airbnb",
    "booking_com": "Booking.com",
    "other": "Stay",
}


def post_booking_transactions(writer: AccountWriter) -> None:
    changes = [
        change
        for change in writer.list_changes(Booking)
        if change.row.status == "confirmed" or change.row.transaction_id
    ]
    writer.preload_rows(Property, [change.row.property_id for change in changes])
    writer.preload_rows(
        Transaction, [uuid5(change.row.id, kind) for change in changes for kind in CATEGORIES]
    )
    for change in changes:
        booking = change.row
        is_posted = booking.deleted_at is None and booking.status == "confirmed" and booking.amount
        income_id = post_amount(writer, change, "income", booking.amount if is_posted else None)
        post_amount(writer, change, "expense", booking.platform_fee if is_posted else None)
        writer.update_row(booking, {"transaction_id": income_id})


def post_amount(
    writer: AccountWriter, change: RowChange[Booking], kind: TransactionKind, amount: Decimal | None
) -> UUID | None:
    """Creates, updates or deletes the booking's transaction of kind. Returns its id if live."""
    booking = change.row
    transaction_id = uuid5(booking.id, kind)
    transaction = writer.find_row(Transaction, transaction_id)
    property_row = writer.find_row(Property, booking.property_id)
    if not amount or property_row is None:
        if transaction and transaction.deleted_at is None:
            delete_row(writer, transaction, writer.now)
        return None

    posting_date = get_posting_date(writer, change)
    values: dict[str, Any] = {
        "id": transaction_id,
        "deleted_at": None,
        "deleted_with_id": None,
        "property_id": property_row.id,
        "owner_id": get_owner_id_on(property_row, posting_date),
        "date": posting_date,
        "kind": kind,
        "category": CATEGORIES[kind],
        "amount": amount,
        "currency": property_row.currency,
        "note": describe_booking(booking),
        "source": "booking",
        "source_ref": booking.id,
    }
    if transaction is None:
        writer.add_row(Transaction, values)
    else:
        writer.update_row(transaction, values)
    return transaction_id


def get_posting_date(writer: AccountWriter, change: RowChange[Booking]) -> date:
    """Posted income keeps its date when a feed moves the stay; its tax year may be filed."""
    booking = change.row
    income = writer.find_row(Transaction, booking.transaction_id)
    is_corrected_by_member = booking.calendar_link_id is None and "start" in change.previous_values
    return income.date if income and not is_corrected_by_member else booking.start


def describe_booking(booking: Booking) -> str:
    unit = "night" if booking.nights == 1 else "nights"
    return f"{PLATFORM_NAMES[booking.platform]}, {booking.nights} {unit}"
