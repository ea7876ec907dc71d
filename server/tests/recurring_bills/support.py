from deedbook.ids import derive_id
from tests.support import build_record, build_transaction, create_record

ACCOUNT_NUMBER = "62001234821"


def build_bill(property_record, **fields):
    defaults = build_record(
        propertyId=property_record["id"],
        ownerId=property_record["ownerId"],
        payee="City rates",
        amount="1200",
        nextDue="2027-02-05",
        accountNumber=ACCOUNT_NUMBER,
    )
    return defaults | fields


def create_bill(client, property_record, **fields):
    return create_record(client, "recurring-bills", build_bill(property_record, **fields))


def pay_bill(client, bill):
    payment = build_transaction(
        {"id": bill["propertyId"], "ownerId": bill["ownerId"]},
        id=str(derive_id("bill", bill["id"], bill["nextDue"])),
        date=bill["nextDue"],
        amount=bill["amount"],
        source="bill",
        sourceRef=bill["id"],
    )
    return create_record(client, "transactions", payment)
