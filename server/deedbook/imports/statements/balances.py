"""Compares a statement's amounts with its running balance."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import pairwise
from typing import NamedTuple

Amounts = Sequence[Decimal | None]


class MatchCounts(NamedTuple):
    same_sign: int
    opposite_sign: int


def count_matches(amounts: Amounts, changes: Amounts) -> MatchCounts:
    pairs = [(amount, change) for amount, change in zip(amounts, changes, strict=True) if amount]
    return MatchCounts(
        same_sign=sum(change == amount for amount, change in pairs),
        opposite_sign=sum(change == -amount for amount, change in pairs),
    )


def calculate_balance_changes(amounts: Amounts, balances: Amounts) -> Amounts:
    """Returns the change that each line made to the balance, or None where it is unknown."""
    differences = [
        None if upper is None or lower is None else lower - upper
        for upper, lower in pairwise(balances)
    ]
    oldest_first = [None, *differences]
    newest_first = [*(None if value is None else -value for value in differences), None]

    def score_changes(changes: Amounts) -> tuple[int, int]:
        counts = count_matches(amounts, changes)
        return sum(counts), counts.same_sign

    return max(oldest_first, newest_first, key=score_changes)


def count_reconciled(amounts: Amounts, balances: Amounts) -> int:
    return sum(count_matches(amounts, calculate_balance_changes(amounts, balances)))
