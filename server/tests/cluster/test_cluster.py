import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import httpx
from sqlalchemy import text
from websockets.sync.client import connect

from tests.calendar_links.support import create_link
from tests.support import (
    build_owner,
    create_owner,
    create_property,
    list_live_records,
    set_subscription,
)

WRITE_COUNT = 200
MESSAGE_TIMEOUT_SECONDS = 20


def get_access_token(server):
    return server.client.headers["Authorization"].removeprefix("Bearer ")


@contextmanager
def open_socket(server):
    with connect(str(server.client.base_url.copy_with(scheme="ws", path="/sync/events"))) as socket:
        socket.send(json.dumps({"accessToken": get_access_token(server)}))
        socket.recv(MESSAGE_TIMEOUT_SECONDS)
        yield socket


def receive_revision(socket, min_revision):
    revision = 0
    while revision < min_revision:
        revision = json.loads(socket.recv(MESSAGE_TIMEOUT_SECONDS))["revision"]
    return revision


def write_during_fault(server, cause_fault):
    """Sends concurrent writes, calls cause_fault among them, and returns the acknowledged ids."""

    def write_owner(index):
        if index == WRITE_COUNT // 4:
            cause_fault()
        with suppress(httpx.HTTPError):
            return server.client.post("/owners", json=build_owner()).raise_for_status().json()["id"]

    with ThreadPoolExecutor(8) as executor:
        return set(executor.map(write_owner, range(WRITE_COUNT))) - {None}


def list_owner_ids(server):
    return {owner["id"] for owner in list_live_records(server.client, "owners")}


def terminate_connections(engine):
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'"
            )
        )


def test_write_to_one_process_reaches_a_socket_on_the_other(servers):
    with open_socket(servers[1]) as socket:
        revision = create_owner(servers[0].client)["revision"]

        assert receive_revision(socket, revision) == revision


def test_job_started_on_both_processes_posts_once(servers):
    client = servers[0].client
    set_subscription(client, "active")
    client.put("/dev/clock", json={"now": "2027-01-08T10:00:00Z"})
    create_property(client, create_owner(client), autoPostMonthly=True, monthlyRent="15000")
    for server in servers:
        server.client.put("/dev/clock", json={"now": "2027-02-01T10:00:00Z"})

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda server: server.client.post("/dev/jobs/auto-post"), servers))

    assert len(list_live_records(client, "transactions")) == 1


def test_killed_process_loses_no_acknowledged_write(servers):
    acknowledged_ids = write_during_fault(servers[0], servers[0].process.kill)
    acknowledged_ids.add(create_owner(servers[1].client)["id"])

    assert 1 < len(acknowledged_ids) < WRITE_COUNT
    assert acknowledged_ids <= list_owner_ids(servers[1])


def test_terminated_database_connections_lose_no_acknowledged_write(servers, engine):
    acknowledged_ids = write_during_fault(servers[0], lambda: terminate_connections(engine))
    acknowledged_ids.add(create_owner(servers[0].client)["id"])

    assert acknowledged_ids <= list_owner_ids(servers[1])


def test_socket_recovers_from_terminated_database_connections(servers, engine):
    with open_socket(servers[1]) as socket:
        terminate_connections(engine)

        revision = create_owner(servers[0].client)["revision"]

        assert receive_revision(socket, revision) == revision


def test_request_log_holds_no_secret(servers):
    server = servers[0]
    property_record = create_property(server.client, create_owner(server.client))
    link = create_link(server.client, property_record, "secret-feed")
    with open_socket(server):
        server.client.post(f"/calendar-links/{link['id']}/sync")

    log = server.log_path.read_text()

    assert "POST /calendar-links" in log
    assert [secret for secret in ("secret-feed", get_access_token(server)) if secret in log] == []
