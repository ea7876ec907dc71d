import os
from datetime import timedelta

import pytest

from deedbook.database import Base
from deedbook.media.jobs import MEDIA_ID_COLUMNS, delete_unreferenced_media
from deedbook.media.storage import get_staging_directory
from tests.support import (
    NOW,
    build_record,
    create_document,
    create_inspection,
    create_inspection_item,
    create_record,
    create_transaction,
    delete_record,
    list_media_files,
    upload_media,
)


def run_cleanup(services, day_count):
    """Returns the ids of the files that remain after a run day_count days from NOW."""
    services.clock.set_now(NOW + timedelta(days=day_count))
    delete_unreferenced_media(services)
    services.clock.set_now(NOW)
    return {path.name for path in list_media_files(services)}


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(29, 1), (31, 0)])
def test_unreferenced_file_is_kept_for_30_days(client, services, day_count, expected_file_count):
    upload_media(client)

    assert len(run_cleanup(services, day_count)) == expected_file_count


def test_deleted_file_frees_its_quota(client, services):
    upload_media(client)

    run_cleanup(services, 31)

    assert client.get("/media/usage").json()["usedBytes"] == 0


def test_each_kind_of_reference_keeps_its_file(client, services, property_record):
    media_ids = [upload_media(client) for _ in range(4)]
    create_document(client, mediaId=media_ids[0])
    create_transaction(client, property_record, receiptMediaId=media_ids[1])
    create_inspection_item(
        client, create_inspection(client, property_record), photoIds=[media_ids[2]]
    )
    photo = build_record(propertyId=property_record["id"], mediaId=media_ids[3])
    create_record(client, "property-photos", photo)

    assert run_cleanup(services, 365) == set(media_ids)


def test_retention_starts_when_the_last_reference_is_deleted(client, services):
    document = create_document(client, mediaId=upload_media(client))
    run_cleanup(services, 100)
    delete_record(client, "documents", document)

    file_counts = [len(run_cleanup(services, day_count)) for day_count in (101, 130, 132)]

    assert file_counts == [1, 1, 0]


def test_foreign_reference_does_not_keep_a_file(client, other_client, services):
    create_document(other_client, mediaId=upload_media(client))

    assert run_cleanup(services, 31) == set()


def test_only_old_staged_files_are_deleted(services):
    directory = get_staging_directory(services.settings)
    directory.mkdir(parents=True)
    (directory / "in-progress").touch()
    (directory / "interrupted").touch()
    os.utime(directory / "interrupted", (0, 0))

    assert run_cleanup(services, 0) == {"in-progress"}


def test_every_table_with_a_media_column_is_scanned():
    expected_names = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(column.name.endswith(("media_id", "photo_ids")) for column in table.columns)
    }

    assert {model.__tablename__ for model in MEDIA_ID_COLUMNS} == expected_names
