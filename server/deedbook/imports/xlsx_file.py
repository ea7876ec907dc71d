import io
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Any, NamedTuple
from zipfile import ZipFile

from deedbook.imports.errors import InvalidFileError
from deedbook.imports.lines import Line, collect_lines
from deedbook.imports.schemas import MAX_UNPACKED_BYTES

MAX_SHEET_ROW_COUNT = 1_048_576
MAX_SEARCHED_SHEET_COUNT = 5


class Sheet(NamedTuple):
    name: str
    lines: list[Line]
    visible_sheet_names: list[str]


def check_unpacked_size(content: bytes) -> None:
    """zipfile never reads past an entry's declared size, so the declared sizes are a bound."""
    with ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        message = f"unpacked_bytes={unpacked_bytes} exceeds max_bytes={MAX_UNPACKED_BYTES}"
        raise InvalidFileError("unpacked_too_large", message)


def format_number(value: float, number_format: str) -> str:
    """Never gives three decimals, which could be read as a thousands group."""
    if "%" in number_format:
        return f"{value * 100:.4f}%"
    if value == int(value):
        return str(int(value))
    return f"{value:.2f}" if round(value, 2) == round(value, 6) else f"{value:.6f}"


def read_sheet_rows(sheet: Any) -> Iterator[tuple[int, list[str]]]:
    """Yields each row with its one-based number. A formula gives its stored result."""
    # Some exporters declare a range of one cell.
    sheet.reset_dimensions()
    for number, row in enumerate(sheet.iter_rows(max_row=MAX_SHEET_ROW_COUNT), start=1):
        yield number, [format_cell(cell) for cell in row]


def format_cell(cell: Any) -> str:
    if isinstance(cell.value, int | float):
        return format_number(cell.value, cell.number_format)
    return "" if cell.value is None else str(cell.value).removesuffix(" 00:00:00")


def read_sheets(content: bytes, requested_name: str | None) -> Iterator[Sheet]:
    """Yields the sheet called requested_name or, without one, the first visible sheets in turn."""
    with open_workbook(content) as workbook:
        names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        requested_names = [name for name in names if name == requested_name]
        for name in requested_names or names[:MAX_SEARCHED_SHEET_COUNT]:
            yield Sheet(name, collect_lines(read_sheet_rows(workbook[name])), names)


@contextmanager
def open_workbook(content: bytes) -> Iterator[Any]:
    # Imported on first use, so that a process that reads no workbook does not hold it in memory.
    from openpyxl import load_workbook

    try:
        check_unpacked_size(content)
        file = io.BytesIO(content)
        with closing(load_workbook(file, read_only=True, data_only=True)) as workbook:
            yield workbook
    except InvalidFileError:
        raise
    # openpyxl reports a damaged workbook with whichever exception its parser meets.
    except Exception as error:
        message = f"The file is not a valid XLSX workbook: {type(error).__name__}"
        raise InvalidFileError("unreadable_file", message) from error
