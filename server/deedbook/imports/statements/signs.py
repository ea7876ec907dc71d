"""Decides which amounts are money out, where a statement does not show it with a minus."""

import re
from collections.abc import Sequence

from deedbook.imports.schemas import StatementColumns
from deedbook.imports.statements.balances import MatchCounts, count_matches
from deedbook.imports.statements.entries import Entry
from deedbook.imports.statements.named_columns import CREDIT, DEBIT
from deedbook.imports.table import Table

LOAN_TITLE_PATTERN = re.compile(r"loan|mortgage|\bbond\b|credit card", re.IGNORECASE)
LOAN_CHARGE_PATTERN = re.compile(r"\b(interest|fee)\b", re.IGNORECASE)
REPAYMENT_PATTERN = re.compile(
    r"((online|mobile|internet|autopay|automatic) )?payment( received)?\W+thank you", re.IGNORECASE
)


def count_balance_matches(entries: Sequence[Entry]) -> MatchCounts:
    return count_matches(
        [entry.total for entry in entries], [entry.balance_change for entry in entries]
    )


def sign_unsigned_entries(table: Table, amount_index: int, entries: list[Entry]) -> list[Entry]:
    """Takes each sign from a CR mark or from the balance, if the file has either."""
    is_credit = ["CR" in entry.line.get_cell(amount_index).upper() for entry in entries]
    if any(is_credit):
        for entry, has_mark in zip(entries, is_credit, strict=True):
            entry.row.amount *= 1 if has_mark else -1
        return entries
    if not all(count_balance_matches(entries)):
        return entries

    signed_entries = []
    for entry in entries:
        if entry.balance_change == entry.fee - entry.row.amount:
            entry.row.amount *= -1
        if entry.balance_change == entry.total:
            signed_entries.append(entry)
        else:
            table.skip_line(entry.line, "unknown_direction")
    return signed_entries


def is_lender_view(entries: Sequence[Entry], title: str) -> bool:
    """A loan or card statement can show charges as positive and repayments as negative."""
    rows = [entry.row for entry in entries]
    repayments = [row.amount for row in rows if REPAYMENT_PATTERN.match(row.description)]
    if repayments:
        return max(repayments) < 0
    charges = [row.amount for row in rows if LOAN_CHARGE_PATTERN.search(row.description)]
    return bool(LOAN_TITLE_PATTERN.search(title) and charges) and min(charges) > 0


def detect_inversion(table: Table, columns: StatementColumns, entries: Sequence[Entry]) -> bool:
    has_named_sides = columns.amount is None and table.header.list_columns([*DEBIT, *CREDIT])
    if has_named_sides or columns.direction is not None:
        return False
    counts = count_balance_matches(entries)
    return counts.opposite_sign > counts.same_sign or is_lender_view(entries, table.title)
