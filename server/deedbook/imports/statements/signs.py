"""Decides which amounts are money out, where a statement does not show it with a minus."""

import re
from collections.abc import Sequence

from deedbook.imports.errors import AmbiguousFileError
from deedbook.imports.schemas import ImportQuestion, StatementColumns
from deedbook.imports.statements.balances import MatchCounts, count_matches
from deedbook.imports.statements.entries import Entry
from deedbook.imports.statements.named_columns import CREDIT, DEBIT
from deedbook.imports.table import Table

CARD_HEADER_PATTERN = re.compile(r"card ?member", re.IGNORECASE)
LOAN_TITLE_PATTERN = re.compile(r"loan|mortgage|\bbond\b|credit card", re.IGNORECASE)
LOAN_CHARGE_PATTERN = re.compile(r"\b(interest|fee)\b", re.IGNORECASE)
REPAYMENT_PATTERN = re.compile(
    r"((online|mobile|internet|autopay|automatic) )?payment( received)?\W+thank you"
    r"|payments and credits$",
    re.IGNORECASE,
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
    if CARD_HEADER_PATTERN.search(title):
        return sum(row.amount > 0 for row in rows) >= len(rows) / 2
    charges = [row.amount for row in rows if LOAN_CHARGE_PATTERN.search(row.description)]
    return bool(LOAN_TITLE_PATTERN.search(title) and charges) and min(charges) > 0


def check_unnamed_sides(entries: Sequence[Entry]) -> None:
    """Many amounts that raise the balance are a bank's credits or a card's charges alike."""
    rows = [entry.row for entry in entries if entry.row.amount < 0]
    if len(rows) >= len(entries) / 2:
        raise AmbiguousFileError(
            ImportQuestion(
                cause="signs",
                message=f"The sign on line={rows[0].line} is ambiguous; set mapping.isInverted",
                value=rows[0].description,
                candidates={"false": str(rows[0].amount), "true": str(-rows[0].amount)},
            )
        )


def detect_inversion(table: Table, columns: StatementColumns, entries: Sequence[Entry]) -> bool:
    has_named_sides = columns.amount is None and table.header.list_columns([*DEBIT, *CREDIT])
    if has_named_sides or columns.direction is not None:
        return False
    counts = count_balance_matches(entries)
    is_balance_opposite = counts.opposite_sign > counts.same_sign
    repayments = [
        entry.row.amount for entry in entries if any(map(REPAYMENT_PATTERN.match, entry.line.cells))
    ]
    if repayments:
        return max(repayments) < 0
    if is_balance_opposite and columns.amount is None:
        check_unnamed_sides(entries)
    return is_balance_opposite or is_lender_view(entries, table.title)
