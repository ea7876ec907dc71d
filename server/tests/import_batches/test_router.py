from uuid import uuid4

from tests.support import (
    build_record,
    create_record,
    create_transaction,
    delete_record,
    list_live_records,
    update_record,
)


def test_pull_returns_the_batch_as_it_was_written(client):
    previous = {"status": "pending_review", "amount": None, "platformFee": None}
    batch = build_record(
        fileName="earnings.csv",
        kind="payouts",
        createdAt="2027-01-08T10:00:00Z",
        propertyIds=[str(uuid4())],
        bookingChanges=[{"id": str(uuid4()), "amount": "900.00", "previous": previous}],
    )

    expected = create_record(client, "import-batches", batch)

    assert list_live_records(client, "importBatches") == [expected]


def test_row_imported_again_after_an_undo_belongs_to_the_new_batch(client, property_record):
    row = create_transaction(client, property_record, source="import", sourceRef=str(uuid4()))
    delete_record(client, "transactions", row)
    batch_id = str(uuid4())

    response = update_record(client, "transactions", row, sourceRef=batch_id)

    assert response.json()["sourceRef"] == batch_id


def test_live_row_stays_in_its_batch(client, property_record):
    row = create_transaction(client, property_record, source="import", sourceRef=str(uuid4()))

    response = update_record(client, "transactions", row, sourceRef=str(uuid4()))

    assert response.json()["sourceRef"] == row["sourceRef"]
