from typing import Any

from deedbook.errors import InvalidFieldError
from deedbook.owners.models import Owner
from deedbook.properties.models import Property
from deedbook.properties.service import get_owner_id_on
from deedbook.sync.collection import Collection
from deedbook.sync.writer import AccountWriter, get_changed_values
from deedbook.transactions.models import Transaction
from deedbook.transactions.schemas import TransactionRecord, TransactionWrite

SERVER_SOURCES = ("auto_monthly", "booking")


class TransactionCollection(Collection[Transaction, TransactionWrite, TransactionRecord]):
    model = Transaction
    write_schema = TransactionWrite
    record_schema = TransactionRecord
    limited_date_columns = ("date",)

    def build_values(
        self, writer: AccountWriter, write: TransactionWrite, row: Transaction | None
    ) -> dict[str, Any]:
        values = super().build_values(writer, write, row)
        property_row = writer.find_row(Property, write.property_id)
        values["currency"] = write.currency or (property_row or row or writer.account).currency
        if property_row is not None:
            values["owner_id"] = get_owner_id_on(property_row, write.date)
        if row is not None and not is_imported_again(write, row):
            values |= {"source": row.source, "source_ref": row.source_ref}
        if row is not None and row.source == "auto_monthly" and get_changed_values(row, values):
            values["is_estimate_edited"] = True
        return values

    def validate_write(
        self, writer: AccountWriter, write: TransactionWrite, row: Transaction | None
    ) -> None:
        if writer.find_row(Owner, write.owner_id) is None:
            message = f"owner_id={write.owner_id} does not exist"
            raise InvalidFieldError("owner_id", "missing_reference", message)
        if row is None and write.source in SERVER_SOURCES:
            message = f"source={write.source} is reserved for rows that the server creates"
            raise InvalidFieldError("source", "reserved_source", message)
        property_row = writer.find_row(Property, write.property_id)
        if property_row and write.currency not in (None, property_row.currency):
            message = f"currency={write.currency} is not the property's {property_row.currency}"
            raise InvalidFieldError("currency", "currency_mismatch", message)


TRANSACTIONS = TransactionCollection()


def is_imported_again(write: TransactionWrite, row: Transaction) -> bool:
    """An imported row's id is derived from its content, so a later import can restore it."""
    return row.deleted_at is not None and row.source == write.source == "import"


def reassign_transaction_owners(writer: AccountWriter) -> None:
    """After a change of ownership, gives each transaction the property's owner on its date."""
    for change in writer.list_changes(Property):
        if not change.has_changed("owner_id", "owner_transfers"):
            continue
        transactions = writer.list_rows(
            Transaction, Transaction.property_id == change.row.id, Transaction.deleted_at.is_(None)
        )
        for transaction in transactions:
            owner_id = get_owner_id_on(change.row, transaction.date)
            writer.update_row(transaction, {"owner_id": owner_id})
