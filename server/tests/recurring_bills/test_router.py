import logging

from sqlalchemy import text

from tests.recurring_bills.support import ACCOUNT_NUMBER, build_bill, create_bill, pay_bill
from tests.support import (
    create_owner,
    delete_record,
    get_field_errors,
    list_live_records,
    sign_in,
    update_record,
)


def test_account_number_is_encrypted_in_the_database(client, engine, property_record):
    create_bill(client, property_record)

    with engine.connect() as connection:
        stored_row = connection.scalar(text("SELECT bill::text FROM recurring_bills AS bill"))

    assert ACCOUNT_NUMBER not in stored_row


def test_pull_returns_the_account_number(client, property_record):
    create_bill(client, property_record)

    assert list_live_records(client, "recurringBills")[0]["accountNumber"] == ACCOUNT_NUMBER


def test_account_number_is_absent_from_the_sql_log(caplog, client, property_record):
    with caplog.at_level(logging.DEBUG, logger="sqlalchemy.engine"):
        create_bill(client, property_record)
        list_live_records(client, "recurringBills")

    assert "recurring_bills" in caplog.text
    assert ACCOUNT_NUMBER not in caplog.text


def test_zero_amount_returns_422(client, property_record):
    response = client.post("/recurring-bills", json=build_bill(property_record, amount="0"))

    assert "amount" in get_field_errors(response)


def test_bill_cannot_refer_to_foreign_property(other_client, property_record):
    body = build_bill(property_record, ownerId=create_owner(other_client)["id"])

    response = other_client.post("/recurring-bills", json=body)

    assert get_field_errors(response) == {"propertyId": "missing_reference"}


def test_two_phones_paying_one_bill_create_one_expense(app, client, property_record):
    bill = create_bill(client, property_record)

    first_payment = pay_bill(client, bill)
    pay_bill(sign_in(app, "member@example.com"), bill)

    assert list_live_records(client, "transactions") == [first_payment]


def test_bill_follows_its_property_to_a_new_owner(client, property_record):
    create_bill(client, property_record)
    new_owner = create_owner(client)

    update_record(client, "properties", property_record, ownerId=new_owner["id"])

    assert list_live_records(client, "recurringBills")[0]["ownerId"] == new_owner["id"]


def test_deleting_a_bill_keeps_its_payments(client, property_record):
    bill = create_bill(client, property_record)
    payment = pay_bill(client, bill)

    delete_record(client, "recurring-bills", bill)

    assert list_live_records(client, "transactions") == [payment]
