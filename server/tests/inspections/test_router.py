from uuid import uuid4

import pytest

from tests.support import (
    create_inspection,
    create_inspection_item,
    delete_record,
    get_field_errors,
    list_live_records,
    update_record,
)


@pytest.fixture
def inspection(client, property_record):
    return create_inspection(client, property_record)


@pytest.fixture
def item(client, inspection):
    return create_inspection_item(client, inspection, photoIds=[str(uuid4()), str(uuid4())])


@pytest.fixture
def completed(client, inspection, item):
    return update_record(client, "inspections", inspection, status="completed").json()


def test_condition_is_unset_by_default(item):
    assert item["condition"] is None


def test_pull_returns_an_item_with_its_photo_ids(client, item):
    assert list_live_records(client, "inspectionItems") == [item]


def test_completed_inspection_refuses_an_item_edit(client, item, completed):
    response = update_record(client, "inspection-items", item, condition="poor")

    assert get_field_errors(response) == {"inspectionId": "inspection_completed"}


def test_completed_inspection_refuses_an_item_delete(client, item, completed):
    response = delete_record(client, "inspection-items", item)

    assert get_field_errors(response) == {"inspectionId": "inspection_completed"}


def test_edit_from_a_stale_draft_does_not_reopen_an_inspection(client, inspection, completed):
    response = update_record(client, "inspections", inspection, tenantLabel="Unit 2")

    assert get_field_errors(response) == {"status": "inspection_completed"}


def test_reopened_inspection_accepts_an_item_edit(client, item, completed):
    update_record(client, "inspections", completed, status="draft")

    assert update_record(client, "inspection-items", item, condition="poor").status_code == 200


def test_restoring_a_completed_inspection_restores_its_items(client, item, completed):
    delete_record(client, "inspections", completed).raise_for_status()

    update_record(client, "inspections", completed)

    assert [row["id"] for row in list_live_records(client, "inspectionItems")] == [item["id"]]


def test_deleting_a_property_deletes_its_inspection_items(client, property_record, completed):
    delete_record(client, "properties", property_record)

    assert list_live_records(client, "inspectionItems") == []
