import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from deedbook.imports.schemas import MAX_IMPORT_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from tests.imports.support import post_preview, read_fixture
from tests.support import get_field_errors, pull_page

HEADER = b"Date,Description,Amount\n"
ROW = b"2026-11-02,RENT,900.00\n"


def build_archive(unpacked_bytes):
    file = io.BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(unpacked_bytes))
    return file.getvalue()


def test_preview_stores_nothing(client):
    expected = pull_page(client)

    post_preview(client, read_fixture("fnb.csv")).raise_for_status()

    assert pull_page(client) == expected


def test_file_above_the_size_limit_returns_413(client):
    assert post_preview(client, bytes(MAX_IMPORT_BYTES + 1)).status_code == 413


def test_file_at_the_row_limit_is_read(client):
    assert len(post_preview(client, HEADER + ROW * MAX_ROW_COUNT).json()["rows"]) == MAX_ROW_COUNT


def test_file_above_the_row_limit_is_refused(client):
    response = post_preview(client, HEADER + ROW * (MAX_ROW_COUNT + 1))

    assert get_field_errors(response) == {"file": "too_many_rows"}


def test_workbook_above_the_unpacked_limit_is_refused(client):
    response = post_preview(client, build_archive(MAX_UNPACKED_BYTES + 1))

    assert get_field_errors(response) == {"file": "unpacked_too_large"}


def test_archive_that_is_not_a_workbook_is_refused(client):
    assert get_field_errors(post_preview(client, build_archive(1))) == {"file": "unreadable_file"}


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "no_rows"),
        (HEADER, "no_rows"),
        (b"%PDF-1.7", "unsupported_format"),
        (b"PK\x03\x04 truncated", "unreadable_file"),
        (b"Confirmation code,Start date\nHM1,2026-11-02", "missing_column"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(client, content, expected):
    assert get_field_errors(post_preview(client, content)) == {"file": expected}


def test_invalid_mapping_returns_422(client):
    response = post_preview(client, HEADER + ROW, columns={"date": -1})

    assert get_field_errors(response) == {"mapping": "invalid_mapping"}
