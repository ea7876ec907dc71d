import pytest

from tests.support import (
    build_transaction,
    create_transaction,
    delete_record,
    get_field_errors,
    issue_timestamp,
    list_live_records,
    update_record,
)


@pytest.fixture
def transaction(client, property_record):
    return create_transaction(client, property_record)


def test_delete_cascades_to_children(client, property_record, transaction):
    delete_record(client, "properties", property_record)

    assert list_live_records(client, "transactions") == []


def test_repeated_delete_changes_nothing(client, transaction):
    timestamp = issue_timestamp()
    tombstone = delete_record(client, "transactions", transaction, timestamp).json()

    assert delete_record(client, "transactions", transaction, timestamp).json() == tombstone


def test_older_delete_keeps_the_record(client, transaction):
    response = delete_record(client, "transactions", transaction, "2020-01-01T00:00:00Z")

    assert response.json() == transaction


def test_older_write_does_not_restore(client, transaction):
    timestamp = issue_timestamp()
    delete_record(client, "transactions", transaction)

    update_record(client, "transactions", transaction, updatedAt=timestamp)

    assert list_live_records(client, "transactions") == []


def test_newer_write_restores_children_deleted_with_parent(client, property_record, transaction):
    delete_record(client, "properties", property_record)

    update_record(client, "properties", property_record)

    assert [row["id"] for row in list_live_records(client, "transactions")] == [transaction["id"]]


def test_restore_skips_a_child_deleted_earlier(client, property_record, transaction):
    delete_record(client, "transactions", transaction)
    delete_record(client, "properties", property_record)

    update_record(client, "properties", property_record)

    assert list_live_records(client, "transactions") == []


def test_restore_skips_a_child_that_another_phone_deleted(client, property_record, transaction):
    delete_record(client, "properties", property_record)
    delete_record(client, "transactions", transaction)

    update_record(client, "properties", property_record)

    assert list_live_records(client, "transactions") == []


def test_write_under_deleted_parent_returns_422(client, property_record):
    delete_record(client, "properties", property_record)

    response = client.post("/transactions", json=build_transaction(property_record))

    assert get_field_errors(response) == {"propertyId": "missing_reference"}
