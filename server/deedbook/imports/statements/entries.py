"""Reads one line of a statement."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from deedbook.imports.errors import SkippedLineError
from deedbook.imports.lines import Line
from deedbook.imports.schemas import StatementColumns, StatementRow
from deedbook.imports.statements.named_columns import CURRENCY_AMOUNT, list_text_columns
from deedbook.imports.table import Table
from deedbook.schemas import ZERO_AMOUNT

DIRECTION_PATTERN = re.compile(
    r"(?P<out>dr?|db|dbit|debit|withdrawal|expenses?|dt|s|soll|af|(money |paid )?out)\.?"
    r"|(cr?|crdt|credit|deposit|income|ct|h|haben|bij|(money |paid )?in)\.?",
    re.IGNORECASE,
)
BALANCE_LINE_PATTERN = re.compile(
    r"(statement )?(open(ing)?|clos(e|ing)|beginning|ending|starting|previous|available) balance\b"
    r"|(balance )?((brought|carried) forward|[bc]/f(wd)?$)|balance( forward)?$"
    r"|(anfangs|end)saldo$",
    re.IGNORECASE,
)
PENDING_DESCRIPTION_PATTERN = re.compile(r"^pending\b|[(\[]pending[)\]]", re.IGNORECASE)
PENDING_STATUS_PATTERN = re.compile(
    "pending|authori[sz]|processing|uncleared|(umsatz )?vorgemerkt", re.IGNORECASE
)
CANCELLED_STATUS_PATTERN = re.compile(
    "cancel|declined|failed|reverted|rejected|void", re.IGNORECASE
)


@dataclass(slots=True)
class Entry:
    """row.amount excludes fee. Both are negative for money out."""

    line: Line
    row: StatementRow
    fee: Decimal
    balance_change: Decimal | None = None

    @property
    def total(self) -> Decimal:
        return self.row.amount + self.fee if self.fee else self.row.amount


def detect_outflow_sign(table: Table, columns: StatementColumns) -> int:
    """Returns the factor that makes most debits and fees negative. The others are refunds."""
    values = map(table.parse_amount, table.iterate_cells(columns.debit, columns.fee))
    return -1 if sum(1 if value > 0 else -1 for value in values if value) > 0 else 1


def join_distinct_texts(texts: Iterable[str]) -> str:
    """Drops each text that another contains as whole words, as a narrative often does the party."""
    texts_by_key = {f" {text.casefold()} ": text for text in texts if text}
    return " ".join(
        text
        for key, text in texts_by_key.items()
        if not any(key in other for other in texts_by_key if other != key)
    )


class EntryReader:
    def __init__(self, table: Table, columns: StatementColumns) -> None:
        self.table = table
        self.columns = columns
        self.outflow_sign = detect_outflow_sign(table, columns)
        self.text_indexes = list_text_columns(table.header)
        self.currency_amount_indexes = table.header.list_columns(CURRENCY_AMOUNT)

    def read_entry(self, line: Line) -> Entry:
        table, columns = self.table, self.columns
        description = self._read_description(line)
        self._check_status(line, description)
        date = table.read_date(line, columns.date)
        amount_index = self._find_amount_column(line)
        amount = self._read_amount(line, amount_index)
        fee = table.read_amount(line, columns.fee)
        if amount is None and fee is None:
            raise SkippedLineError("empty_amount")
        if not amount and not fee:
            raise SkippedLineError("zero_amount")
        if not self._is_ledger and BALANCE_LINE_PATTERN.match(description):
            raise SkippedLineError("balance_line")
        row = StatementRow(
            line=line.number,
            date=date,
            amount=amount or ZERO_AMOUNT,
            description=description,
            currency=table.read_currency(
                line, columns.currency, amount_index, columns.debit, columns.credit
            ),
            property_name=line.get_cell(columns.property_name),
            owner_name=line.get_cell(columns.owner_name),
            category=line.get_cell(columns.category),
        )
        return Entry(line, row, fee * self.outflow_sign if fee else ZERO_AMOUNT)

    @property
    def _is_ledger(self) -> bool:
        """A ledger's descriptions are the member's own notes, so their words decide nothing."""
        return self.columns.property_name is not None

    def _read_description(self, line: Line) -> str:
        text = join_distinct_texts(map(line.get_cell, self.columns.description))
        return text or next(filter(None, map(line.get_cell, self.text_indexes)), "")

    def _check_status(self, line: Line, description: str) -> None:
        status = line.get_keyword(self.columns.status)
        if CANCELLED_STATUS_PATTERN.match(status):
            raise SkippedLineError("cancelled")
        is_marked_pending = not self._is_ledger and PENDING_DESCRIPTION_PATTERN.search(description)
        if is_marked_pending or PENDING_STATUS_PATTERN.match(status):
            raise SkippedLineError("pending")

    def _find_amount_column(self, line: Line) -> int | None:
        """A file can have one amount column per currency, of which a line fills one."""
        if self.columns.amount not in self.currency_amount_indexes:
            return self.columns.amount
        return next(filter(line.get_cell, self.currency_amount_indexes), self.columns.amount)

    def _read_amount(self, line: Line, amount_index: int | None) -> Decimal | None:
        if amount_index is None:
            return self._read_debit_and_credit(line)
        amount = self.table.read_amount(line, amount_index)
        if not amount or self.columns.direction is None:
            return amount
        direction = DIRECTION_PATTERN.fullmatch(line.get_keyword(self.columns.direction))
        if direction is None:
            raise SkippedLineError("unknown_direction")
        if direction["out"]:
            return -amount
        # A card statement shows its credits as negative; in a ledger that is a refund.
        return amount if self._is_ledger else abs(amount)

    def _read_debit_and_credit(self, line: Line) -> Decimal | None:
        debit = self.table.read_amount(line, self.columns.debit)
        credit = self.table.read_amount(line, self.columns.credit)
        if debit is None and credit is None:
            return None
        return (credit or ZERO_AMOUNT) + (debit or ZERO_AMOUNT) * self.outflow_sign
