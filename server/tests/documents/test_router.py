import pytest

from tests.support import (
    build_record,
    create_document,
    create_record,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)


@pytest.fixture
def tab(client):
    return create_record(client, "vault-tabs", build_record(name="Leases"))


def test_deleting_a_tab_keeps_its_documents(client, tab):
    document = create_document(client, tabId=tab["id"])

    delete_record(client, "vault-tabs", tab).raise_for_status()

    assert list_live_records(client, "documents") == [document]


def test_document_for_a_deleted_tab_is_stored(client, tab):
    delete_record(client, "vault-tabs", tab)

    document = create_document(client, tabId=tab["id"])

    assert list_live_records(client, "documents") == [document]


def test_deleting_a_property_keeps_its_documents(client, property_record):
    document = create_document(client, propertyId=property_record["id"])

    delete_record(client, "properties", property_record).raise_for_status()

    assert list_live_records(client, "documents") == [document]


def test_rename_keeps_created_at(client):
    document = create_document(client)

    renamed = update_record(client, "documents", document, title="Signed lease").json()

    assert renamed["createdAt"] == document["createdAt"]


def test_document_cannot_refer_to_foreign_tab(other_client, tab):
    document = create_document(other_client)

    response = update_record(other_client, "documents", document, tabId=tab["id"])

    assert get_field_errors(response) == {"tabId": "missing_reference"}
