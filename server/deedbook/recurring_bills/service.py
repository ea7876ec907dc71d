from typing import Any

from deedbook.properties.models import Property
from deedbook.recurring_bills.models import RecurringBill
from deedbook.recurring_bills.schemas import RecurringBillRecord, RecurringBillWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter


class RecurringBillCollection(Collection[RecurringBill, RecurringBillWrite, RecurringBillRecord]):
    model = RecurringBill
    write_schema = RecurringBillWrite
    record_schema = RecurringBillRecord
    limited_date_columns = ("next_due",)

    def build_values(
        self, writer: AccountWriter, write: RecurringBillWrite, row: RecurringBill | None
    ) -> dict[str, Any]:
        values = super().build_values(writer, write, row)
        values["currency"] = write.currency or (row or writer.account).currency
        if property_row := writer.find_row(Property, write.property_id):
            values |= get_inherited_values(property_row)
        if row and row.frequency == "monthly" and write.frequency != "monthly":
            values["monthly_until"] = writer.today
        was_never_monthly = row and row.frequency != "monthly" and row.monthly_until is None
        if was_never_monthly and write.frequency == "monthly":
            values["monthly_since"] = min(writer.today, write.next_due)
        return values


RECURRING_BILLS = RecurringBillCollection()


def get_inherited_values(property_row: Property) -> dict[str, Any]:
    return {"owner_id": property_row.owner_id, "currency": property_row.currency}


def reassign_bills(writer: AccountWriter) -> None:
    """Gives a property's bills its new owner or currency."""
    for change in writer.list_changes(Property):
        values = get_inherited_values(change.row)
        if not change.has_changed(*values):
            continue
        is_child = RecurringBill.property_id == change.row.id
        for bill in writer.list_rows(RecurringBill, is_child, RecurringBill.deleted_at.is_(None)):
            writer.update_row(bill, values)
