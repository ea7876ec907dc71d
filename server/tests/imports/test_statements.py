import pytest

from tests.imports.support import get_skip_reasons, list_amounts, list_dates, preview_csv

HEADER = "Date,Description,Amount"

# Each file has 900.00 in on 2 November and 45.50 out on 16 November.
LAYOUTS = {
    "direction column": [
        "Date,Details,Amount,Dr/Cr",
        "02/11/2026,RENT,900.00,CR",
        "16/11/2026,PAINT,45.50,DR",
    ],
    "direction column beside signed amounts": [
        "Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #",
        "CREDIT,11/02/2026,RENT,900.00,ACH_CREDIT,1900.00,,",
        "DEBIT,11/16/2026,PAINT,-45.50,DEBIT_CARD,1854.50,,",
    ],
    "zeros in the unused side": [
        "Transaction Date,Sort Code,Transaction Description,Debit Amount,Credit Amount",
        "02/11/2026,'11-22-33,RENT,0.00,900.00",
        "16/11/2026,'11-22-33,PAINT,45.50,0.00",
    ],
    "amount named by its currency": [
        "Account Number,Transaction Date,Description 1,Description 2,CAD$,USD$",
        "0001-100,11/2/2026,RENT,,900.00,",
        "0001-100,11/16/2026,PAINT,,-45.50,",
    ],
    "only credits marked": [HEADER, "2 Nov 2026,RENT,900.00Cr", "16 Nov 2026,PAINT,45.50"],
    "no header, cheque numbers": [
        '"11/02/2026","900.00","*","","RENT"',
        '"11/16/2026","-45.50","*","1042","PAINT"',
    ],
    "no header, debit, credit and balance": [
        "11/02/2026,RENT,,900.00,1900.00",
        "11/16/2026,PAINT,45.50,,1854.50",
    ],
    "no header, balance first": [
        "2026-11-02,+1900.00,RENT,+900.00",
        "2026-11-16,+1854.50,PAINT,-45.50",
    ],
    "unknown column names": [
        "Fecha;Concepto;Importe",
        "02.11.2026;RENT;900,00",
        "16.11.2026;PAINT;-45,50",
    ],
    "accounting format": [
        "Date,Item,Income,Expense",
        "2-Nov-26,RENT, $900.00 , $-   ",
        "16-Nov-26,PAINT, $-   , $45.50 ",
        "Total,, $900.00 , $45.50 ",
    ],
}


