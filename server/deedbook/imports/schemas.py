import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from deedbook.bookings.models import Platform
from deedbook.schemas import ApiModel, Currency

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 40 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
MAX_DESCRIPTION_COLUMN_COUNT = 5
# An import batch lists each booking and property that it wrote.
MAX_LISTED_RECORD_COUNT = 2000

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
DateOrder = Literal["day_first", "month_first", "year_first"]
DecimalMark = Literal["point", "comma"]
GrossSource = Literal["gross_earnings_column", "amount_plus_fee"]
ImportKind = Literal["statement", "ledger", "payouts", "properties"]
SkipReason = Literal[
    "balance_line",
    "balance_unchanged",
    "cancelled",
    "empty_amount",
    "empty_date",
    "empty_name",
    "extra_cells",
    "invalid_amount",
    "invalid_date",
    "invalid_number",
    "payout",
    "pending",
    "unknown_direction",
    "unsupported_currency",
    "zero_amount",
]


class StatementColumns(ApiModel):
    """The zero-based index of each column that the file has."""

    date: ColumnIndex | None = None
    description: list[ColumnIndex] = Field([], max_length=MAX_DESCRIPTION_COLUMN_COUNT)
    amount: ColumnIndex | None = Field(None, description="Takes precedence over debit and credit.")
    debit: ColumnIndex | None = None
    credit: ColumnIndex | None = None
    fee: ColumnIndex | None = None
    direction: ColumnIndex | None = Field(None, description="Holds words such as DR and CR.")
    balance: ColumnIndex | None = None
    status: ColumnIndex | None = None
    currency: ColumnIndex | None = None
    property_name: ColumnIndex | None = None
    owner_name: ColumnIndex | None = None
    category: ColumnIndex | None = None


class ImportMapping(ApiModel):
    """In a request, a null field is detected. In a response, it does not apply to the file."""

    sheet_name: str | None = None
    columns: StatementColumns | None = None
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None
    is_inverted: bool | None = Field(None, description="The file shows money out as positive.")
    gross_source: GrossSource | None = None


class ImportQuestion(ApiModel):
    """An ambiguity that the next request's mapping must settle."""

    cause: Literal["columns", "date_order", "decimal_mark", "gross_mismatch", "signs"]
    message: str
    value: str = Field("", description="The ambiguous cell; for gross_mismatch, the payout.")
    candidates: dict[str, str] = Field({}, description="The reading that each answer gives.")


class FileColumn(ApiModel):
    name: str
    sample: str


# The two types that a file can have 50,000 of are dataclasses, which need a tenth of the memory.
@dataclass(slots=True)
class StatementRow:
    """amount is positive for money in. Only a ledger's rows have names and a category."""

    line: int
    date: datetime.date
    amount: Decimal
    description: str
    is_fee: bool = False
    currency: Currency | None = None
    property_name: str = ""
    owner_name: str = ""
    category: str = ""


@dataclass(slots=True)
class SkippedLine:
    line: int
    reason: SkipReason
    text: str


class PayoutBooking(ApiModel):
    reference: str
    platform: Platform
    listing: str
    start: datetime.date
    nights: int
    amount: Decimal = Field(description="The gross.")
    platform_fee: Decimal
    currency: Currency | None


class PayoutAdjustment(ApiModel):
    """Money in a payout that is not a stay, such as a refund. amount is signed."""

    reference: str
    listing: str
    date: datetime.date
    amount: Decimal
    description: str
    currency: Currency | None


class PropertyRow(ApiModel):
    name: str
    type: str
    owner_name: str
    rental_type: str
    currency: Currency | None
    purchase_date: datetime.date | None
    purchase_price: Decimal
    current_value: Decimal
    bond_balance: Decimal
    bond_rate_pct: Decimal | None
    bond_term_months: int | None
    monthly_rent: Decimal
    monthly_costs: Decimal


class ImportPreview(ApiModel):
    """While question is set, no record is returned."""

    kind: ImportKind
    mapping: ImportMapping
    question: ImportQuestion | None = None
    sheet_names: list[str] = Field([])
    file_columns: list[FileColumn] = Field([])
    unread_column_names: list[str] = Field([])
    rows: list[StatementRow] = Field([])
    bookings: list[PayoutBooking] = Field([])
    adjustments: list[PayoutAdjustment] = Field([])
    properties: list[PropertyRow] = Field([])
    skipped: list[SkippedLine] = Field([])
