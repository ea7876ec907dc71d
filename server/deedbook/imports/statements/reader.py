from collections.abc import Iterator
from dataclasses import replace

from deedbook.imports.errors import AmbiguousFileError
from deedbook.imports.schemas import ImportPreview, ImportQuestion, StatementColumns, StatementRow
from deedbook.imports.statements.balances import calculate_balance_changes, count_reconciled
from deedbook.imports.statements.entries import Entry, EntryReader
from deedbook.imports.statements.layout import (
    detect_columns,
    has_required_columns,
    join_split_descriptions,
)
from deedbook.imports.statements.signs import (
    count_balance_matches,
    detect_inversion,
    sign_unsigned_entries,
)
from deedbook.imports.table import Table
from deedbook.schemas import ZERO_AMOUNT


def add_balance_changes(table: Table, balance_index: int, entries: list[Entry]) -> None:
    """Also clears the fees if the balance ignores them: they are charged on another line."""
    entries_by_number = {entry.line.number: entry for entry in entries}
    line_entries = [entries_by_number.get(line.number) for line in table.lines]
    balances = [table.parse_amount(line.get_cell(balance_index)) for line in table.lines]
    amounts = [entry.row.amount if entry else None for entry in line_entries]
    totals = [entry.total if entry else None for entry in line_entries]
    if amounts != totals and count_reconciled(amounts, balances) > count_reconciled(
        totals, balances
    ):
        totals = amounts
        for entry in entries:
            entry.fee = ZERO_AMOUNT
    changes = calculate_balance_changes(totals, balances)
    for line_entry, change in zip(line_entries, changes, strict=True):
        if line_entry:
            line_entry.balance_change = change


def skip_notices(table: Table, entries: list[Entry]) -> list[Entry]:
    """Skips the lines that have an amount and leave a running balance unchanged."""
    if sum(count_balance_matches(entries)) == 0:
        return entries
    # Some banks repeat the closing balance of a day on each of its lines.
    unreconciled_dates = {
        entry.row.date
        for entry in entries
        if entry.balance_change not in (0, entry.total, -entry.total)
    }
    posted_entries = []
    for entry in entries:
        if entry.total and entry.balance_change == 0 and entry.row.date not in unreconciled_dates:
            table.skip_line(entry.line, "balance_unchanged")
        else:
            posted_entries.append(entry)
    return posted_entries


def read_entries(table: Table, columns: StatementColumns) -> list[Entry]:
    entries = table.read_lines(EntryReader(table, columns).read_entry)
    if columns.balance is not None:
        add_balance_changes(table, columns.balance, entries)
        entries = skip_notices(table, entries)
    is_unsigned = columns.direction is None and all(entry.row.amount >= 0 for entry in entries)
    if columns.amount is not None and is_unsigned:
        return sign_unsigned_entries(table, columns.amount, entries)
    return entries


def iterate_rows(entries: list[Entry], is_inverted: bool) -> Iterator[StatementRow]:
    """A fee is a row of its own, because it belongs in another category."""
    for entry in entries:
        if entry.row.amount:
            yield replace(entry.row, amount=-entry.row.amount) if is_inverted else entry.row
        if entry.fee:
            yield replace(entry.row, amount=entry.fee, is_fee=True)


def read_statement(table: Table, preview: ImportPreview) -> None:
    """Reads a bank statement, or a ledger, which also names each row's property."""
    mapping = table.mapping
    columns = mapping.columns = mapping.columns or detect_columns(table)
    preview.file_columns = table.describe_columns()
    if columns.property_name is not None:
        preview.kind = "ledger"
    if not has_required_columns(columns):
        message = "No date column or no amount column was found; set mapping.columns"
        raise AmbiguousFileError(ImportQuestion(cause="columns", message=message))

    join_split_descriptions(table, columns)
    amount_indexes = [columns.amount, columns.debit, columns.credit, columns.fee, columns.balance]
    table.detect_formats(
        [columns.date], amount_indexes, is_chronological=columns.balance is not None
    )
    entries = read_entries(table, columns)
    if mapping.is_inverted is None:
        mapping.is_inverted = detect_inversion(table, columns, entries)
    preview.rows = list(iterate_rows(entries, mapping.is_inverted))
