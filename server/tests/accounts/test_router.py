import pytest

from tests.support import get_field_errors


def test_new_account_has_no_country(client):
    assert client.get("/profile").json()["country"] is None


@pytest.mark.parametrize(
    ("country", "expected"), [("GB", ("GBP", 4, 6)), ("AU", ("AUD", 7, 1)), ("NA", ("NAD", 3, 1))]
)
def test_country_sets_currency_and_tax_year(client, country, expected):
    profile = client.put("/profile", json={"country": country}).json()

    actual = (profile["currency"], profile["taxYearStartMonth"], profile["taxYearStartDay"])
    assert actual == expected


def test_explicit_currency_overrides_country_default(client):
    profile = client.put("/profile", json={"country": "GB", "currency": "EUR"}).json()

    assert profile["currency"] == "EUR"


def test_role_and_subscription_fields_are_read_only(client):
    expected = client.get("/profile").json()

    body = {"isModerator": True, "subscription": "grace", "accessUntil": "2099-01-01T00:00:00Z"}

    assert client.put("/profile", json=body).json() == expected


def test_unknown_time_zone_returns_422(client):
    assert "timeZone" in get_field_errors(client.put("/profile", json={"timeZone": "Mars/Base"}))
