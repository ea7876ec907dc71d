"""Files in the shapes that banks and platforms export, against fixtures/expected.json."""

import json
from decimal import Decimal

import pytest

from tests.imports.support import post_preview, read_fixture

CASES = json.loads(read_fixture("expected.json"))["cases"]
FILES = {name: expected for case in CASES.values() for name, expected in case["files"].items()}


def parametrize_files(key):
    cases = {name: expected[key] for name, expected in FILES.items() if key in expected}
    return pytest.mark.parametrize(("name", "expected"), cases.items(), ids=cases)


def preview_fixture(client, name, **mapping):
    return post_preview(client, read_fixture(name), **mapping).raise_for_status().json()


def select_fields(items, *names):
    return [[item.get(name, False) for name in names] for item in items]


@parametrize_files("transactions")
def test_statement_gives_its_transactions(client, name, expected):
    rows = preview_fixture(client, name)["rows"]

    assert select_fields(rows, "date", "amount", "isFee") == select_fields(
        expected, "date", "amount", "is_fee_column"
    )


@parametrize_files("transactions")
def test_statement_row_contains_its_description(client, name, expected):
    rows = preview_fixture(client, name)["rows"]

    for row, expected_row in zip(rows, expected, strict=True):
        assert expected_row["description"].lower() in row["description"].lower()


@parametrize_files("skipped_lines")
def test_statement_gives_the_reason_for_each_skipped_line(client, name, expected):
    skipped = preview_fixture(client, name)["skipped"]

    assert {item["reason"]: [item["line"]] for item in skipped} == expected


@parametrize_files("transactions")
def test_detected_mapping_gives_the_same_preview_when_sent_back(client, name, expected):
    preview = preview_fixture(client, name)

    assert preview_fixture(client, name, **preview["mapping"]) == preview


@parametrize_files("stays")
def test_payout_file_gives_its_stays(client, name, expected):
    bookings = preview_fixture(client, name)["bookings"]

    shared_names = ("reference", "start", "nights", "currency")
    assert select_fields(bookings, *shared_names, "amount", "platformFee") == select_fields(
        expected, *shared_names, "gross", "fee"
    )


@parametrize_files("other_rows")
def test_payout_file_gives_its_adjustments(client, name, expected):
    adjustments = preview_fixture(client, name)["adjustments"]

    assert select_fields(adjustments, "description", "reference", "amount") == select_fields(
        expected, "type", "reference", "amount"
    )


@parametrize_files("bank_transfer_total")
def test_payout_file_adds_up_to_the_bank_transfers(client, name, expected):
    preview = preview_fixture(client, name)

    items = preview["bookings"] + preview["adjustments"]
    total = sum(Decimal(item["amount"]) - Decimal(item.get("platformFee", 0)) for item in items)
    assert total == Decimal(expected)


@parametrize_files("cancelled_references")
def test_cancelled_stay_is_skipped(client, name, expected):
    [skipped] = preview_fixture(client, name)["skipped"]

    assert (skipped["reason"], skipped["text"].split(",")[:1]) == ("cancelled", expected)


@parametrize_files("ambiguous")
def test_ambiguous_file_gives_a_question_and_no_record(client, name, expected):
    preview = preview_fixture(client, name)

    assert preview["question"]["cause"] == expected["cause"]
    assert preview["rows"] + preview["bookings"] == []


@pytest.mark.parametrize(
    ("order", "expected"), FILES["ambiguous_date_order.csv"]["ambiguous"]["candidates"].items()
)
def test_date_order_answer_applies_to_every_row(client, order, expected):
    rows = preview_fixture(client, "ambiguous_date_order.csv", dateOrder=order)["rows"]

    assert [row["date"] for row in rows] == expected


@pytest.mark.parametrize(
    ("source", "expected"), FILES["airbnb_gross_mismatch.csv"]["ambiguous"]["candidates"].items()
)
def test_gross_source_answer_keeps_the_payout(client, source, expected):
    [booking] = preview_fixture(client, "airbnb_gross_mismatch.csv", grossSource=source)["bookings"]

    assert booking["amount"] == expected
    assert Decimal(booking["amount"]) - Decimal(booking["platformFee"]) == Decimal("2896.50")
