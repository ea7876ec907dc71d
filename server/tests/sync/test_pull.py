from deedbook.sync import pull
from deedbook.sync.cursor import advance_epoch
from tests.support import create_owner, create_transaction, pull_page


def test_pulled_record_equals_the_write_response(client, property_record):
    assert pull_page(client)["changes"]["properties"] == [property_record]


def test_page_matches_its_documented_schema(client, property_record):
    page = pull_page(client)

    assert pull.SyncPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_pull_omits_records_at_or_below_the_cursor(client, owner):
    cursor = pull_page(client)["cursor"]

    assert pull_page(client, cursor)["changes"]["owners"] == []


def test_late_write_with_old_timestamp_reaches_a_synced_phone(client, owner):
    cursor = pull_page(client)["cursor"]

    late_owner = create_owner(client, updatedAt="2020-01-01T00:00:00Z")

    assert pull_page(client, cursor)["changes"]["owners"] == [late_owner]


def test_pages_deliver_each_revision_once(client, property_record, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 3)
    for _ in range(5):
        create_transaction(client, property_record)

    pages = [pull_page(client)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(client, pages[-1]["cursor"]))

    revisions = [
        sorted(record["revision"] for records in page["changes"].values() for record in records)
        for page in pages
    ]
    assert revisions == [[1, 2, 3], [4, 5, 6], [7]]


def test_cursor_of_previous_epoch_returns_409(client, services):
    cursor = pull_page(client)["cursor"]
    with services.database.begin() as session:
        advance_epoch(session)

    assert client.get("/sync", params={"since": cursor}).status_code == 409


def test_malformed_cursor_returns_422(client):
    assert client.get("/sync", params={"since": "2027-01-01"}).status_code == 422


def test_page_is_gzipped(client, property_record):
    assert client.get("/sync").headers["Content-Encoding"] == "gzip"
