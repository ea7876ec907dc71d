import pytest

from tests.support import (
    build_transaction,
    create_property,
    create_transaction,
    get_field_errors,
    update_record,
)


def test_currency_defaults_to_the_property(client, owner):
    property_record = create_property(client, owner, currency="EUR")

    assert create_transaction(client, property_record)["currency"] == "EUR"


def test_property_is_optional(client, property_record):
    assert create_transaction(client, property_record, propertyId=None)["propertyId"] is None


def test_date_exactly_one_year_ahead_is_stored(client, property_record):
    assert create_transaction(client, property_record, date="2028-01-08")["date"] == "2028-01-08"


def test_source_cannot_be_changed(client, property_record):
    transaction = create_transaction(client, property_record)

    response = update_record(client, "transactions", transaction, source="booking")

    assert response.json()["source"] == "manual"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "0"),
        ("amount", "-5"),
        ("amount", "1.005"),
        ("amount", "NaN"),
        ("amount", "1e30"),
        ("date", "2028-01-09"),
        ("date", "2027-02-29"),
        ("currency", "EUR"),
        ("source", "auto_monthly"),
        ("note", "x" * 1001),
    ],
)
def test_invalid_field_returns_422(client, property_record, field, value):
    body = build_transaction(property_record, **{field: value})

    assert list(get_field_errors(client.post("/transactions", json=body))) == [field]
