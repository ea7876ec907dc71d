"""Finds where a statement's rows start and what its columns hold."""

from collections.abc import Sequence

from deedbook.imports.amounts import is_amount, parse_amount
from deedbook.imports.dates import is_date
from deedbook.imports.errors import NoRowsError
from deedbook.imports.headers import Header, find_header
from deedbook.imports.lines import MAX_PREAMBLE_LINE_COUNT, Line
from deedbook.imports.schemas import StatementColumns
from deedbook.imports.statements.entries import DIRECTION_PATTERN
from deedbook.imports.statements.inferred_columns import SAMPLE_LINE_COUNT, infer_columns
from deedbook.imports.statements.named_columns import (
    AMOUNT,
    CREDIT,
    DATE,
    DEBIT,
    OTHER_AMOUNT,
    find_named_columns,
)
from deedbook.imports.table import Table


def is_transaction_line(line: Line) -> bool:
    other_cells = [cell for cell in line.cells if not is_date(cell)]
    return len(other_cells) < len(line.cells) and any(map(is_amount, other_cells))


def find_statement_header(lines: Sequence[Line]) -> Header:
    """For a file without a header, returns an empty one just above the first transaction."""
    if header := find_header(lines, DATE, [*AMOUNT, *DEBIT, *CREDIT, *OTHER_AMOUNT]):
        return header
    previous_cells: tuple[str, ...] = ()
    for line in lines[:MAX_PREAMBLE_LINE_COUNT]:
        if is_transaction_line(line):
            names = [cell for cell in previous_cells if cell and not is_amount(cell)]
            has_names = len(names) >= len(list(filter(None, line.cells)))
            return Header(Line(line.number - 1, previous_cells if has_names else ()))
        previous_cells = line.cells
    raise NoRowsError


def count_negative_amounts(lines: Sequence[Line], index: int) -> int:
    return sum((parse_amount(line.get_cell(index)) or 0) < 0 for line in lines)


def find_direction_column(table: Table, amount_index: int) -> int | None:
    """Finds a column of words such as DR and CR, unless the amounts carry their own signs."""
    lines = table.lines[:SAMPLE_LINE_COUNT]
    for index in range(max(len(line.cells) for line in lines)):
        word_count = sum(
            bool(DIRECTION_PATTERN.fullmatch(line.get_keyword(index))) for line in lines
        )
        if word_count <= len(lines) / 2:
            continue
        outflows = [
            line
            for line in table.lines
            if (match := DIRECTION_PATTERN.fullmatch(line.get_keyword(index))) and match["out"]
        ]
        is_signed = count_negative_amounts(outflows, amount_index) > len(outflows) / 2
        return None if is_signed else index
    return None


def has_required_columns(columns: StatementColumns) -> bool:
    amount_indexes = (columns.amount, columns.debit, columns.credit)
    return columns.date is not None and any(index is not None for index in amount_indexes)


def detect_columns(table: Table) -> StatementColumns:
    columns = find_named_columns(table.header)
    if not has_required_columns(columns):
        columns = infer_columns(table)
    if columns.amount is None:
        return columns
    has_both_sides = columns.debit is not None and columns.credit is not None
    if has_both_sides and any(map(is_amount, table.iterate_cells(columns.debit, columns.credit))):
        columns.amount = None
    else:
        columns.debit = columns.credit = None
        columns.direction = find_direction_column(table, columns.amount)
        columns.description = [index for index in columns.description if index != columns.direction]
    return columns


def join_split_descriptions(table: Table, columns: StatementColumns) -> None:
    """Banks that put the description last often leave its commas unquoted."""
    last_index = len(table.header.names) - 1
    if last_index not in columns.description:
        return
    for index, line in enumerate(table.lines):
        cells = line.cells
        if any(cells[last_index + 1 :]) and not is_amount(cells[last_index]):
            description = ", ".join(filter(None, cells[last_index:]))
            table.lines[index] = Line(line.number, (*cells[:last_index], description))
