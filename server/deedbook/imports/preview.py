from collections.abc import Callable, Sequence

from deedbook.imports.csv_file import read_csv_rows
from deedbook.imports.errors import AmbiguousFileError, InvalidFileError, NoRowsError
from deedbook.imports.headers import Header
from deedbook.imports.lines import Line, collect_lines
from deedbook.imports.payouts import find_payout_header, read_payouts
from deedbook.imports.property_sheet import find_property_header, read_properties
from deedbook.imports.schemas import (
    MAX_LISTED_RECORD_COUNT,
    ImportKind,
    ImportMapping,
    ImportPreview,
)
from deedbook.imports.statements.layout import find_statement_header
from deedbook.imports.statements.reader import read_statement
from deedbook.imports.table import Table
from deedbook.imports.xlsx_file import read_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, legacy or password-protected Excel, JPEG, PNG and OFX.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0", b"\xff\xd8\xff", b"\x89PNG", b"OFXHEADER")

TableReader = Callable[[Table, ImportPreview], None]


def choose_reader(lines: Sequence[Line]) -> tuple[ImportKind, Header, TableReader]:
    if header := find_payout_header(lines):
        return "payouts", header, read_payouts
    if header := find_property_header(lines):
        return "properties", header, read_properties
    return "statement", find_statement_header(lines), read_statement


def preview_lines(lines: Sequence[Line], mapping: ImportMapping) -> ImportPreview:
    kind, header, read_table = choose_reader(lines)
    preview = ImportPreview(kind=kind, mapping=mapping)
    table = Table(lines, header, preview.mapping)
    try:
        read_table(table, preview)
    except AmbiguousFileError as error:
        preview.question = error.question
        return preview
    if len(preview.bookings) + len(preview.properties) > MAX_LISTED_RECORD_COUNT:
        message = f"The file exceeds max_record_count={MAX_LISTED_RECORD_COUNT} for kind={kind}"
        raise InvalidFileError("too_many_records", message)
    preview.skipped = sorted(table.skipped, key=lambda skipped: skipped.line)
    return preview


def preview_workbook(content: bytes, mapping: ImportMapping) -> ImportPreview:
    """Reads mapping.sheet_name, or else the first sheet that has rows to import."""
    for name, lines, sheet_names in read_sheets(content, mapping.sheet_name):
        try:
            preview = preview_lines(lines, mapping.model_copy(update={"sheet_name": name}))
        except NoRowsError:
            continue
        preview.sheet_names = sheet_names
        return preview
    raise NoRowsError


def build_preview(content: bytes, mapping: ImportMapping) -> ImportPreview:
    """The content decides the format, because pickers report unreliable names and types."""
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise InvalidFileError("unsupported_format", "The file is neither CSV nor XLSX")
    if content.startswith(ZIP_SIGNATURE):
        return preview_workbook(content, mapping)
    lines = collect_lines(read_csv_rows(content))
    return preview_lines(lines, mapping.model_copy(update={"sheet_name": None}))
