import csv
import io
import re
from collections import Counter
from collections.abc import Iterator

from charset_normalizer import from_bytes

from deedbook.imports.dates import is_date
from deedbook.imports.errors import InvalidFileError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"
SAMPLE_LENGTH = 8000


def decode_text(content: bytes) -> str:
    # The default threshold refuses text as dense in digits and punctuation as a statement.
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=10).best()
    if match is None:
        raise InvalidFileError("unsupported_format", f"The encoding is not one of {ENCODINGS}")
    return str(match)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """csv.Sniffer is misled by titles and decimal commas. The right delimiter isolates dates."""
    rows = list(csv.reader(sample.splitlines(), delimiter=delimiter, skipinitialspace=True))
    date_count = sum(is_date(cell.strip()) for row in rows for cell in row)
    row_counts = Counter(len(row) for row in rows)
    return date_count, max(((width - 1) * count for width, count in row_counts.items()), default=0)


def escape_inner_quotes(text: str, delimiter: str) -> str:
    """Doubles the quotes that some banks leave unescaped inside a quoted memo."""
    plain = r'[^"\r\n]*+'
    field_pattern = (
        rf'(?<![^{delimiter}\r\n]) *+"'
        rf'(?:(?P<valid>(?:[^"]++|"")*+)'
        rf'|(?P<unescaped>{plain}(?:"{plain}"{plain}){{1,4}}?|{plain}"{plain}))'
        rf'" *+(?![^{delimiter}\r\n])'
    )

    def escape_field(match: re.Match[str]) -> str:
        content = match["unescaped"].replace('"', '""') if match["unescaped"] else match["valid"]
        return f'"{content}"'

    return re.sub(field_pattern, escape_field, text)


def read_csv_rows(content: bytes) -> Iterator[tuple[int, list[str]]]:
    """Yields each row with the one-based number of its first line."""
    text = decode_text(content)
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    lines = io.StringIO(escape_inner_quotes(text, delimiter), newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        message = f"line={line_number} is not valid CSV: {error}"
        raise InvalidFileError("unreadable_file", message) from error
