from collections.abc import Callable, Iterator, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from statistics import mode
from typing import TypeVar

from deedbook.imports.amounts import detect_decimal_mark, find_currency, is_amount, parse_amount
from deedbook.imports.dates import detect_date_order, parse_date, parse_serial_date
from deedbook.imports.errors import NoRowsError, SkippedLineError
from deedbook.imports.headers import Header
from deedbook.imports.lines import Line, check_row_count
from deedbook.imports.schemas import FileColumn, ImportMapping, SkippedLine, SkipReason
from deedbook.schemas import MAX_AMOUNT, Currency

CENT = Decimal("0.01")
EMPTY_AMOUNT_TEXTS = ("", "-", "--", "\u2013", "\u2014")
MAX_EXCERPT_LENGTH = 120

ResultT = TypeVar("ResultT")


class Table:
    """The lines below a header. Its readers complete mapping and add to skipped."""

    def __init__(self, lines: Sequence[Line], header: Header, mapping: ImportMapping) -> None:
        self.header = header
        self.mapping = mapping
        self.lines = [line for line in lines if line.number > header.line.number]
        title_lines = [line for line in lines if line.number <= header.line.number]
        self.title = " ".join(" ".join(line.cells) for line in title_lines)
        self.skipped: list[SkippedLine] = []
        if not self.lines:
            raise NoRowsError
        check_row_count(len(self.lines))
        self._usual_width = mode(len(line.cells) for line in self.lines)

    def iterate_cells(self, *indexes: int | None) -> Iterator[str]:
        """Yields the non-empty cells of each column in turn."""
        for index in indexes:
            if index is not None:
                yield from filter(None, (line.get_cell(index) for line in self.lines))

    def describe_columns(self) -> list[FileColumn]:
        return [
            FileColumn(
                name=self.header.line.get_cell(index)[:MAX_EXCERPT_LENGTH],
                sample=next(self.iterate_cells(index), "")[:MAX_EXCERPT_LENGTH],
            )
            for index in range(max(self._usual_width, len(self.header.names)))
        ]

    def detect_formats(
        self,
        date_indexes: Sequence[int | None],
        amount_indexes: Sequence[int | None],
        is_chronological: bool = False,
    ) -> None:
        """Chooses each format once for the file, unless the request has set it."""
        if self.mapping.date_order is None:
            date_texts = self.iterate_cells(*date_indexes)
            self.mapping.date_order = detect_date_order(date_texts, is_chronological)
        if self.mapping.decimal_mark is None:
            self.mapping.decimal_mark = detect_decimal_mark(self.iterate_cells(*amount_indexes))

    def read_lines(self, read_line: Callable[[Line], ResultT]) -> list[ResultT]:
        """A line for which read_line raises SkippedLineError is added to skipped."""
        results = []
        for line in self.lines:
            try:
                self._check_alignment(line)
                results.append(read_line(line))
            except SkippedLineError as error:
                self.skip_line(line, error.reason)
        return results

    def skip_line(self, line: Line, reason: SkipReason) -> None:
        text = ", ".join(filter(None, line.cells))[:MAX_EXCERPT_LENGTH]
        self.skipped.append(SkippedLine(line.number, reason, text))

    def read_date(self, line: Line, index: int | None) -> date:
        text = line.get_cell(index)
        value = parse_date(text, self.mapping.date_order) or parse_serial_date(text)
        if value is None:
            raise SkippedLineError("invalid_date" if text else "empty_date")
        return value

    def parse_amount(self, text: str) -> Decimal | None:
        return parse_amount(text, self.mapping.decimal_mark or "point")

    def read_amount(self, line: Line, index: int | None) -> Decimal | None:
        """Rounds to cents. Returns None for an empty cell."""
        text = line.get_cell(index)
        # A spreadsheet's accounting format shows zero as a currency symbol and a dash.
        if text.strip("R$£€ ") in EMPTY_AMOUNT_TEXTS:
            return None
        value = self.parse_amount(text)
        if value is None or abs(value) > MAX_AMOUNT:
            raise SkippedLineError("invalid_amount")
        return value.quantize(CENT, ROUND_HALF_UP)

    def read_currency(
        self, line: Line, index: int | None, *amount_indexes: int | None
    ) -> Currency | None:
        """Without a currency cell, looks at the amounts and at the names of their columns."""
        if text := line.get_keyword(index):
            currency = find_currency(text)
            if currency is None and text not in ("r", "$"):
                raise SkippedLineError("unsupported_currency")
            return currency
        sources = (line, self.header.line)
        return find_currency(
            " ".join(source.get_cell(index) for source in sources for index in amount_indexes)
        )

    def _check_alignment(self, line: Line) -> None:
        """In a CSV, an unquoted delimiter moves the later cells, so 1,250.00 would be read as 1."""
        if self.mapping.sheet_name is not None or not self.header.names:
            return
        extra_cells = list(filter(None, line.cells[len(self.header.names) :]))
        if extra_cells and (len(line.cells) > self._usual_width or is_amount(extra_cells[0])):
            raise SkippedLineError("extra_cells")
