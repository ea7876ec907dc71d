import re
import unicodedata
from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from typing import get_args

from deedbook.imports.errors import AmbiguousFileError
from deedbook.imports.schemas import DecimalMark, ImportQuestion
from deedbook.schemas import Currency

MAX_AMOUNT_LENGTH = 40
CURRENCY_CODES: tuple[Currency, ...] = get_args(Currency)
CURRENCY_MARK = "|".join([*CURRENCY_CODES, r"(?:AU?|CA?|NZ?|US)?\$", "[R£€]"])
AMOUNT_PATTERN = re.compile(
    rf"(?P<prefix>(?:[-+(' ]|[CD]R|{CURRENCY_MARK})*)"
    r"(?P<number>[.,]?\d(?:[\d.,' ]*\d)?(?:E[-+]?\d\d?)?)"
    rf"(?P<suffix>(?:[-+) ]|[CD]R|{CURRENCY_MARK})*)"
)
NEGATIVE_PATTERN = re.compile(r"[-(]|DR")
DASH_PATTERN = re.compile("[\u2010-\u2015\u2212]")
NUMBER_PATTERNS: dict[DecimalMark, re.Pattern[str]] = {
    "point": re.compile(r"(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d+))?(E.+)?"),
    "comma": re.compile(r"(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?(E.+)?"),
}


def parse_number(text: str, decimal_mark: DecimalMark) -> Decimal | None:
    """A minus on either side, parentheses and DR each make the result negative."""
    if len(text) > MAX_AMOUNT_LENGTH:
        return None
    ascii_text = DASH_PATTERN.sub("-", unicodedata.normalize("NFKC", text)).upper()
    amount_match = AMOUNT_PATTERN.fullmatch(ascii_text)
    if amount_match is None:
        return None
    number_match = NUMBER_PATTERNS[decimal_mark].fullmatch(amount_match["number"])
    if number_match is None:
        return None
    integer_part, decimals, exponent = number_match.groups("")
    digits = re.sub(r"\D", "", integer_part)
    value = Decimal(f"{digits}.{decimals}{exponent}")
    is_negative = NEGATIVE_PATTERN.search(amount_match["prefix"] + amount_match["suffix"])
    return -value if is_negative else value


def parse_amount(text: str, decimal_mark: DecimalMark = "point") -> Decimal | None:
    """decimal_mark decides only a text that is valid with either mark, such as 1.250."""
    value = parse_number(text, decimal_mark)
    if value is not None:
        return value
    return parse_number(text, "comma" if decimal_mark == "point" else "point")


def is_amount(text: str) -> bool:
    return parse_amount(text) is not None


def detect_decimal_mark(texts: Iterable[str]) -> DecimalMark:
    """Raises AmbiguousFileError if 1.250 occurs and no other text shows the mark."""
    mark_counts: Counter[DecimalMark] = Counter()
    ambiguous_text = None
    for text in texts:
        if re.search(r"\.(\d\d?|\d{4,})(?!\d)|,\d{3}[.,]", text):
            mark_counts["point"] += 1
        elif re.search(r",(\d\d?|\d{4,})(?!\d)|\.\d{3}[.,]", text):
            mark_counts["comma"] += 1
        elif "." in text and parse_amount(text, "point") != parse_amount(text, "comma"):
            ambiguous_text = text
    if mark_counts:
        return mark_counts.most_common(1)[0][0]
    if ambiguous_text is None:
        return "point"
    raise AmbiguousFileError(
        ImportQuestion(
            cause="decimal_mark",
            message=f"The decimal mark of {ambiguous_text} is ambiguous; set mapping.decimalMark",
            value=ambiguous_text,
            candidates={
                mark: f"{parse_amount(ambiguous_text, mark):.2f}" for mark in NUMBER_PATTERNS
            },
        )
    )


def find_currency(text: str) -> Currency | None:
    """Finds a code, or a symbol that only one supported currency uses."""
    words = re.findall("[A-Z]+", text.upper().replace("£", " GBP ").replace("€", " EUR "))
    return next((code for code in CURRENCY_CODES if code in words), None)
