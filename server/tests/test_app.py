import pytest

from deedbook.body_limits import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_public(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_reachability_probe_returns_204(anonymous_client):
    assert anonymous_client.head("/health").status_code == 204


def test_body_above_limit_returns_413(client):
    response = client.post("/owners", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("body", [b"{", b"[]", b'{"taxRatePct": NaN}', b'{"name": "\\ud800"}'])
def test_malformed_body_returns_422(client, body):
    assert client.post("/owners", content=body, headers=JSON_HEADERS).status_code == 422
