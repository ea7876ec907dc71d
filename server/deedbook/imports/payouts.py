"""Reads the stays in an Airbnb earnings file or a Booking.com payout or reservation file."""

import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

from deedbook.bookings.models import Platform
from deedbook.imports.dates import DATE_ORDERS, parse_date
from deedbook.imports.errors import AmbiguousFileError, InvalidFileError, SkippedLineError
from deedbook.imports.headers import Header, find_header
from deedbook.imports.lines import Line
from deedbook.imports.schemas import (
    DateOrder,
    GrossSource,
    ImportPreview,
    ImportQuestion,
    PayoutAdjustment,
    PayoutBooking,
)
from deedbook.imports.table import Table
from deedbook.schemas import ZERO_AMOUNT

MAX_NIGHT_COUNT = 3650
AIRBNB_REFERENCE = "confirmationcode"
COLUMN_PATTERNS = {
    "reference": [AIRBNB_REFERENCE, "(reference|reservation|book|booking)number"],
    "type": ["type(transactiontype)?"],
    "date": ["date", "payoutdate"],
    "start": ["startdate|(checkin|arrival)(date)?"],
    "end": ["enddate|(checkout|departure)(date)?"],
    "nights": ["(of)?nights"],
    "listing": ["listing|propertyname"],
    "status": ["(reservation)?status"],
    "currency": ["currency", "(payout|transaction)currency"],
    "amount": ["finalamount", "grossamount", "amount", "price"],
    "net": ["net(amount)?|payableamount"],
    "gross_earnings": ["grossearnings"],
}
FEE_PATTERNS = ["(service|host|fastpay|payments?(service)?)fee|commission(amount)?"]


def find_payout_header(lines: Sequence[Line]) -> Header | None:
    return find_header(lines, COLUMN_PATTERNS["reference"], COLUMN_PATTERNS["start"])


