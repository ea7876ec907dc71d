from decimal import Decimal
from typing import Any

from deedbook.ids import derive_id
from deedbook.owners.service import OWNERS
from deedbook.properties.models import Property
from deedbook.properties.service import PROPERTIES
from deedbook.sync.writer import AccountWriter
from deedbook.value_histories.service import VALUE_HISTORIES
from dev.demo.records import derive_demo_id, subtract_months, write_demo_record

DEMO_OWNERS = [
    {"name": "Personal", "kind": "person", "tax_rate_pct": "36"},
    {"name": "Family Trust", "kind": "trust", "tax_rate_pct": "45"},
    {"name": "Holdings Ltd", "kind": "company", "tax_rate_pct": "27"},
]

# (months since purchase, fields)
DEMO_PROPERTIES: list[tuple[int, dict[str, Any]]] = [
    (
        94,
        {
            "name": "Parkhurst House",
            "type": "house",
            "rental_type": "long",
            "owner_id": derive_demo_id("Family Trust"),
            "purchase_price": 2_400_000,
            "current_value": 3_400_000,
            "bond_balance": 1_480_000,
            "bond_rate_pct": "10.25",
            "access_bond_available": 240_000,
            "monthly_rent": 26_500,
            "monthly_costs": 5_800,
        },
    ),
    (
        65,
        {
            "name": "Sea Point Flat",
            "type": "flat",
            "rental_type": "short",
            "owner_id": derive_demo_id("Personal"),
            "purchase_price": 2_150_000,
            "current_value": 2_850_000,
            "bond_balance": 1_620_000,
            "bond_rate_pct": "10.25",
            "monthly_rent": 27_000,
            "monthly_costs": 6_900,
        },
    ),
    (
        50,
        {
            "name": "Woodstock Shop",
            "type": "commercial",
            "rental_type": "long",
            "owner_id": derive_demo_id("Holdings Ltd"),
            "purchase_price": 1_700_000,
            "current_value": 2_100_000,
            "bond_balance": 760_000,
            "bond_rate_pct": "10.25",
            "monthly_rent": 19_000,
            "monthly_costs": 3_600,
        },
    ),
    (
        30,
        {
            "name": "Umhlanga Studio",
            "type": "flat",
            "rental_type": "short",
            "owner_id": derive_demo_id("Personal"),
            "purchase_price": 1_250_000,
            "current_value": 1_450_000,
            "bond_balance": 1_190_000,
            "bond_rate_pct": "10.25",
            "monthly_rent": 14_500,
            "monthly_costs": 4_100,
        },
    ),
]

# Months before today, mapped to the share of the current value.
VALUATION_SHARES = {24: "0.89", 12: "0.94", 9: "0.95", 6: "0.975", 3: "0.98", 0: "1"}


def seed_portfolio(writer: AccountWriter) -> None:
    for owner in DEMO_OWNERS:
        write_demo_record(writer, OWNERS, id=derive_demo_id(owner["name"]), **owner)
    for months_owned, fields in DEMO_PROPERTIES:
        property_row = write_demo_record(
            writer,
            PROPERTIES,
            id=derive_demo_id(fields["name"]),
            purchase_date=subtract_months(writer, months_owned),
            bond_balance_date=writer.today,
            bond_term_months=240,
            **fields,
        )
        seed_valuations(writer, property_row)


def seed_valuations(writer: AccountWriter, property_row: Property) -> None:
    for month_count, share in VALUATION_SHARES.items():
        valuation_date = subtract_months(writer, month_count)
        write_demo_record(
            writer,
            VALUE_HISTORIES,
            id=derive_id("valuation", property_row.id, valuation_date),
            property_id=property_row.id,
            date=valuation_date,
            value=round(property_row.current_value * Decimal(share), -3),
        )
