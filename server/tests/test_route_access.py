"""Generated from the route table, so a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel, to_snake

from deedbook.routes import api_router
from deedbook.sync.references import list_parent_references
from deedbook.sync.registry import COLLECTIONS
from dev.demo.seed import INVESTOR_EMAIL, create_account, seed_records
from tests.support import issue_timestamp, pull_page, sign_in

PUBLIC_PATHS = {"/health", "/auth/google", "/auth/refresh", "/auth/sign-out"}
PATHS = get_openapi(title="", version="1", routes=api_router.routes)["paths"]
ROUTES = [(method, path) for path in PATHS if path not in PUBLIC_PATHS for method in PATHS[path]]


def fill_path(path, record_id):
    return re.sub(r"\{\w+\}", str(record_id), path)


def get_collection_path(name):
    return "/" + to_snake(name).replace("_", "-")


@pytest.fixture
def investor_client(app, services):
    seed_records(services, create_account(services, INVESTOR_EMAIL, access_days=365))
    return sign_in(app, INVESTOR_EMAIL)


@pytest.fixture
def investor_records(investor_client):
    """One record of each collection."""
    return {name: records[0] for name, records in pull_page(investor_client)["changes"].items()}


def request_every_route(client, investor_records):
    record_ids = [record["id"] for record in investor_records.values()]
    record_ids.append(investor_records["documents"]["mediaId"])
    urls = {
        (method, fill_path(path, record_id)) for method, path in ROUTES for record_id in record_ids
    }
    # Deleting the caller's account would make every later request a 401.
    for method, url in urls - {("delete", "/account")}:
        yield url, client.request(method, url, params={"updatedAt": issue_timestamp()})


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_needs_a_token(anonymous_client, method, path):
    assert anonymous_client.request(method, fill_path(path, uuid4())).status_code == 401


def test_no_route_accepts_another_accounts_id(other_client, investor_records):
    responses = request_every_route(other_client, investor_records)

    assert [url for url, response in responses if url not in PATHS and response.is_success] == []


def test_no_route_lists_another_accounts_records(other_client, investor_records):
    private_values = [INVESTOR_EMAIL, *(record["id"] for record in investor_records.values())]

    responses = request_every_route(other_client, investor_records)

    text = "".join(response.text for _, response in responses if response.is_success)
    assert [value for value in private_values if value in text] == []


def test_no_write_changes_another_accounts_records(other_client, investor_client, investor_records):
    expected = pull_page(investor_client)

    list(request_every_route(other_client, investor_records))
    for name, record in investor_records.items():
        other_client.put(
            get_collection_path(name), json=[record | {"updatedAt": "2030-01-01T00:00:00Z"}]
        ).raise_for_status()

    assert pull_page(investor_client) == expected


def test_no_record_can_refer_to_another_accounts_record(other_client, investor_records):
    children = {
        name: record
        for name, record in investor_records.items()
        if any(
            record[to_camel(reference.column_name)]
            for reference in list_parent_references(COLLECTIONS[name].model)
        )
    }

    statuses = {
        name: other_client.post(get_collection_path(name), json=record).status_code
        for name, record in children.items()
    }

    assert statuses == dict.fromkeys(children, 422)
