import pytest

from tests.support import (
    build_record,
    create_record,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)


def build_goal(**fields):
    return build_record(metric="equity", target="6000000", targetDate="2039-12-31") | fields


def create_goal(client, **fields):
    return create_record(client, "goals", build_goal(**fields))


def test_pull_returns_the_stored_goal(client):
    goal = create_goal(client)

    assert list_live_records(client, "goals") == [goal]


def test_currency_defaults_to_the_profile_currency(client):
    client.put("/profile", json={"currency": "GBP"})

    assert create_goal(client)["currency"] == "GBP"


def test_start_date_defaults_to_today(client):
    assert create_goal(client)["startDate"] == "2027-01-08"


def test_update_without_start_date_keeps_the_stored_date(client):
    goal = create_goal(client, startDate="2026-03-01")

    response = update_record(client, "goals", goal, startDate=None)

    assert response.json()["startDate"] == "2026-03-01"


def test_start_value_can_be_negative(client):
    assert create_goal(client, startValue="-1282.5")["startValue"] == "-1282.50"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"metric": "yield"}, "metric"),
        ({"target": "-1"}, "target"),
        ({"metric": "property_count", "target": "2.5"}, "target"),
        ({"targetDate": "2029-02-30"}, "targetDate"),
        ({"startValue": "-100000000000"}, "startValue"),
    ],
)
def test_invalid_field_returns_422(client, fields, expected_field):
    response = client.post("/goals", json=build_goal(**fields))

    assert list(get_field_errors(response)) == [expected_field]


def test_deleted_goal_is_not_live(client):
    delete_record(client, "goals", create_goal(client))

    assert list_live_records(client, "goals") == []
