import re
import unicodedata
from collections.abc import Iterable
from datetime import date, timedelta
from typing import get_args

from deedbook.imports.errors import AmbiguousFileError
from deedbook.imports.schemas import DateOrder, ImportQuestion
from deedbook.schemas import MAX_DATE, MIN_DATE

DATE_ORDERS: tuple[DateOrder, ...] = get_args(DateOrder)
MAX_DATE_LENGTH = 50
# A two-digit year from this one on is in the 1900s.
CENTURY_PIVOT = 69
SERIAL_EPOCH = date(1899, 12, 30)

# English and Afrikaans.
MONTH_NAMES = [
    "january januarie",
    "february februarie",
    "march maart mrt",
    "april",
    "may mei",
    "june junie",
    "july julie",
    "augustus",
    "september",
    "october oktober",
    "november",
    "december desember",
]
MONTHS_BY_PREFIX = {
    name[:length]: str(month)
    for month, names in enumerate(MONTH_NAMES, start=1)
    for name in names.split()
    for length in range(3, len(name) + 1)
}

WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?"
TIME = r"(?:(?:,? |t)\d\d?:\d\d[\d:.]*(?: ?[ap]m)?(?: ?(?:z|[a-z]{3,4}))?(?: ?[-+][\d:]+)?)?"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?P<year>\d{4}|\d\d)"
DATE_PATTERNS = [
    re.compile(f"'?{WEEKDAY}{pattern}{TIME}'?")
    for pattern in (
        r"(?P<year>\d{4})[-/. ](?P<month>\d\d?|[a-z]+)[-/. ](?P<day>\d\d?)",
        rf"(?P<first>\d\d?)[-/. ](?P<second>\d\d?)[-/. ]{YEAR}",
        r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)",
        rf"{DAY}[-/. ]*(?P<month>[a-z]+)[-/., ]*{YEAR}",
        rf"(?P<month>[a-z]+)[-/. ]*{DAY}[-/, ]+{YEAR}",
    )
]


def build_date(year: str, month: str, day: str) -> date | None:
    if len(year) == 2:
        year = f"19{year}" if int(year) >= CENTURY_PIVOT else f"20{year}"
    try:
        value = date(int(year), int(MONTHS_BY_PREFIX.get(month, month)), int(day))
    except ValueError:
        return None
    return value if MIN_DATE <= value <= MAX_DATE else None


def parse_date(text: str, order: DateOrder | None) -> date | None:
    """order applies to a text such as 03/04/2026. A time is ignored, never converted."""
    if len(text) > MAX_DATE_LENGTH:
        return None
    text = unicodedata.normalize("NFKC", text).lower()
    match = next(filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)), None)
    if match is None:
        return None
    if "month" in match.groupdict():
        return build_date(**match.groupdict())
    first, second, third = match.groups()
    if order == "year_first":
        return build_date(year=first, month=second, day=third)
    if order == "month_first":
        return build_date(month=first, day=second, year=third)
    return build_date(day=first, month=second, year=third)


def parse_serial_date(text: str) -> date | None:
    """Reads the day count that a spreadsheet shows for a date cell that has lost its format."""
    match = re.fullmatch(r"([2-5]\d{4})(?:[.,]\d+)?", text)
    return SERIAL_EPOCH + timedelta(days=int(match[1])) if match else None


def is_date(text: str) -> bool:
    return bool(parse_date(text, "day_first") or parse_date(text, "month_first"))


def is_sorted(dates: list[date]) -> bool:
    return sorted(dates) in (dates, dates[::-1])


def list_possible_orders(texts: list[str], is_chronological: bool) -> list[DateOrder]:
    """Returns the orders that read every text. is_chronological prefers one that sorts them."""
    dates_by_order: dict[DateOrder, list[date]] = {}
    for order in DATE_ORDERS:
        dates = [value for text in texts if (value := parse_date(text, order))]
        if len(dates) == len(texts):
            dates_by_order[order] = dates
    # Nearly every date like 16/11/26 is also valid year first, but then spans many years.
    spans = {order: max(dates) - min(dates) for order, dates in dates_by_order.items()}
    if "year_first" in spans and min(spans, key=lambda order: spans[order]) != "year_first":
        del dates_by_order["year_first"]
    sorted_orders = [order for order, dates in dates_by_order.items() if is_sorted(dates)]
    return sorted_orders if is_chronological and len(sorted_orders) == 1 else list(dates_by_order)


def list_readings(text: str, orders: Iterable[DateOrder]) -> dict[str, str]:
    return {order: str(value) for order in orders if (value := parse_date(text, order))}


def detect_date_order(texts: Iterable[str], is_chronological: bool = False) -> DateOrder | None:
    """Returns None if no text depends on the order. Raises AmbiguousFileError if several fit."""
    dependent_texts = [
        text
        for text in dict.fromkeys(texts)
        if is_date(text) and len({parse_date(text, order) for order in DATE_ORDERS}) > 1
    ]
    if not dependent_texts:
        return None
    orders = list_possible_orders(dependent_texts, is_chronological) or ["day_first", "month_first"]
    for text in dependent_texts:
        readings = list_readings(text, orders)
        if len(set(readings.values())) > 1:
            message = f"The date order of {text} is ambiguous; set mapping.dateOrder"
            raise AmbiguousFileError(
                ImportQuestion(cause="date_order", message=message, value=text, candidates=readings)
            )
    return max(
        orders, key=lambda order: sum(bool(parse_date(text, order)) for text in dependent_texts)
    )
