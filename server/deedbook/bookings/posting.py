"""Keeps each booking's income and platform fee in the ledger."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid5

from deedbook.bookings.models import Booking, Platform
from deedbook.properties.models import Property
from deedbook.properties.service import get_owner_id_on
from deedbook.sync.tombstones import delete_row
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import Transaction, TransactionKind

CATEGORIES: dict[TransactionKind, str] = {"income": "short_stay", "expense": "platform_fees"}
PLATFORM_NAMES: dict[Platform, str] = {
    "airbnb": "Airbnb",
    "booking_com": "Booking.com",
    "other": "Stay",
}


def post_booking_transactions(writer: AccountWriter) -> None:
    bookings = [
        change.row
        for change in writer.list_changes(Booking)
        if change.row.status == "confirmed" or change.row.transaction_id
    ]
    writer.preload_rows(Property, [booking.property_id for booking in bookings])
    writer.preload_rows(
        Transaction, [uuid5(booking.id, kind) for booking in bookings for kind in CATEGORIES]
    )
    for booking in bookings:
        is_posted = booking.deleted_at is None and booking.status == "confirmed" and booking.amount
        income_id = post_amount(writer, booking, "income", booking.amount if is_posted else None)
        post_amount(writer, booking, "expense", booking.platform_fee if is_posted else None)
        writer.update_row(booking, {"transaction_id": income_id})


def post_amount(
    writer: AccountWriter, booking: Booking, kind: TransactionKind, amount: Decimal | None
) -> UUID | None:
    """Creates, updates or deletes the booking's transaction of kind. Returns its id if live."""
    transaction_id = uuid5(booking.id, kind)
    transaction = writer.find_row(Transaction, transaction_id)
    property_row = writer.find_row(Property, booking.property_id)
    if not amount or property_row is None:
        if transaction and transaction.deleted_at is None:
            delete_row(writer, transaction, writer.now)
        return None

    posting_date = get_posting_date(writer, booking)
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


def get_posting_date(writer: AccountWriter, booking: Booking) -> date:
    """Posted income keeps its date when a feed moves the stay; its tax year may be filed."""
    # A tombstone counts, so that Undo of a delete or a dismissal restores the same date.
    income = writer.find_row(Transaction, uuid5(booking.id, "income"))
    return income.date if income and booking.calendar_link_id else booking.start


def describe_booking(booking: Booking) -> str:
    unit = "night" if booking.nights == 1 else "nights"
    return f"{PLATFORM_NAMES[booking.platform]}, {booking.nights} {unit}"
