from tests.support import (
    build_property,
    build_record,
    build_transaction,
    create_owner,
    create_property,
    delete_record,
    get_field_errors,
    list_live_records,
    pull_page,
    update_record,
)


def test_pull_omits_other_accounts(other_client, property_record):
    assert not any(pull_page(other_client)["changes"].values())


def test_write_with_foreign_id_leaves_the_record_unchanged(client, other_client, owner):
    update_record(other_client, "owners", owner, name="Changed")

    assert list_live_records(client, "owners") == [owner]


def test_delete_with_foreign_id_returns_404(other_client, owner):
    assert delete_record(other_client, "owners", owner).status_code == 404


def test_property_cannot_refer_to_foreign_owner(other_client, owner):
    response = other_client.post("/properties", json=build_property(owner))

    assert get_field_errors(response) == {"ownerId": "missing_reference"}


def test_transfer_cannot_refer_to_foreign_owner(other_client, owner):
    transfers = [{"date": "2026-01-01", "previousOwnerId": owner["id"]}]
    body = build_property(create_owner(other_client), ownerTransfers=transfers)

    response = other_client.post("/properties", json=body)

    assert get_field_errors(response) == {"ownerTransfers": "missing_reference"}


def test_transaction_cannot_refer_to_foreign_owner(other_client, owner):
    own_property = create_property(other_client, create_owner(other_client))
    body = build_transaction(own_property, ownerId=owner["id"])

    response = other_client.post("/transactions", json=body)

    assert get_field_errors(response) == {"ownerId": "missing_reference"}


def test_value_history_cannot_refer_to_foreign_property(other_client, property_record):
    body = build_record(propertyId=property_record["id"], date="2027-01-01", value="1")

    response = other_client.post("/value-histories", json=body)

    assert get_field_errors(response) == {"propertyId": "missing_reference"}
