from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.support import (
    build_owner,
    build_transaction,
    count_statements,
    create_owner,
    get_field_errors,
    issue_timestamp,
    list_live_records,
    set_subscription,
    update_record,
)


def put_owners(client, records):
    return [result["status"] for result in client.put("/owners", json=records).json()]


def test_newer_write_is_stored(client, owner):
    update_record(client, "owners", owner, name="Trust B")

    assert list_live_records(client, "owners")[0]["name"] == "Trust B"


def test_older_write_returns_the_stored_record(client, owner):
    response = update_record(client, "owners", owner, name="B", updatedAt="2020-01-01T00:00:00Z")

    assert response.json() == owner


def test_repeated_write_keeps_the_revision(client, owner):
    assert client.put(f"/owners/{owner['id']}", json=owner).json()["revision"] == owner["revision"]


def test_post_never_changes_a_live_record(client, owner):
    body = owner | {"name": "Trust B", "updatedAt": issue_timestamp()}

    assert client.post("/owners", json=body).json() == owner


def test_body_id_must_match_path_id(client):
    response = client.put(f"/owners/{uuid4()}", json=build_owner())

    assert get_field_errors(response) == {"id": "id_mismatch"}


def test_concurrent_writes_take_distinct_revisions(client):
    with ThreadPoolExecutor(8) as executor:
        owners = list(executor.map(lambda _: create_owner(client), range(16)))

    assert sorted(owner["revision"] for owner in owners) == list(range(1, 17))


def test_list_stores_valid_records_beside_invalid_ones(client):
    statuses = put_owners(client, [build_owner(), build_owner(name=" "), 7, build_owner()])

    assert statuses == ["stored", "invalid", "invalid", "stored"]


def test_list_reports_a_repeated_write_as_stored(client):
    record = build_owner()
    put_owners(client, [record])

    assert put_owners(client, [record]) == ["stored"]


def test_list_reports_a_different_write_with_equal_timestamp_as_superseded(client, owner):
    assert put_owners(client, [owner | {"name": "Trust B"}]) == ["superseded"]


def test_list_applies_two_writes_to_one_record_in_order(client):
    record = build_owner()

    put_owners(client, [record, record | {"name": "Trust B", "updatedAt": issue_timestamp()}])

    assert [owner["name"] for owner in list_live_records(client, "owners")] == ["Trust B"]


def test_list_above_500_records_returns_422(client):
    assert client.put("/owners", json=[build_owner() for _ in range(501)]).status_code == 422


def test_list_statement_count_is_independent_of_its_length(client, engine, property_record):
    def put_transactions(record_count):
        records = [build_transaction(property_record) for _ in range(record_count)]
        client.put("/transactions", json=records).raise_for_status()

    expected_count = count_statements(engine, lambda: put_transactions(2))

    assert count_statements(engine, lambda: put_transactions(200)) == expected_count


def test_write_without_subscription_returns_402(client):
    set_subscription(client, "none")

    assert client.post("/owners", json=build_owner()).status_code == 402
