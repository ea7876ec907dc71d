import pytest

from tests.support import (
    build_property,
    create_owner,
    create_property,
    create_transaction,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)


@pytest.fixture
def new_owner(client):
    return create_owner(client, name="Company B")


def transfer_property(client, property_record, new_owner, date):
    transfers = [{"date": date, "previousOwnerId": property_record["ownerId"]}]
    fields = {"ownerId": new_owner["id"], "ownerTransfers": transfers}
    return update_record(client, "properties", property_record, **fields).json()


def get_owner_ids_by_date(client):
    return {row["date"]: row["ownerId"] for row in list_live_records(client, "transactions")}


def test_currency_defaults_to_the_profile(client, owner):
    client.put("/profile", json={"country": "GB"})

    assert create_property(client, owner)["currency"] == "GBP"


def test_currency_can_change_without_transactions(client, property_record):
    response = update_record(client, "properties", property_record, currency="EUR")

    assert response.json()["currency"] == "EUR"


def test_currency_is_fixed_by_a_transaction(client, property_record):
    create_transaction(client, property_record)

    response = update_record(client, "properties", property_record, currency="EUR")

    assert get_field_errors(response) == {"currency": "currency_fixed"}


def test_restore_cannot_change_a_fixed_currency(client, property_record):
    create_transaction(client, property_record)
    delete_record(client, "properties", property_record)

    response = update_record(client, "properties", property_record, currency="EUR")

    assert get_field_errors(response) == {"currency": "currency_fixed"}


def test_sale_before_purchase_returns_422(client, owner):
    body = build_property(owner, purchaseDate="2020-01-02", saleDate="2020-01-01")

    response = client.post("/properties", json=body)

    assert get_field_errors(response) == {"saleDate": "sale_before_purchase"}


def test_owner_correction_moves_every_transaction(client, property_record, new_owner):
    create_transaction(client, property_record, date="2020-01-01")

    update_record(client, "properties", property_record, ownerId=new_owner["id"])

    assert get_owner_ids_by_date(client) == {"2020-01-01": new_owner["id"]}


def test_owner_correction_keeps_transaction_timestamps(client, property_record, new_owner):
    transaction = create_transaction(client, property_record)

    update_record(client, "properties", property_record, ownerId=new_owner["id"])

    assert list_live_records(client, "transactions")[0]["updatedAt"] == transaction["updatedAt"]


def test_transfer_moves_transactions_from_its_date(client, owner, property_record, new_owner):
    create_transaction(client, property_record, date="2026-05-31")
    create_transaction(client, property_record, date="2026-06-01")

    transfer_property(client, property_record, new_owner, "2026-06-01")

    expected = {"2026-05-31": owner["id"], "2026-06-01": new_owner["id"]}
    assert get_owner_ids_by_date(client) == expected


def test_late_entry_gets_the_owner_on_its_date(client, owner, property_record, new_owner):
    transferred_property = transfer_property(client, property_record, new_owner, "2026-06-01")

    transaction = create_transaction(client, transferred_property, date="2026-05-31")

    assert transaction["ownerId"] == owner["id"]