@pytest.mark.parametrize("lines", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_gives_the_same_rows(lines):
    preview = preview_csv(*lines)

    assert list_dates(preview) == ["2026-11-02", "2026-11-16"]
    assert list_amounts(preview) == ["900.00", "-45.50"]
    assert [row.description for row in preview.rows] == ["RENT", "PAINT"]


def test_card_statement_with_positive_charges_is_inverted():
    preview = preview_csv(
        HEADER, "2026-11-02,PAINT,45.50", "2026-11-16,ONLINE PAYMENT - THANK YOU,-900.00"
    )

    assert list_amounts(preview) == ["-45.50", "900.00"]


def test_interest_earned_and_a_card_repayment_do_not_invert_a_current_account():
    preview = preview_csv(
        HEADER, "2026-11-02,INTEREST,4.10", "2026-11-16,VISA PAYMENT THANK YOU,-900.00"
    )

    assert list_amounts(preview) == ["4.10", "-900.00"]


def test_unnamed_column_that_raises_the_balance_gives_a_question():
    preview = preview_csv(
        "2026-11-02,A,10.00,,110.00", "2026-11-03,B,20.00,,130.00", "2026-11-04,C,,5.00,125.00"
    )

    assert preview.question.candidates == {"false": "-10.00", "true": "10.00"}


def test_negative_unnamed_column_is_money_out():
    preview = preview_csv("2026-11-02,RENT,900.00,", "2026-11-16,PAINT,,-45.50")

    assert list_amounts(preview) == ["900.00", "-45.50"]


@pytest.mark.parametrize(("column_name", "expected"), [("Balance", "day_first"), ("Tax", None)])
def test_sorted_dates_decide_the_date_order_only_beside_a_running_balance(column_name, expected):
    preview = preview_csv(
        f"Date,Amount,{column_name}", "01/10/2026,5,5", "05/10/2026,5,10", "01/11/2026,5,15"
    )

    assert preview.mapping.date_order == expected


def test_requested_inversion_flips_every_sign():
    assert list_amounts(preview_csv(HEADER, "2026-11-02,A,5", is_inverted=True)) == ["-5.00"]


def test_balance_gives_unsigned_amounts_their_signs():
    preview = preview_csv(
        f"{HEADER},Balance",
        "2026-11-01,Opening balance,,1000.00",
        "2026-11-02,RENT,900.00,1900.00",
        "2026-11-16,PAINT,45.50,1854.50",
    )

    assert list_amounts(preview) == ["900.00", "-45.50"]


def test_closing_balance_repeated_on_each_line_of_a_day_skips_nothing():
    preview = preview_csv(
        f"{HEADER},Balance",
        "2026-11-01,A,-10.00,970.00",
        "2026-11-01,B,-20.00,970.00",
        "2026-11-02,C,-5.00,965.00",
        "2026-11-03,D,-1.00,962.00",
        "2026-11-03,E,-2.00,962.00",
    )

    assert preview.skipped == []


def test_negative_debit_among_positive_ones_is_a_refund():
    preview = preview_csv(
        "Date,Debit,Credit", "2026-11-01,10,", "2026-11-02,20,", "2026-11-03,-10,"
    )

    assert list_amounts(preview) == ["-10.00", "-20.00", "10.00"]


def test_positive_fee_beside_a_signed_amount_is_money_out():
    preview = preview_csv(f"{HEADER},Fee", "2026-11-02,Transfer,-100.00,0.50")

    assert list_amounts(preview) == ["-100.00", "-0.50"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("2026-11-03,Balance brought forward,1000.00,", "balance_line"),
        ("2026-11-03,PAINT,-45.50,Pending", "pending"),
        ("2026-11-03,PAINT,-45.50,REVERTED", "cancelled"),
        ("2026-11-03,PAINT,#REF!,", "invalid_amount"),
        ("2026-11-03,PAINT,1E+30,", "invalid_amount"),
        ("2026-11-31,PAINT,-45.50,", "invalid_date"),
        (",PAINT,-45.50,", "empty_date"),
        ("2026-11-03,RENT,1,250.00,Posted", "extra_cells"),
    ],
)
def test_line_is_skipped_with_its_reason(line, expected):
    preview = preview_csv(f"{HEADER},Status", "2026-11-02,RENT,900.00,Posted", line)

    assert (list_amounts(preview), get_skip_reasons(preview)) == (["900.00"], {3: expected})


def test_balance_is_never_taken_as_the_amount():
    preview = preview_csv("Date,Description,Balance", "2026-11-02,RENT,1900.00")

    assert preview.question.cause == "columns"


def test_two_unrelated_money_columns_give_a_question():
    preview = preview_csv("2026-11-02,RENT,900.00,135.00", "2026-11-03,PAINT,-45.50,-6.83")

    assert preview.question.cause == "columns"


def test_requested_columns_replace_the_detected_ones():
    preview = preview_csv("2026-11-02,RENT,900.00,135.00", columns={"date": 0, "amount": 3})

    assert list_amounts(preview) == ["135.00"]


@pytest.mark.parametrize(
    "lines",
    [
        ["Date,Amount (GBP)", "2026-11-02,5"],
        ["Date,Amount", "2026-11-02,£5"],
        ["Date,Amount,Currency", "2026-11-02,5,gbp"],
    ],
)
def test_row_has_the_currency_that_the_file_states(lines):
    assert preview_csv(*lines).rows[0].currency == "GBP"


def test_row_in_an_unsupported_currency_is_skipped():
    preview = preview_csv("Date,Amount,Currency", "2026-11-02,5,JPY")

    assert get_skip_reasons(preview) == {2: "unsupported_currency"}


def test_exported_ledger_keeps_its_names_and_every_row():
    preview = preview_csv(
        "date,property,owner,kind,category,amount,currency,note",
        "2026-11-02,Oak House,Trust A,income,Rent,900.00,ZAR,Opening balance",
        "2026-11-16,,Trust A,expense,Repairs,45.50,GBP,Pending invoice",
    )

    assert (preview.kind, list_amounts(preview)) == ("ledger", ["900.00", "-45.50"])
    assert [(row.property_name, row.owner_name, row.category) for row in preview.rows] == [
        ("Oak House", "Trust A", "Rent"),
        ("", "Trust A", "Repairs"),
    ]
