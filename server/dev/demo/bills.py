from datetime import timedelta

from deedbook.properties.models import Property
from deedbook.recurring_bills.service import RECURRING_BILLS
from deedbook.sync.writer import AccountWriter
from dev.demo.records import derive_demo_id, write_demo_record

# (days until due, property name, payee, category, frequency, amount)
DEMO_BILLS = [
    (-3, "Parkhurst House", "Armed response", "Security", "monthly", 640),
    (4, "Woodstock Shop", "Building insurance", "insurance", "quarterly", 2_390),
    (26, "Sea Point Flat", "Body corporate", "levies", "monthly", 3_105),
    (75, "Umhlanga Studio", "Aircon service", "repairs", "annual", 1_150),
]


def seed_bills(writer: AccountWriter) -> None:
    for day_count, property_name, payee, category, frequency, amount in DEMO_BILLS:
        [property_row] = writer.list_rows(Property, Property.id == derive_demo_id(property_name))
        write_demo_record(
            writer,
            RECURRING_BILLS,
            property_id=property_row.id,
            owner_id=property_row.owner_id,
            payee=payee,
            category=category,
            amount=amount,
            frequency=frequency,
            next_due=writer.today + timedelta(days=day_count),
            bank_name="Example Bank",
            account_number=str(derive_demo_id(payee).int)[:10],
            branch_code="000123",
            reference=property_name.upper(),
        )
