from decimal import Decimal

import pytest

from tests.imports.support import (
    build_workbook,
    get_skip_reasons,
    preview_content,
    preview_csv,
    save_workbook,
)


@pytest.mark.parametrize("loan", ["Bond", "Mortgage", "Home loan"])
def test_template_is_read_in_each_vocabulary(loan):
    preview = preview_csv(
        "Name,Owner,Type,Current value,Purchase price,Purchase date,"
        f"{loan} balance,Interest rate %,Years left,Monthly rent,Monthly costs,Rental type",
        'Oak House,Trust A,Flat,"R 2,000,000",1500000,15/03/2020,'
        "1 200 000,10.75%,12.5,15000,-2500,Long-term",
    )

    assert preview.properties[0].model_dump(mode="json") == {
        "name": "Oak House",
        "owner_name": "Trust A",
        "type": "Flat",
        "rental_type": "Long-term",
        "currency": None,
        "current_value": "2000000.00",
        "purchase_price": "1500000.00",
        "purchase_date": "2020-03-15",
        "bond_balance": "1200000.00",
        "bond_rate_pct": "10.750",
        "bond_term_months": 150,
        "monthly_rent": "15000.00",
        "monthly_costs": "2500.00",
    }


def test_cell_formatted_as_a_percentage_gives_the_displayed_rate():
    workbook = build_workbook(Portfolio=[["Property", "Value", "Rate"], ["Oak", 100, 0.1075]])
    workbook["Portfolio"]["C2"].number_format = "0.00%"

    [row] = preview_content(save_workbook(workbook)).properties

    assert row.bond_rate_pct == Decimal("10.75")


def test_weekly_rent_is_reported_as_unread():
    preview = preview_csv("Address,Value,Rent (weekly)", "1 Oak Road,100,5")

    assert preview.unread_column_names == ["Rent (weekly)"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        (",100,", "empty_name"),
        ("Total,100,", "balance_line"),
        ("Oak,,", "empty_amount"),
        ("Oak,1.2m,", "invalid_amount"),
        ("Oak,100,prime", "invalid_number"),
    ],
)
def test_line_is_skipped_with_its_reason(line, expected):
    assert get_skip_reasons(preview_csv("Name,Value,Rate", line)) == {2: expected}
