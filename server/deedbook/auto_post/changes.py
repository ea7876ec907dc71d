"""Finds the posted months that a write affects."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, tuple_

from deedbook.auto_post.models import MonthlyEstimate
from deedbook.auto_post.reconciliation import reconcile_estimates
from deedbook.properties.models import Property
from deedbook.recurring_bills.models import RecurringBill
from deedbook.sync.models import SyncedRow
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import Transaction


def recompute_estimates(writer: AccountWriter) -> None:
    property_ids = list_changed_ids(writer, Property, "purchase_date", "sale_date", "rental_type")
    property_months = list_transaction_months(writer) | list_bill_months(writer)
    if not property_ids and not property_months:
        return
    query = select(MonthlyEstimate).where(
        MonthlyEstimate.user_id == writer.account.id,
        MonthlyEstimate.property_id.in_(property_ids)
        | tuple_(MonthlyEstimate.property_id, MonthlyEstimate.month_start).in_(property_months),
    )
    reconcile_estimates(writer, writer.session.scalars(query).all())


def list_changed_ids(
    writer: AccountWriter, model: type[SyncedRow], *column_names: str
) -> list[UUID]:
    return [
        change.row.id for change in writer.list_changes(model) if change.has_changed(*column_names)
    ]


def list_transaction_months(writer: AccountWriter) -> set[tuple[UUID | None, date]]:
    """A moved transaction affects both its previous and its new property and month."""
    property_months: set[tuple[UUID | None, date]] = set()
    for change in writer.list_changes(Transaction):
        row = change.row
        is_restored = change.has_changed("deleted_at") and row.deleted_at is None
        can_replace_estimate = row.source in ("bill", "booking", "import")
        if can_replace_estimate or (row.source == "auto_monthly" and is_restored):
            previous_property_id = change.previous_values.get("property_id", row.property_id)
            previous_date = change.previous_values.get("date", row.date)
            property_months.add((previous_property_id, previous_date.replace(day=1)))
            property_months.add((row.property_id, row.date.replace(day=1)))
    return property_months


def list_bill_months(writer: AccountWriter) -> set[tuple[UUID | None, date]]:
    bill_ids = list_changed_ids(writer, RecurringBill, "included_in_monthly_costs", "frequency")
    if not bill_ids:
        return set()
    payments = writer.list_rows(Transaction, Transaction.source_ref.in_(bill_ids))
    return {(payment.property_id, payment.date.replace(day=1)) for payment in payments}
