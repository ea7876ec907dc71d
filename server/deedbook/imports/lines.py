import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from deedbook.imports.errors import InvalidFileError
from deedbook.imports.schemas import MAX_COLUMN_COUNT, MAX_ROW_COUNT

# The header, and the title lines above it, are within this many lines of the top.
MAX_PREAMBLE_LINE_COUNT = 50
# clean_cell removes it from every cell.
CELL_SEPARATOR = "\x1f"
SPACE_PATTERN = re.compile(r"[\s\x00-\x1f\ufeff]+")


@lru_cache(maxsize=16)
def unpack_cells(packed_cells: bytes) -> tuple[str, ...]:
    return tuple(packed_cells.decode().split(CELL_SEPARATOR)) if packed_cells else ()


class Line:
    """Stores its cells as one byte string, in a fifth of the memory of a string per cell."""

    __slots__ = ("_packed_cells", "number")

    def __init__(self, number: int, cells: Iterable[str]) -> None:
        self.number = number
        self._packed_cells = CELL_SEPARATOR.join(cells).encode()

    @property
    def cells(self) -> tuple[str, ...]:
        return unpack_cells(self._packed_cells)

    def get_cell(self, index: int | None) -> str:
        if index is None:
            return ""
        cells = self.cells
        return cells[index] if index < len(cells) else ""

    def get_keyword(self, index: int | None) -> str:
        return unicodedata.normalize("NFKC", self.get_cell(index)).lower()


def clean_cell(text: str) -> str:
    return SPACE_PATTERN.sub(" ", unicodedata.normalize("NFC", text)).strip()


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidFileError("too_many_rows", f"The file exceeds max_row_count={MAX_ROW_COUNT}")


def collect_lines(rows: Iterable[tuple[int, list[str]]]) -> list[Line]:
    """Drops empty rows, and stops reading as soon as a limit is exceeded."""
    lines = []
    for number, raw_cells in rows:
        if not any(raw_cells):
            continue
        if any(raw_cells[MAX_COLUMN_COUNT:]):
            message = f"line={number} exceeds max_column_count={MAX_COLUMN_COUNT}"
            raise InvalidFileError("too_many_columns", message)
        cells = tuple(map(clean_cell, raw_cells[:MAX_COLUMN_COUNT]))
        if any(cells):
            lines.append(Line(number, cells))
            check_row_count(len(lines) - MAX_PREAMBLE_LINE_COUNT)
    return lines
