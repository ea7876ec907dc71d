import contextlib
from datetime import datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deedbook.imports.errors import InvalidFileError
from tests.imports.support import (
    FIXTURE_DIRECTORY,
    build_workbook,
    list_amounts,
    list_dates,
    preview_content,
    preview_csv,
    read_fixture,
    save_workbook,
)

HEADER = ["Date", "Description", "Amount"]
SAMPLES = [path.read_bytes() for path in sorted(FIXTURE_DIRECTORY.glob("*.csv"))]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("description", ["Café", "£5 off", "Faë Tävä-Saçmîvü", "26 µm"])
def test_encodings_give_the_same_text(encoding, description):
    content = f"Date,Description,Amount\n2026-11-02,{description},-5\n".encode(encoding)

    assert preview_content(content).rows[0].description == description


def test_utf8_minus_sign_is_not_read_as_windows_1252():
    content = read_fixture("starling_overlap.1.csv").replace(b"-", "\u2212".encode())

    assert list_amounts(preview_content(content)) == ["600.00", "-45.00", "-45.00"]


def test_serial_number_in_the_date_column_is_a_date():
    assert list_dates(preview_csv(",".join(HEADER), "46328,RENT,900")) == ["2026-11-02"]


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_delimiter_is_found_among_commas(delimiter):
    preview = preview_csv(delimiter.join(["2026-11-02", "Paint, brush, tape, tray", "-45,50"]))

    assert list_amounts(preview) == ["-45.50"]


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ('"for ""rent"", June"', 'for "rent", June'),
        ('"for "rent""', 'for "rent"'),
        ('"6" pipe, white"', '6" pipe, white'),
        ('6" pipe', '6" pipe'),
    ],
)
def test_quotes_in_a_description(field, expected):
    preview = preview_csv(",".join(HEADER), f'2026-11-02,{field},"-5.00"')

    assert [row.description for row in preview.rows] == [expected]


def test_unclosed_quote_is_refused_with_its_line():
    with pytest.raises(InvalidFileError, match="line=2"):
        preview_csv(",".join(HEADER), '2026-11-02,"RENT,900', "2026-11-03,PAINT,-5")


def test_workbook_cells_keep_their_types():
    rows = [["Statement"], [], HEADER, [datetime.fromisoformat("2026-11-02"), "RENT", 1.255]]

    preview = preview_content(save_workbook(build_workbook(November=rows)))

    assert (list_dates(preview), list_amounts(preview)) == (["2026-11-02"], ["1.26"])


@pytest.mark.parametrize(("sheet_name", "expected"), [(None, "1.00"), ("December", "2.00")])
def test_workbook_gives_the_requested_sheet_or_the_first_with_rows(sheet_name, expected):
    workbook = build_workbook(
        Cover=[["Rental accounts"]],
        November=[HEADER, ["2026-11-02", "RENT", 1]],
        December=[HEADER, ["2026-12-02", "RENT", 2]],
    )

    preview = preview_content(save_workbook(workbook), sheet_name=sheet_name)

    assert list_amounts(preview) == [expected]


@settings(deadline=None, max_examples=300)
@given(st.sampled_from(SAMPLES), st.integers(0, 1000), st.integers(0, 40), st.binary(max_size=8))
def test_damaged_file_is_read_or_refused(sample, offset, removed_count, inserted):
    content = sample[:offset] + inserted + sample[offset + removed_count :]

    with contextlib.suppress(InvalidFileError):
        assert all(row.amount for row in preview_content(content).rows)
