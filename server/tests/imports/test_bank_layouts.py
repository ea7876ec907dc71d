import csv
import re
import tomllib

import pytest

from tests.imports.support import build_workbook, preview_content, read_fixture, save_workbook

LAYOUTS = tomllib.loads(read_fixture("bank_layouts.toml").decode())


def convert_cell(text):
    """A spreadsheet stores a plain number as a number, even if it is a date such as 20261102."""
    return float(text) if re.fullmatch(r"[-+]?\d+(\.\d\d?)?", text) else text or None


def convert_to_workbook(text):
    delimiter = ";" if text.count(";") > text.count(",") else ","
    rows = csv.reader(text.splitlines(), delimiter=delimiter)
    return save_workbook(build_workbook(Sheet=[list(map(convert_cell, row)) for row in rows]))


@pytest.mark.parametrize("encode_text", [str.encode, convert_to_workbook], ids=["csv", "xlsx"])
@pytest.mark.parametrize("name", LAYOUTS)
def test_bank_layout_gives_the_same_rows(name, encode_text):
    rows = preview_content(encode_text(LAYOUTS[name])).rows

    assert sorted(
        (str(row.date), str(row.amount), set(re.findall("RENT|PAINT", row.description)))
        for row in rows
    ) == [("2026-11-02", "1900.00", {"RENT"}), ("2026-11-16", "-45.50", {"PAINT"})]
