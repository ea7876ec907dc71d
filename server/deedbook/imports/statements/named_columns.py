"""Finds a statement's columns from their names."""

from deedbook.imports.headers import Header
from deedbook.imports.schemas import StatementColumns

DATE = [
    "(post|posted|posting|booking|completed|cleared|clearing|processed|process)date",
    "date(posted|processed|completed)|posted",
    "date|datum",
    "(transaction|trans|txn|tran)date|transaksiedatum",
    "(?!up).*date|date.*",
]
AMOUNT = [
    "amount|bedrag|betrag|montant",
    "(transaction|trans|txn|billing)amount|amountin(account|card)currency",
]
# Used only if the file has neither an amount column nor debit and credit columns.
OTHER_AMOUNT = ["value", "gross(amount)?", "net(amount)?", "total(amount)?", "cad|usd|zar|gbp|eur"]
DEBIT = [
    "(debit|withdrawal|debiet|débit)s?(amount|amt|dr)?|amount(debit|debited|out)|dr",
    "(money|paid|funds|cash|payments?)out|out|outflow|outgoings?|spent",
    "expenses?|expenditure|charges?",
]
CREDIT = [
    "(credit|deposit|krediet|crédit|lodgement)s?(amount|amt|cr)?|amount(credit|credited|in)|cr",
    "(money|paid|funds|cash|payments?)in|in|inflow|incoming|received|receipts",
    "income",
]
FEE = ["(bank|service|transaction)?fees?"]
BALANCE = ["(running)?(balance|bal)|saldo|balans|solde", ".*balance.*"]
PARTY = ["name|counterparty(name)?|payee(name)?|merchant(name)?|otherparty|opname|beneficiary"]
REFERENCE = ["(payment)?reference"]
NARRATIVE = [
    r"(transaction)?description\d?|beskrywing",
    "(transaction)?(details?|narrative|narration)|particulars|memo(description)?",
    ".*description.*",
    "notes?|comments?|item|transactions?",
]
TRANSACTION_TYPE = ["(transaction|tran)?type"]


def list_text_columns(header: Header) -> list[int]:
    """Returns every column that can describe a row, the most telling first."""
    return header.list_columns([*PARTY, *NARRATIVE, *REFERENCE, *TRANSACTION_TYPE])


def list_description_columns(header: Header) -> list[int]:
    if party_indexes := header.list_columns(PARTY):
        return party_indexes[:1] + header.list_columns(REFERENCE)[:1]
    return header.list_columns(NARRATIVE[:1])[:3] or list_text_columns(header)[:1]


def find_named_columns(header: Header) -> StatementColumns:
    columns = StatementColumns(
        date=header.find_column(DATE),
        description=list_description_columns(header),
        amount=header.find_column(AMOUNT),
        debit=header.find_column(DEBIT),
        credit=header.find_column(CREDIT),
        fee=header.find_column(FEE),
        balance=header.find_column(BALANCE),
        status=header.find_column(["(transaction)?(status|state)"]),
        currency=header.find_column(["(posted|account)?currency(code)?|ccy"]),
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
