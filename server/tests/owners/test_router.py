import pytest

from tests.support import (
    build_owner,
    create_owner,
    create_transaction,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)


def test_unused_owner_can_be_deleted(client, owner):
    delete_record(client, "owners", owner)

    assert list_live_records(client, "owners") == []


def test_delete_owner_with_property_returns_422(client, owner, property_record):
    assert get_field_errors(delete_record(client, "owners", owner)) == {"id": "record_in_use"}


def test_delete_owner_with_transaction_returns_422(client, property_record):
    owner = create_owner(client)
    create_transaction(client, property_record, propertyId=None, ownerId=owner["id"])

    assert get_field_errors(delete_record(client, "owners", owner)) == {"id": "record_in_use"}


def test_delete_previous_owner_returns_422(client, property_record):
    owner = create_owner(client)
    transfers = [{"date": "2026-06-01", "previousOwnerId": owner["id"]}]
    update_record(client, "properties", property_record, ownerTransfers=transfers)

    assert get_field_errors(delete_record(client, "owners", owner)) == {"id": "record_in_use"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "x" * 121),
        ("name", "a\x00b"),
        ("kind", "club"),
        ("taxRatePct", "100.1"),
        ("taxRatePct", "-1"),
        ("updatedAt", "2027-01-08T10:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_field_returns_422(client, field, value):
    response = client.post("/owners", json=build_owner(**{field: value}))

    assert list(get_field_errors(response)) == [field]
