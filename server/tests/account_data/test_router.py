import json

from sqlalchemy import delete, func, select

from deedbook.account_data import export
from deedbook.accounts.models import Account
from deedbook.database import Base
from deedbook.sync.cursor import advance_epoch
from deedbook.sync.registry import COLLECTIONS
from tests.auto_post.support import create_posting_property, run_auto_post
from tests.community.support import create_comment, create_post
from tests.recurring_bills.support import create_bill
from tests.support import (
    create_owner,
    create_transaction,
    download_export,
    list_live_records,
    request_tokens,
    set_subscription,
)


def read_exported_records(client, collection_name):
    return json.loads(download_export(client).read(f"records/{collection_name}.json"))


def test_export_has_the_profile_and_every_collection(client):
    expected_paths = {
        "profile.json",
        "advisor/messages.json",
        "community/comments.json",
        "community/posts.json",
        *(f"records/{name}.json" for name in COLLECTIONS),
    }

    assert set(download_export(client).namelist()) == expected_paths


def test_export_has_each_record_once_across_pages(monkeypatch, client, property_record):
    monkeypatch.setattr(export, "PAGE_SIZE", 2)
    records = [create_transaction(client, property_record, note="Café") for _ in range(5)]

    expected_records = sorted(records, key=lambda record: record["id"])
    assert read_exported_records(client, "transactions") == expected_records


def test_export_omits_other_accounts(other_client, owner):
    assert read_exported_records(other_client, "owners") == []


def test_export_needs_no_subscription(client, owner):
    set_subscription(client, "none")

    assert read_exported_records(client, "owners") == [owner]


def test_deletion_removes_every_row(client, engine):
    create_bill(client, create_posting_property(client))
    run_auto_post(client)

    client.delete("/account").raise_for_status()

    with engine.connect() as connection:
        for table in Base.metadata.sorted_tables:
            if table.foreign_keys or table.name == "accounts":
                assert connection.scalar(select(func.count()).select_from(table)) == 0, table.name


def test_deletion_revokes_tokens(client):
    other_phone_tokens = request_tokens(client)

    client.delete("/account")

    assert client.get("/profile").status_code == 401
    assert client.post("/auth/refresh", json=other_phone_tokens).status_code == 401


def read_refresh_refusal(client, tokens):
    return client.post("/auth/refresh", json=tokens).json()["detail"]


def test_refresh_reports_the_deletion_to_another_phone(client):
    other_phone_tokens = request_tokens(client)

    client.delete("/account")

    assert read_refresh_refusal(client, other_phone_tokens) == "account_deleted"


def test_refresh_after_sign_out_reports_no_deletion(client):
    tokens = request_tokens(client)

    client.post("/auth/sign-out", json=tokens)

    assert read_refresh_refusal(client, tokens) != "account_deleted"


def test_account_that_a_restored_database_lacks_is_not_reported_as_deleted(client, services):
    tokens = request_tokens(client)

    with services.database.begin() as session:
        session.execute(delete(Account))
        advance_epoch(session)

    assert read_refresh_refusal(client, tokens) != "account_deleted"


def test_deletion_keeps_other_accounts(client, other_client):
    owner = create_owner(other_client)

    client.delete("/account")

    assert list_live_records(other_client, "owners") == [owner]


def test_export_has_only_own_posts_and_comments(client, other_client):
    create_post(client, "Own post")
    create_comment(client, create_post(other_client), "Own comment")

    archive = download_export(client)

    for name, expected_body in [("posts", "Own post"), ("comments", "Own comment")]:
        records = json.loads(archive.read(f"community/{name}.json"))
        assert [record["body"] for record in records] == [expected_body]


def test_export_has_only_own_advisor_messages(client, other_client):
    for member in [client, other_client]:
        member.post("/advisor", json={"text": "How is a trust taxed?"})

    messages = json.loads(download_export(client).read("advisor/messages.json"))

    assert [message["role"] for message in messages] == ["user", "assistant"]
