import codecs
import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from shutil import copyfileobj

from charset_normalizer import from_bytes

from deedbook.imports.dates import is_date
from deedbook.imports.errors import InvalidFileError

# In order of preference, because nearly all UTF-8 is also valid Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = "\t;,|"
SAMPLE_LENGTH = 8000
# An even number of bytes, so that UTF-16 stays aligned without them.
ASCII_RUN_PATTERN = re.compile(rb"(?:[\x00-\x7f]{16})++")


def convert_to_utf8(content: bytes) -> bytes:
    """Never holds the whole text, which takes four bytes a character if it has one emoji."""
    sample = ASCII_RUN_PATTERN.sub(b"  ", content)
    # The default threshold refuses text as dense in digits and punctuation as a statement.
    matches = from_bytes(sample, cp_isolation=ENCODINGS, threshold=100, preemptive_behaviour=False)
    if not matches:
        raise InvalidFileError("unsupported_format", f"The encoding is not one of {ENCODINGS}")
    encoding = min((match.encoding for match in matches), key=ENCODINGS.index)
    output = io.BytesIO()
    copyfileobj(io.TextIOWrapper(io.BytesIO(content), encoding), codecs.getwriter("utf_8")(output))
    return output.getvalue().removeprefix(codecs.BOM_UTF8)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """csv.Sniffer is misled by titles and decimal commas. The right delimiter isolates dates."""
    rows = list(csv.reader(sample.splitlines(), delimiter=delimiter, skipinitialspace=True))
    date_count = sum(is_date(cell.strip()) for row in rows for cell in row)
    row_counts = Counter(len(row) for row in rows)
    return date_count, max(((width - 1) * count for width, count in row_counts.items()), default=0)


def escape_inner_quotes(content: bytes, delimiter: str) -> bytes:
    """Doubles the quotes that some banks leave unescaped inside a quoted memo."""
    plain = r'[^"\r\n]*+'
    field_pattern = (
        rf'(?<![^{delimiter}\r\n]) *+"'
        rf'(?:(?P<valid>(?:[^"]++|"")*+)'
        rf'|(?P<unescaped>{plain}(?:"{plain}"{plain}){{1,4}}?|{plain}"{plain}))'
        rf'" *+(?![^{delimiter}\r\n])'
    )
    output = io.BytesIO()
    offset = 0
    for match in re.finditer(field_pattern.encode(), content):
        field = match["unescaped"].replace(b'"', b'""') if match["unescaped"] else match["valid"]
        output.write(b'%s"%s"' % (content[offset : match.start()], field))
        offset = match.end()
    output.write(content[offset:])
    return output.getvalue()


def read_csv_rows(content: bytes) -> Iterator[tuple[int, list[str]]]:
    """Yields each row with the one-based number of its first line."""
    content = convert_to_utf8(content)
    sample = content[:SAMPLE_LENGTH].decode(errors="ignore")
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    content = escape_inner_quotes(content, delimiter)
    lines = map(bytes.decode, io.BytesIO(content))
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        message = f"line={line_number} is not valid CSV: {error}"
        raise InvalidFileError("unreadable_file", message) from error
