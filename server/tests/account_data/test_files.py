from deedbook.account_data.files import CHUNK_BYTES
from tests.support import (
    build_record,
    create_document,
    create_inspection,
    create_inspection_item,
    create_record,
    create_transaction,
    download_export,
    list_media_files,
    upload_media,
)


def read_exported_files(client):
    archive = download_export(client)
    return {path: archive.read(path) for path in archive.namelist() if path.startswith("files/")}


def test_export_has_a_document_of_several_chunks(client):
    content = b"lease" * CHUNK_BYTES
    media_id = create_document(client, mediaId=upload_media(client, content))["mediaId"]

    assert read_exported_files(client) == {f"files/documents/Lease {media_id}.pdf": content}


def test_export_sorts_files_by_their_use(client, property_record):
    receipt_id, item_photo_id, cover_id, unused_id = (upload_media(client) for _ in range(4))
    create_transaction(
        client, property_record, receiptMediaId=receipt_id, receiptMime="application/pdf"
    )
    inspection = create_inspection(client, property_record)
    create_inspection_item(client, inspection, photoIds=[item_photo_id])
    cover = build_record(propertyId=property_record["id"], mediaId=cover_id)
    create_record(client, "property-photos", cover)

    assert set(read_exported_files(client)) == {
        f"files/receipts/2027-01-05 {receipt_id}.pdf",
        f"files/inspection-photos/Kitchen Oven and hob {item_photo_id}.jpg",
        f"files/property-photos/{cover_id}.jpg",
        f"files/unused/{unused_id}",
    }


def test_title_with_path_characters_stays_one_file_name(client):
    media_id = upload_media(client)
    create_document(client, mediaId=media_id, title="../Café lease: 2026/27", extension="")

    assert set(read_exported_files(client)) == {f"files/documents/Café lease 2026 27 {media_id}"}


def test_export_omits_a_foreign_file_that_a_record_refers_to(client, other_client):
    create_document(other_client, mediaId=upload_media(client))

    assert read_exported_files(other_client) == {}


def test_deletion_removes_only_that_accounts_files(client, other_client, services):
    upload_media(client)
    kept_id = upload_media(other_client)

    client.delete("/account").raise_for_status()

    assert [path.name for path in list_media_files(services)] == [kept_id]
