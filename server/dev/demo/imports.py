from deedbook.import_batches.service import IMPORT_BATCHES
from deedbook.properties.models import Property
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.service import TRANSACTIONS
from dev.demo.records import derive_demo_id, subtract_months, write_demo_record

# (day of last month, category, amount, note)
IMPORTED_EXPENSES = [
    (9, "utilities", "640.00", "PREPAID ELECTRICITY"),
    (17, "repairs", "389.90", "HILLTOP HARDWARE"),
    (28, "bank_charges", "115.00", "MONTHLY ACCOUNT FEE"),
]


def seed_imports(writer: AccountWriter) -> None:
    [property_row] = writer.list_rows(Property, Property.id == derive_demo_id("Parkhurst House"))
    batch = write_demo_record(
        writer,
        IMPORT_BATCHES,
        file_name=f"Cheque account {subtract_months(writer, 1):%Y-%m}.csv",
        kind="statement",
        created_at=writer.now,
        transaction_count=len(IMPORTED_EXPENSES),
    )
    for day, category, amount, note in IMPORTED_EXPENSES:
        write_demo_record(
            writer,
            TRANSACTIONS,
            owner_id=property_row.owner_id,
            property_id=property_row.id,
            date=subtract_months(writer, 1, day),
            kind="expense",
            category=category,
            amount=amount,
            note=note,
            source="import",
            source_ref=batch.id,
        )
