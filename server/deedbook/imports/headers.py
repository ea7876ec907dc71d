import re
import unicodedata
from collections.abc import Sequence

from deedbook.imports.amounts import CURRENCY_CODES
from deedbook.imports.dates import is_date
from deedbook.imports.lines import MAX_PREAMBLE_LINE_COUNT, Line

# Regular expressions for a column's whole normalized name, the most preferred first.
NamePatterns = Sequence[str]

CURRENCY_WORDS = {"r", *(code.lower() for code in CURRENCY_CODES)}


def normalize_name(name: str) -> str:
    """Turns "Paid-out (GBP)" into "paidout". A name that is only a currency is kept."""
    words = re.findall(r"[^\W_]+|%", unicodedata.normalize("NFKC", name).lower())
    return "".join([word for word in words if word not in CURRENCY_WORDS] or words)


class Header:
    def __init__(self, line: Line) -> None:
        self.line = line
        self.names = [normalize_name(cell) for cell in line.cells]

    def list_columns(self, patterns: NamePatterns) -> list[int]:
        indexes = [
            index
            for pattern in patterns
            for index, name in enumerate(self.names)
            if re.fullmatch(pattern, name)
        ]
        return list(dict.fromkeys(indexes))

    def find_column(self, patterns: NamePatterns) -> int | None:
        return next(iter(self.list_columns(patterns)), None)


def find_header(lines: Sequence[Line], *required_columns: NamePatterns) -> Header | None:
    """Returns the first line that names every required column and holds no date."""
    for line in lines[:MAX_PREAMBLE_LINE_COUNT]:
        header = Header(line)
        has_columns = all(header.list_columns(patterns) for patterns in required_columns)
        if has_columns and not any(map(is_date, line.cells)):
            return header
    return None
