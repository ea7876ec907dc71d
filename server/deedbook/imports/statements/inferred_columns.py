"""Finds a statement's columns from their values, for a file without known column names."""

import re
from collections.abc import Callable, Sequence
from itertools import pairwise, permutations

from deedbook.imports.amounts import is_amount, parse_amount
from deedbook.imports.dates import is_date
from deedbook.imports.schemas import MAX_DESCRIPTION_COLUMN_COUNT, StatementColumns
from deedbook.imports.statements.balances import count_reconciled
from deedbook.imports.statements.named_columns import BALANCE
from deedbook.imports.table import Table

SAMPLE_LINE_COUNT = 200
MAX_CANDIDATE_COUNT = 3

Column = Sequence[str]


def is_mostly(column: Column, is_match: Callable[[str], bool]) -> bool:
    cells = list(filter(None, column))
    return sum(map(is_match, cells)) > len(cells) / 2


def is_money(column: Column) -> bool:
    """Cheque, account and sequence numbers have no sign and no decimals."""
    return any(re.search(r"\D", cell) for cell in column)


def is_negative(cell: str) -> bool:
    return (parse_amount(cell) or 0) < 0


def is_text(cell: str) -> bool:
    return any(map(str.isalpha, cell)) and not is_amount(cell) and not is_date(cell)


def are_exclusive(left: Column, right: Column) -> bool:
    return not any(
        parse_amount(left_cell) and parse_amount(right_cell)
        for left_cell, right_cell in zip(left, right, strict=True)
    )


def infer_money_columns(columns: Sequence[Column], indexes: list[int]) -> StatementColumns:
    """indexes are those of the numeric columns."""
    money_indexes = [index for index in indexes if is_money(columns[index])][:MAX_CANDIDATE_COUNT]
    for left, right in pairwise(indexes):
        if right == left + 1 and are_exclusive(columns[left], columns[right]):
            balance = next((index for index in money_indexes if index > right), None)
            debit, credit = (
                (right, left) if is_mostly(columns[right], is_negative) else (left, right)
            )
            return StatementColumns(debit=debit, credit=credit, balance=balance)

    candidates = money_indexes or indexes[:MAX_CANDIDATE_COUNT]
    if len(candidates) == 1:
        return StatementColumns(amount=candidates[0])
    values = {index: [parse_amount(cell) for cell in columns[index]] for index in candidates}
    scores = {
        (amount, balance): count_reconciled(values[amount], values[balance])
        for amount, balance in permutations(candidates, 2)
    }
    if not any(scores.values()):
        return StatementColumns()
    amount, balance = max(scores, key=lambda pair: scores[pair])
    return StatementColumns(amount=amount, balance=balance)


def infer_columns(table: Table) -> StatementColumns:
    """Leaves the amount unset unless the values single out a column."""
    lines = [line for line in table.lines[:SAMPLE_LINE_COUNT] if any(map(is_date, line.cells))]
    indexes = range(max((len(line.cells) for line in lines), default=0))
    columns = [[line.get_cell(index) for line in lines] for index in indexes]

    date_indexes = [index for index in indexes if is_mostly(columns[index], is_date)]
    balance_indexes = table.header.list_columns(BALANCE)
    numeric_indexes = [
        index
        for index in indexes
        if index not in date_indexes + balance_indexes
        and is_mostly(columns[index], is_amount)
        and any(map(parse_amount, columns[index]))
    ]
    text_indexes = [index for index in indexes if is_mostly(columns[index], is_text)]
    varying_indexes = [index for index in text_indexes if len(set(columns[index])) > 1]

    result = infer_money_columns(columns, numeric_indexes)
    result.date = next(iter(date_indexes), None)
    result.balance = next(iter(balance_indexes), result.balance)
    result.description = (varying_indexes or text_indexes)[:MAX_DESCRIPTION_COLUMN_COUNT]
    return result
