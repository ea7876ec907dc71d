import pytest

from tests.support import request_tokens


@pytest.fixture
def tokens(anonymous_client):
    return request_tokens(anonymous_client)


def get_profile(client, token):
    return client.get("/profile", headers={"Authorization": f"Bearer {token}"})


def test_second_sign_in_opens_the_same_account(anonymous_client, tokens):
    first_profile = get_profile(anonymous_client, tokens["accessToken"]).json()

    second_token = request_tokens(anonymous_client)["accessToken"]

    assert get_profile(anonymous_client, second_token).json()["userId"] == first_profile["userId"]


def test_request_without_token_returns_401(anonymous_client):
    assert anonymous_client.get("/profile").status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_profile(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_expired_access_token_returns_401(anonymous_client, services):
    services.settings.access_token_lifetime_seconds = -1

    token = request_tokens(anonymous_client)["accessToken"]

    assert get_profile(anonymous_client, token).status_code == 401


def test_refresh_issues_a_valid_access_token(anonymous_client, tokens):
    new_tokens = anonymous_client.post("/auth/refresh", json=tokens).json()

    assert get_profile(anonymous_client, new_tokens["accessToken"]).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    anonymous_client.post("/auth/refresh", json=tokens)

    assert anonymous_client.post("/auth/refresh", json=tokens).status_code == 200


def test_sign_out_revokes_the_refresh_token(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", json=tokens)

    assert anonymous_client.post("/auth/refresh", json=tokens).status_code == 401


def test_sign_out_revokes_the_access_token(anonymous_client, tokens):
    anonymous_client.post("/auth/sign-out", json=tokens)

    assert get_profile(anonymous_client, tokens["accessToken"]).status_code == 401


def test_sign_out_keeps_other_phones_signed_in(client, tokens):
    client.post("/auth/sign-out", json=tokens)

    assert client.get("/profile").status_code == 200


def test_session_cleanup_keeps_current_sessions(client):
    client.post("/dev/jobs/session-cleanup").raise_for_status()

    assert client.get("/profile").status_code == 200
