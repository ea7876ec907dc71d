from decimal import Decimal
from random import Random
from typing import NamedTuple

from deedbook.properties.models import Property
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import TransactionKind
from deedbook.transactions.service import TRANSACTIONS
from dev.demo.records import derive_demo_id, subtract_months, write_demo_record

MONTH_COUNT = 18
REPAIR_NOTES = ["Geyser valve", "Gate motor", "Blocked drain", "Repainted bedroom", "New locks"]


class DemoEntry(NamedTuple):
    day: int
    kind: TransactionKind
    category: str
    amount: Decimal | int
    note: str = ""


# (months before today, property name, entry)
ONE_OFF_ENTRIES = [
    (4, "Parkhurst House", DemoEntry(14, "expense", "improvements", 68_000, "Solar and inverter")),
    (7, "Woodstock Shop", DemoEntry(2, "income", "tenant_deposit", 38_000, "New lease")),
    (5, "Parkhurst House", DemoEntry(20, "expense", "professional_fees", 4_600, "Annual accounts")),
]


def seed_ledger(writer: AccountWriter) -> None:
    for property_row in writer.list_rows(Property):
        random = Random(property_row.name)
        for month_count in range(MONTH_COUNT):
            for entry in generate_month_entries(property_row, month_count, random):
                write_entry(writer, property_row, month_count, entry)
    for month_count, property_name, entry in ONE_OFF_ENTRIES:
        [property_row] = writer.list_rows(Property, Property.id == derive_demo_id(property_name))
        write_entry(writer, property_row, month_count, entry)


def generate_month_entries(
    property_row: Property, month_count: int, random: Random
) -> list[DemoEntry]:
    rent, costs = property_row.monthly_rent, property_row.monthly_costs
    entries = [
        DemoEntry(3, "expense", "levies", costs * Decimal("0.45")),
        DemoEntry(5, "expense", "rates", costs * Decimal("0.35")),
    ]
    if property_row.rental_type == "long":
        entries.append(DemoEntry(1, "income", "rent", rent))
    if random.random() < 0.3:
        repair_cost = random.randrange(450, 6000, 50)
        entries.append(DemoEntry(7, "expense", "repairs", repair_cost, random.choice(REPAIR_NOTES)))
    if month_count > 2:
        interest = round(property_row.bond_balance * property_row.bond_rate_pct / 1200, 2)
        entries.append(DemoEntry(28, "expense", "bond_interest", interest))
    return entries


def write_entry(
    writer: AccountWriter, property_row: Property, month_count: int, entry: DemoEntry
) -> None:
    entry_date = subtract_months(writer, month_count, entry.day)
    if entry_date <= writer.today:
        write_demo_record(
            writer,
            TRANSACTIONS,
            property_id=property_row.id,
            owner_id=property_row.owner_id,
            date=entry_date,
            kind=entry.kind,
            category=entry.category,
            amount=entry.amount,
            note=entry.note,
        )
