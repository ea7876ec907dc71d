import hmac
import json
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support import NOW, build_owner, get_field_errors, get_profile


def encode_event(client, **fields):
    defaults = {
        "userId": get_profile(client)["userId"],
        "occurredAt": "2027-01-08T09:00:00Z",
        "accessUntil": "2028-01-08T00:00:00Z",
    }
    return json.dumps(defaults | fields).encode()


def sign_body(client, body):
    secret = client.app.state.services.settings.billing_event_secret.get_secret_value()
    return hmac.new(secret.encode(), body, "sha256").hexdigest()


def post_event(client, body, signature=None):
    headers = {
        "Content-Type": "application/json",
        "Billing-Signature": sign_body(client, body) if signature is None else signature,
    }
    return client.post("/billing/events", content=body, headers=headers)


@pytest.fixture
def lapsed_client(client, services):
    services.clock.set_now(NOW + timedelta(days=30))
    return client


@pytest.mark.parametrize(
    ("day_count", "expected"), [(13, ("active", 200)), (15, ("grace", 200)), (22, ("none", 402))]
)
def test_trial_is_followed_by_grace_and_then_402(client, services, day_count, expected):
    services.clock.set_now(NOW + timedelta(days=day_count))

    response = client.post("/owners", json=build_owner())

    assert (get_profile(client)["subscription"], response.status_code) == expected


def test_checkout_url_names_the_account(lapsed_client):
    url = lapsed_client.get("/billing/checkout").json()["url"]

    assert url.endswith(f"reference={get_profile(lapsed_client)['userId']}")


def test_signed_event_grants_access(lapsed_client):
    post_event(lapsed_client, encode_event(lapsed_client))

    profile = get_profile(lapsed_client)
    assert (profile["subscription"], profile["isTrial"]) == ("active", False)


@pytest.mark.parametrize("signature", ["", "0" * 64, "é".encode("latin-1")])
def test_forged_event_is_refused(lapsed_client, signature):
    response = post_event(lapsed_client, encode_event(lapsed_client), signature)

    assert (response.status_code, get_profile(lapsed_client)["subscription"]) == (401, "none")


def test_signature_of_another_event_is_refused(client, other_client):
    signature = sign_body(client, encode_event(other_client))

    assert post_event(client, encode_event(client), signature).status_code == 401


def test_replayed_event_does_not_undo_a_refund(lapsed_client):
    purchase = encode_event(lapsed_client)
    refunded_at = "2027-01-09T00:00:00Z"
    refund = encode_event(lapsed_client, occurredAt=refunded_at, accessUntil=refunded_at)

    for body in (purchase, refund, purchase):
        post_event(lapsed_client, body).raise_for_status()

    assert get_profile(lapsed_client)["subscription"] == "none"


def test_future_event_returns_422(client):
    response = post_event(client, encode_event(client, occurredAt="2030-01-01T00:00:00Z"))

    assert get_field_errors(response) == {"occurredAt": "future_timestamp"}


def test_event_for_unknown_account_returns_404(client):
    assert post_event(client, encode_event(client, userId=str(uuid4()))).status_code == 404
