"""Finds a statement's columns from their names."""

from deedbook.imports.amounts import CURRENCY_CODES
from deedbook.imports.headers import Header
from deedbook.imports.schemas import MAX_DESCRIPTION_COLUMN_COUNT, StatementColumns

DATE = [
    "(post|posted|posting|booking|completed|cleared|clearing|processed|process)date",
    "date(posted|processed|completed).*|posted|buchung(stag|sdatum)?",
    "date|datum",
    "(transaction|trans|txn|tran)date|transaksiedatum",
    "(?!up).*date|date.*",
]
AMOUNT = [
    "amount|bedrag|(betrag|umsatz)(in)?|montant",
    "(transaction|trans|txn|billing)amount|amountin(account|card)currency",
]
CURRENCY_AMOUNT = ["|".join(CURRENCY_CODES).lower()]
# Used only if the file has neither an amount column nor debit and credit columns.
OTHER_AMOUNT = ["value", "gross(amount)?", "net(amount)?", "total(amount)?", *CURRENCY_AMOUNT]
DEBIT = [
    "(debit|withdrawal|debiet|débit)s?(amount|amt|dr)?|amount(debit|debited|out)|dr|soll",
    "(money|paid|funds|cash|payments?)out|out|outflow|outgoings?|spent",
    "expenses?|expenditure|charges?",
]
CREDIT = [
    "(credit|deposit|krediet|crédit|lodgement)s?(amount|amt|cr)?|amount(credit|credited|in)|cr|haben",
    "(money|paid|funds|cash|payments?)in|in|inflow|incoming|received|receipts",
    "income",
]
FEE = ["(bank|service|transaction)?fees?"]
BALANCE = ["(running)?(balance|bal)|saldo|balans|solde", ".*balance.*"]
CURRENCY = ["(posted|account)?currency(code)?|ccy|w(ä|ae)hrung", "paymentcurrency"]
PARTY = [
    "name|(counterparty|payee|payer|merchant|partner)(name)?|otherparty|opname|beneficiary",
    "naam.*|(?!iban|bic).*(auftraggeber|empf(ä|ae)nger|zahlungs(pflichtige|beteiligte)).*",
]
NARRATIVE = [
    r"(transaction|sub)?description\d?|beskrywing|omschrijving|.*verwendungszweck",
    "(transaction)?(details?|narrative|narration)|buchungstext",
    ".*description.*",
    "item|transactions?",
]
REFERENCE = ["particulars|memo|(payment)?reference|notes?|comments?"]
TRANSACTION_TYPE = ["(transaction|tran)?type"]


def list_text_columns(header: Header) -> list[int]:
    """Returns every column that can describe a row, the most telling first."""
    return header.list_columns([*PARTY, *NARRATIVE, *REFERENCE, *TRANSACTION_TYPE])


def list_description_columns(header: Header) -> list[int]:
    """Returns the party, the preferred kind of narrative and the references."""
    narratives = next(filter(None, (header.list_columns([name]) for name in NARRATIVE)), [])
    # A payment in New Zealand has three references: particulars, code and reference.
    code_pattern = ["code"] if "particulars" in header.names else []
    indexes = (
        header.list_columns(PARTY) + narratives + header.list_columns(REFERENCE + code_pattern)
    )
    return indexes[:MAX_DESCRIPTION_COLUMN_COUNT] or list_text_columns(header)[:1]


def find_named_columns(header: Header) -> StatementColumns:
    columns = StatementColumns(
        date=header.find_column(DATE),
        description=list_description_columns(header),
        amount=header.find_column(AMOUNT),
        debit=header.find_column(DEBIT),
        credit=header.find_column(CREDIT),
        fee=header.find_column(FEE),
        balance=header.find_column(BALANCE),
        status=header.find_column(["(transaction)?(status|state)", "info"]),
        currency=header.find_column(CURRENCY),
        property_name=header.find_column(["property(name)?"]),
    )
    # "Payments" is money out beside "Receipts", and money in beside a card's "Charges".
    payments_index = header.find_column(["payments?"])
    if columns.debit is None and columns.credit is not None:
        columns.debit = payments_index
    elif columns.credit is None and columns.debit is not None:
        columns.credit = payments_index
    if (columns.amount, columns.debit, columns.credit) == (None, None, None):
        columns.amount = header.find_column(OTHER_AMOUNT)
        if columns.amount in header.list_columns(["(net|total).*"]):
            columns.fee = None
    if columns.property_name is not None:
        columns.owner_name = header.find_column(["owner(name)?"])
        columns.category = header.find_column(["category"])
    return columns
