import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from deedbook.imports.errors import InvalidFileError
from deedbook.imports.schemas import MAX_COLUMN_COUNT, MAX_ROW_COUNT

# The header, and the title lines above it, are within this many lines of the top.
MAX_PREAMBLE_LINE_COUNT = 50
SPACE_PATTERN = re.compile(r"[\s\x00-\x1f\ufeff]+")


class Line(NamedTuple):
    number: int
    cells: tuple[str, ...]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""


def clean_cell(text: str) -> str:
    return SPACE_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).strip()


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidFileError("too_many_rows", f"The file exceeds max_row_count={MAX_ROW_COUNT}")


def collect_lines(rows: Iterable[tuple[int, list[str]]]) -> list[Line]:
    """Drops empty rows, and stops reading as soon as a limit is exceeded."""
    # The cache lets the cells that a file repeats share one string.
    clean_repeated_cell = lru_cache(maxsize=4096)(clean_cell)
    lines = []
    for number, raw_cells in rows:
        if not any(raw_cells):
            continue
        if any(raw_cells[MAX_COLUMN_COUNT:]):
            message = f"line={number} exceeds max_column_count={MAX_COLUMN_COUNT}"
            raise InvalidFileError("too_many_columns", message)
        cells = tuple(map(clean_repeated_cell, raw_cells[:MAX_COLUMN_COUNT]))
        if any(cells):
            lines.append(Line(number, cells))
            check_row_count(len(lines) - MAX_PREAMBLE_LINE_COUNT)
    return lines
