"""Keeps each auto-posted transaction equal to its estimate less the records that replace it."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import exists

from deedbook.auto_post.models import MonthlyEstimate
from deedbook.ids import derive_id
from deedbook.properties.models import Property
from deedbook.properties.service import get_owner_id_on
from deedbook.recurring_bills.models import RecurringBill
from deedbook.schemas import ZERO_AMOUNT
from deedbook.sync.tombstones import delete_row, restore_row
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import Transaction, TransactionKind

CATEGORIES: dict[TransactionKind, str] = {"income": "rent", "expense": "running_costs"}
# The categories that a property's monthly costs estimate.
REGULAR_COST_CATEGORIES = ("levies", "rates", "insurance", "utilities", "agent_fees")

# Keyed by (property id, month start, kind).
ActualTotals = defaultdict[tuple[UUID | None, date, TransactionKind], Decimal]


def reconcile_estimates(writer: AccountWriter, estimates: Sequence[MonthlyEstimate]) -> None:
    if not estimates:
        return
    writer.preload_rows(Property, [estimate.property_id for estimate in estimates])
    writer.preload_rows(
        Transaction,
        [derive_transaction_id(estimate, kind) for estimate in estimates for kind in CATEGORIES],
    )
    actual_totals = sum_actual_amounts(writer, estimates)
    for estimate in estimates:
        property_row = writer.find_row(Property, estimate.property_id)
        if property_row is None or property_row.deleted_at is not None:
            continue
        for kind in CATEGORIES:
            actual_total = actual_totals[estimate.property_id, estimate.month_start, kind]
            amount = calculate_remainder(estimate, property_row, kind, actual_total)
            store_transaction(writer, estimate, property_row, kind, amount)


def derive_transaction_id(estimate: MonthlyEstimate, kind: TransactionKind) -> UUID:
    return derive_id("auto-post", estimate.property_id, f"{estimate.month_start:%Y-%m}", kind)


def sum_actual_amounts(writer: AccountWriter, estimates: Sequence[MonthlyEstimate]) -> ActualTotals:
    """Sums booking income, and the bill payments and imported rows within the monthly costs."""
    is_included_bill = exists().where(
        RecurringBill.user_id == Transaction.user_id,
        RecurringBill.id == Transaction.source_ref,
        RecurringBill.included_in_monthly_costs,
        (RecurringBill.frequency == "monthly") | (Transaction.date <= RecurringBill.monthly_until),
        RecurringBill.monthly_since.is_(None) | (Transaction.date >= RecurringBill.monthly_since),
    )
    is_payment = (Transaction.kind == "expense") & (
        ((Transaction.source == "bill") & is_included_bill)
        | ((Transaction.source == "import") & Transaction.category.in_(REGULAR_COST_CATEGORIES))
    )
    is_booking_income = (Transaction.source == "booking") & (Transaction.kind == "income")
    month_starts = [estimate.month_start for estimate in estimates]

    totals: ActualTotals = defaultdict(Decimal)
    for row in writer.list_rows(
        Transaction,
        Transaction.property_id.in_({estimate.property_id for estimate in estimates}),
        Transaction.date.between(min(month_starts), max(month_starts) + relativedelta(day=31)),
        Transaction.deleted_at.is_(None),
        is_payment | is_booking_income,
    ):
        totals[row.property_id, row.date.replace(day=1), row.kind] += row.amount
    return totals


def is_held_on(property_row: Property, day: date) -> bool:
    return (property_row.purchase_date or date.min) <= day < (property_row.sale_date or date.max)


def calculate_remainder(
    estimate: MonthlyEstimate, property_row: Property, kind: TransactionKind, actual_total: Decimal
) -> Decimal:
    if not is_held_on(property_row, estimate.month_start):
        return ZERO_AMOUNT
    if kind == "expense":
        return max(ZERO_AMOUNT, estimate.costs - actual_total)
    is_short_term = "short" in (estimate.rental_type, property_row.rental_type)
    return ZERO_AMOUNT if is_short_term and actual_total > 0 else estimate.rent


def store_transaction(
    writer: AccountWriter,
    estimate: MonthlyEstimate,
    property_row: Property,
    kind: TransactionKind,
    amount: Decimal,
) -> None:
    """Leaves a row that the member has edited or deleted as it is. amount=0 removes the row."""
    transaction_id = derive_transaction_id(estimate, kind)
    row = writer.find_row(Transaction, transaction_id)
    # Only a phone's delete sets deleted_at and updated_at to the same value.
    if row is not None and (row.is_estimate_edited or row.deleted_at == row.updated_at):
        return
    if amount == 0:
        if row is not None and row.deleted_at is None:
            delete_row(writer, row, writer.now)
        return

    values = {
        "id": transaction_id,
        "owner_id": get_owner_id_on(property_row, estimate.month_start),
        "property_id": property_row.id,
        "date": estimate.month_start,
        "kind": kind,
        "category": CATEGORIES[kind],
        "amount": amount,
        "currency": property_row.currency,
        "note": "",
        "source": "auto_monthly",
        "source_ref": transaction_id,
    }
    if row is None:
        writer.add_row(Transaction, values)
    else:
        writer.update_row(row, values)
        if row.deleted_at is not None:
            restore_row(writer, row)
