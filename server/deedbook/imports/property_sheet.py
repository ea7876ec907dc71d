"""Reads a spreadsheet that has one property a row."""

from collections.abc import Mapping, Sequence
from decimal import Decimal

from deedbook.imports.amounts import parse_number
from deedbook.imports.errors import SkippedLineError
from deedbook.imports.headers import Header, find_header
from deedbook.imports.lines import Line
from deedbook.imports.schemas import ImportPreview, PropertyRow
from deedbook.imports.table import Table
from deedbook.schemas import ZERO_AMOUNT

MAX_RATE_PCT = 100
MAX_TERM_YEARS = 40
LOAN = "(bond|mortgage|homeloan|loan)"
AMOUNT_PATTERNS = {
    "purchase_price": ["purchaseprice|pricepaid|boughtfor", "price"],
    "current_value": ["(current|market|currentmarket|estimated|property)?(value|valuation)|worth"],
    "bond_balance": [f"{LOAN}(balance|outstanding|owing)|outstanding{LOAN}", f"{LOAN}|debt"],
    "monthly_rent": ["monthlyrent(al)?(income)?|rent(al)?(permonth|monthly|pm|pcm)", "rent"],
    "monthly_costs": ["monthly(costs|expenses)|(costs|expenses)(permonth|monthly|pm)?"],
}
COLUMN_PATTERNS = AMOUNT_PATTERNS | {
    "name": ["property(name)?", "name", "(property|street)?address"],
    "type": ["(property)?type"],
    "owner_name": ["owner(name)?|ownedby|entity"],
    "rental_type": ["(rental|letting)type"],
    "currency": ["currency"],
    "purchase_date": ["purchasedate|date(purchased|bought|ofpurchase)|purchased|bought(on)?"],
    "bond_rate_pct": [f"{LOAN}?(interest|interestrate|rate)%?"],
    "bond_term_years": ["years(left|remaining)(topay)?|remaining(term)?years"],
}

ColumnIndexes = Mapping[str, int | None]


def find_property_header(lines: Sequence[Line]) -> Header | None:
    value_patterns = AMOUNT_PATTERNS["current_value"] + AMOUNT_PATTERNS["purchase_price"]
    header = find_header(lines, COLUMN_PATTERNS["name"], value_patterns)
    # A statement can also have "Name" and "Value" columns.
    if header is None or header.list_columns(["(transaction|posting|posted|value)?date"]):
        return None
    return header


def read_number(text: str, max_value: int) -> Decimal | None:
    """A rate or a term has no thousands, so a comma is its decimal mark."""
    if not text:
        return None
    value = parse_number(text.removesuffix("%").replace(",", "."), "point")
    if value is None or not 0 <= value <= max_value:
        raise SkippedLineError("invalid_number")
    return round(value, 3)


def read_property(table: Table, indexes: ColumnIndexes, line: Line) -> PropertyRow:
    texts = {name: line.get_cell(index) for name, index in indexes.items()}
    if not texts["name"]:
        raise SkippedLineError("empty_name")
    if texts["name"].lower().rstrip("s:") in ("total", "grand total"):
        raise SkippedLineError("balance_line")
    amounts = {name: table.read_amount(line, indexes[name]) for name in AMOUNT_PATTERNS}
    if amounts["current_value"] is None:
        amounts["current_value"] = amounts["purchase_price"]
    if amounts["current_value"] is None:
        raise SkippedLineError("empty_amount")
    term_years = read_number(texts["bond_term_years"], MAX_TERM_YEARS) or 0
    return PropertyRow(
        name=texts["name"],
        type=texts["type"],
        owner_name=texts["owner_name"],
        rental_type=texts["rental_type"],
        currency=table.read_currency(line, indexes["currency"], indexes["current_value"]),
        purchase_date=(
            table.read_date(line, indexes["purchase_date"]) if texts["purchase_date"] else None
        ),
        bond_rate_pct=read_number(texts["bond_rate_pct"], MAX_RATE_PCT),
        bond_term_months=round(term_years * 12) or None,
        # Spreadsheets often show a debt or a cost as negative.
        **{name: abs(amount or ZERO_AMOUNT) for name, amount in amounts.items()},
    )


def read_properties(table: Table, preview: ImportPreview) -> None:
    header = table.header
    indexes = {name: header.find_column(patterns) for name, patterns in COLUMN_PATTERNS.items()}
    table.detect_formats([indexes["purchase_date"]], [indexes[name] for name in AMOUNT_PATTERNS])
    preview.properties = table.read_lines(lambda line: read_property(table, indexes, line))
    preview.unread_column_names = [
        name
        for index, name in enumerate(header.line.cells)
        if name and index not in indexes.values()
    ]
