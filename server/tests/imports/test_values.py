from datetime import date
from decimal import Decimal

import pytest

from deedbook.imports.amounts import detect_decimal_mark, parse_amount
from deedbook.imports.dates import detect_date_order, parse_date
from deedbook.imports.errors import AmbiguousFileError


@pytest.mark.parametrize(
    "text",
    ["1250.5", "1,250.50", "1 250,50", "1.250,50", "1'250.50", "R 1 250,50", "+$1,250.50"],
)
def test_positive_amount_spellings(text):
    assert parse_amount(text) == Decimal("1250.50")


@pytest.mark.parametrize(
    "text", ["-45", "45.00-", "(45.00)", "\u221245", "45.00 DR", "-£45", "R-45,00", "-4.5E+01"]
)
def test_negative_amount_spellings(text):
    assert parse_amount(text) == -45


@pytest.mark.parametrize("text", ["", "NaN", "inf", "#REF!", "about 5", "1,23,4", "12-5", "5%"])
def test_text_is_not_an_amount(text):
    assert parse_amount(text) is None


def test_other_amounts_decide_the_decimal_mark():
    assert detect_decimal_mark(["1.250", "64,90"]) == "comma"


def test_point_before_three_digits_is_ambiguous_alone():
    with pytest.raises(AmbiguousFileError):
        detect_decimal_mark(["1.250", "800"])


@pytest.mark.parametrize(
    "text",
    [
        "2026-09-03",
        "2026/9/3",
        "20260903",
        "2026-09-03T23:30:00-05:00",
        "03.09.2026",
        "3/9/26 4:05 PM",
        "03Sep2026",
        "3-Sep-26",
        "3rd Sept 2026",
        "Thu, September 3, 2026",
    ],
)
def test_date_spellings(text):
    assert parse_date(text, "day_first") == date(2026, 9, 3)


@pytest.mark.parametrize("text", ["31/02/2026", "03 Sep", "Sep 2026", "10000001", "1250.00"])
def test_text_is_not_a_date(text):
    assert parse_date(text, "day_first") is None


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["2026-01-02"], None),
        (["02/11/2026", "16/11/2026"], "day_first"),
        (["11/02/2026", "11/16/2026"], "month_first"),
        (["02/11/26", "16/11/26"], "day_first"),
    ],
)
def test_date_order_is_detected(texts, expected):
    assert detect_date_order(texts) == expected


@pytest.mark.parametrize(
    "texts",
    [["02/11/2026"], ["26/11/02", "26/11/16"], ["16/11/2026", "11/17/2026", "02/11/2026"]],
)
def test_date_order_is_ambiguous(texts):
    with pytest.raises(AmbiguousFileError):
        detect_date_order(texts)
