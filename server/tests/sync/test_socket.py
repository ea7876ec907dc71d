import pytest
from fastapi import WebSocketDisconnect

from tests.support import build_owner, create_owner, request_tokens


@pytest.fixture
def socket(anonymous_client):
    with anonymous_client, anonymous_client.websocket_connect("/sync/events") as socket:
        yield socket


def test_socket_first_receives_the_current_revision(client, owner, socket):
    socket.send_json(request_tokens(client))

    assert socket.receive_json() == {"revision": owner["revision"]}


def test_socket_receives_only_its_own_accounts_writes(client, other_client, owner, socket):
    socket.send_json(request_tokens(client))
    revision = socket.receive_json()["revision"]
    for _ in range(3):
        create_owner(other_client)

    client.put("/owners", json=[build_owner() for _ in range(9)])

    while revision == owner["revision"]:
        revision = socket.receive_json()["revision"]
    assert revision == 10


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "not JSON"])
def test_socket_closes_without_a_valid_token(socket, message):
    socket.send_text(message)

    with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 1008):
        socket.receive_json()