class PayoutReader:
    def __init__(self, table: Table) -> None:
        header = table.header
        self.table = table
        self.indexes = {name: header.find_column(value) for name, value in COLUMN_PATTERNS.items()}
        self.fee_indexes = header.list_columns(FEE_PATTERNS)
        self.platform: Platform = "airbnb" if AIRBNB_REFERENCE in header.names else "booking_com"

    def detect_formats(self) -> None:
        indexes, mapping = self.indexes, self.table.mapping
        if indexes["amount"] is None or (indexes["end"] is None and indexes["nights"] is None):
            message = "A payout file needs an amount column, and a check-out or a nights column"
            raise InvalidFileError("missing_column", message)
        mapping.date_order = mapping.date_order or self._find_order_from_nights()
        self.table.detect_formats(
            [indexes["date"], indexes["start"], indexes["end"]],
            [indexes["amount"], *self.fee_indexes],
        )

    def read_line(self, line: Line) -> PayoutBooking | PayoutAdjustment:
        line_type = line.get_keyword(self.indexes["type"]).strip("().")
        if line_type == "payout":
            raise SkippedLineError("payout")
        if line_type in ("", "reservation"):
            return self._read_booking(line)
        return PayoutAdjustment(
            reference=self._get_text(line, "reference"),
            listing=self._get_text(line, "listing"),
            date=self.table.read_date(line, self.indexes["date"]),
            amount=self._read_amount(line),
            description=self._get_text(line, "type"),
            currency=self.table.read_currency(line, self.indexes["currency"]),
        )

    def _get_text(self, line: Line, column_name: str) -> str:
        return line.get_cell(self.indexes[column_name])

    def _find_order_from_nights(self) -> DateOrder | None:
        for line in self.table.lines:
            orders = [
                order
                for order in DATE_ORDERS
                if (start := parse_date(self._get_text(line, "start"), order))
                and (end := parse_date(self._get_text(line, "end"), order))
                and (end - start).days == self.table.parse_amount(self._get_text(line, "nights"))
            ]
            if len(orders) == 1:
                return orders[0]
        return None

    def _read_amount(self, line: Line) -> Decimal:
        amount = self.table.read_amount(line, self.indexes["amount"])
        if not amount:
            raise SkippedLineError("empty_amount" if amount is None else "zero_amount")
        return amount

    def _read_nights(self, line: Line) -> int:
        if self._get_text(line, "end"):
            start = self.table.read_date(line, self.indexes["start"])
            night_count = (self.table.read_date(line, self.indexes["end"]) - start).days
        else:
            night_count = int(self.table.parse_amount(self._get_text(line, "nights")) or 0)
        if not 0 < night_count <= MAX_NIGHT_COUNT:
            raise SkippedLineError("invalid_date")
        return night_count

    def _read_booking(self, line: Line) -> PayoutBooking:
        table, indexes = self.table, self.indexes
        fees = [table.read_amount(line, index) for index in self.fee_indexes]
        fee = sum((abs(value) for value in fees if value), ZERO_AMOUNT)
        # A cancelled stay on which commission is due has earned a cancellation charge.
        if not fee and re.match("cancel|no.?show", line.get_keyword(indexes["status"])):
            raise SkippedLineError("cancelled")
        start = table.read_date(line, indexes["start"])
        amount = self._read_amount(line)
        fee = fee.copy_sign(amount)
        if self.platform == "airbnb":
            gross, payout = self._read_airbnb_gross(line, amount, fee), amount
        else:
            gross, payout = amount, table.read_amount(line, indexes["net"]) or amount - fee
        return PayoutBooking(
            reference=self._get_text(line, "reference"),
            platform=self.platform,
            listing=self._get_text(line, "listing"),
            start=start,
            nights=self._read_nights(line),
            amount=gross,
            platform_fee=gross - payout,
            currency=table.read_currency(line, indexes["currency"], indexes["amount"]),
        )

    def _read_airbnb_gross(self, line: Line, payout: Decimal, fee: Decimal) -> Decimal:
        stated_gross = self.table.read_amount(line, self.indexes["gross_earnings"])
        if not stated_gross or stated_gross == payout + fee or stated_gross < payout:
            return payout + fee
        candidates: dict[GrossSource, Decimal] = {
            "gross_earnings_column": stated_gross,
            "amount_plus_fee": payout + fee,
        }
        if self.table.mapping.gross_source:
            return candidates[self.table.mapping.gross_source]
        raise AmbiguousFileError(
            ImportQuestion(
                cause="gross_mismatch",
                message=f"On line={line.number}, gross earnings differ from amount plus fees;"
                " set mapping.grossSource",
                value=str(payout),
                candidates={source: str(gross) for source, gross in candidates.items()},
            )
        )


def merge_instalments(
    table: Table, instalments: Iterable[tuple[Line, PayoutBooking]]
) -> list[PayoutBooking]:
    """Sums the money of the lines that share a reference. Their nights count once."""
    stays: dict[str | int, tuple[Line, PayoutBooking]] = {}
    for line, instalment in instalments:
        _, booking = stays.setdefault(instalment.reference or line.number, (line, instalment))
        if booking is not instalment:
            booking.amount += instalment.amount
            booking.platform_fee += instalment.platform_fee
    bookings = []
    for line, booking in stays.values():
        if booking.amount > 0 and 0 <= booking.platform_fee <= booking.amount:
            bookings.append(booking)
        else:
            table.skip_line(line, "invalid_amount" if booking.amount else "cancelled")
    return bookings


def read_payouts(table: Table, preview: ImportPreview) -> None:
    reader = PayoutReader(table)
    reader.detect_formats()
    items = table.read_lines(lambda line: (line, reader.read_line(line)))
    preview.adjustments = [item for _, item in items if isinstance(item, PayoutAdjustment)]
    preview.bookings = merge_instalments(
        table, ((line, item) for line, item in items if isinstance(item, PayoutBooking))
    )
