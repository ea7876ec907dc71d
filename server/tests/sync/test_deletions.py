from deedbook.sync.schemas import MAX_LIST_LENGTH
from tests.support import (
    build_record,
    create_owner,
    create_transaction,
    list_live_records,
    pull_page,
)


def post_deletions(client, collection_name, records, **fields):
    deletions = [build_record(id=record["id"], **fields) for record in records]
    return client.post(f"/sync/deletions/{collection_name}", json=deletions)


def list_statuses(response):
    return [result["status"] for result in response.raise_for_status().json()]


def test_deletions_return_the_tombstones_that_a_pull_returns(client, property_record):
    transactions = [create_transaction(client, property_record) for _ in range(2)]

    results = post_deletions(client, "transactions", transactions).json()

    assert list_live_records(client, "transactions") == []
    assert [result["record"] for result in results] == pull_page(client)["changes"]["transactions"]


def test_refused_deletion_does_not_affect_the_others(client, owner, property_record):
    response = post_deletions(client, "owners", [owner, create_owner(client)])

    assert list_statuses(response) == ["invalid", "stored"]


def test_deletion_older_than_the_record_is_superseded(client, owner):
    response = post_deletions(client, "owners", [owner], updatedAt="2020-01-01T00:00:00Z")

    assert list_statuses(response) == ["superseded"]


def test_another_accounts_id_is_treated_as_absent(client, other_client, owner):
    results = post_deletions(other_client, "owners", [owner]).json()

    assert results == [{"status": "stored", "record": None, "errors": []}]
    assert list_live_records(client, "owners") == [owner]


def test_unknown_collection_returns_404(client):
    assert post_deletions(client, "accounts", []).status_code == 404


def test_list_above_the_limit_returns_422(client, owner):
    assert post_deletions(client, "owners", [owner] * (MAX_LIST_LENGTH + 1)).status_code == 422
