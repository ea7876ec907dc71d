from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta

from deedbook.errors import InvalidFieldError
from deedbook.owners.models import Owner
from deedbook.properties.models import Property
from deedbook.properties.schemas import PropertyRecord, PropertyWrite
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import Transaction


class PropertyCollection(Collection[Property, PropertyWrite, PropertyRecord]):
    model = Property
    write_schema = PropertyWrite
    record_schema = PropertyRecord
    limited_date_columns = ("purchase_date", "sale_date", "bond_balance_date")

    def build_values(
        self, writer: AccountWriter, write: PropertyWrite, row: Property | None
    ) -> dict[str, Any]:
        transfers = sorted(write.owner_transfers, key=lambda transfer: transfer.date)
        return super().build_values(writer, write, row) | {
            "currency": write.currency or (row or writer.account).currency,
            "next_post_date": get_next_post_date(writer, row) if write.auto_post_monthly else None,
            "owner_transfers": [
                transfer.model_dump(mode="json", by_alias=True) for transfer in transfers
            ],
        }

    def validate_write(
        self, writer: AccountWriter, write: PropertyWrite, row: Property | None
    ) -> None:
        validate_previous_owners(writer, write)
        if write.sale_date and write.purchase_date and write.sale_date < write.purchase_date:
            message = f"sale_date={write.sale_date} precedes purchase_date={write.purchase_date}"
            raise InvalidFieldError("sale_date", "sale_before_purchase", message)
        if row and write.currency not in (None, row.currency) and has_transactions(writer, row):
            message = f"currency={row.currency} is fixed because the property has transactions"
            raise InvalidFieldError("currency", "currency_fixed", message)


PROPERTIES = PropertyCollection()


def get_next_post_date(writer: AccountWriter, row: Property | None) -> date:
    """Auto-post begins with the first month start after its switch is turned on."""
    if row and row.next_post_date:
        return row.next_post_date
    return writer.today + relativedelta(months=1, day=1)


def validate_previous_owners(writer: AccountWriter, write: PropertyWrite) -> None:
    for transfer in write.owner_transfers:
        owner = writer.find_row(Owner, transfer.previous_owner_id)
        if owner is None or owner.deleted_at is not None:
            message = f"previous_owner_id={transfer.previous_owner_id} does not exist"
            raise InvalidFieldError("owner_transfers", "missing_reference", message)


def has_transactions(writer: AccountWriter, row: Property) -> bool:
    """For a deleted property, counts the transactions that restoring it would restore."""
    is_child = Transaction.property_id == row.id
    if row.deleted_at is None:
        return writer.has_live_row(Transaction, is_child)
    return bool(writer.list_rows(Transaction, is_child, Transaction.deleted_with_id == row.id))


def get_owner_id_on(property_row: Property, day: date) -> UUID:
    for transfer in property_row.owner_transfers:
        if day.isoformat() < transfer["date"]:
            return UUID(transfer["previousOwnerId"])
    return property_row.owner_id
