"""API utilities and record builders that all server tests share."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from itertools import count
from uuid import uuid4
from zipfile import ZipFile

from fastapi.testclient import TestClient
from sqlalchemy import event, update

from deedbook.accounts.models import Account

NOW = datetime(2027, 1, 8, 10, tzinfo=UTC)

timestamp_counter = count(1)


def issue_timestamp():
    """Returns a timestamp greater than every one issued before."""
    return (NOW + timedelta(milliseconds=next(timestamp_counter))).isoformat()


def request_tokens(client, email="member@example.com"):
    return client.post("/auth/google", json={"idToken": f"dev:{email}"}).raise_for_status().json()


def sign_in(app, email):
    client = TestClient(app)
    client.headers["Authorization"] = f"Bearer {request_tokens(client, email)['accessToken']}"
    return client


def get_profile(client):
    return client.get("/profile").raise_for_status().json()


def set_subscription(client, status):
    client.put("/dev/subscription", json={"status": status}).raise_for_status()


def set_account_fields(services, email, **fields):
    with services.database.begin() as session:
        session.execute(update(Account).filter_by(email=email).values(**fields))


def download_export(client):
    return ZipFile(BytesIO(client.get("/account/export").raise_for_status().content))


def count_statements(engine, run_request):
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    run_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def build_record(**fields):
    return {"id": str(uuid4()), "updatedAt": issue_timestamp()} | fields


def build_owner(**fields):
    return build_record(name="Trust A", kind="trust", taxRatePct="30") | fields


def build_property(owner, **fields):
    return build_record(name="Oak House", ownerId=owner["id"], currentValue="2000000") | fields


def build_transaction(property_record, **fields):
    defaults = build_record(
        propertyId=property_record["id"],
        ownerId=property_record["ownerId"],
        date="2027-01-05",
        kind="expense",
        category="repairs",
        amount="1250.00",
    )
    return defaults | fields


def create_record(client, path, record):
    response = client.post(f"/{path}", json=record)
    assert response.status_code == 200, response.text
    return response.json()


def create_owner(client, **fields):
    return create_record(client, "owners", build_owner(**fields))


def create_property(client, owner, **fields):
    return create_record(client, "properties", build_property(owner, **fields))


def create_transaction(client, property_record, **fields):
    return create_record(client, "transactions", build_transaction(property_record, **fields))


def update_record(client, path, record, **fields):
    body = record | {"updatedAt": issue_timestamp()} | fields
    return client.put(f"/{path}/{record['id']}", json=body)


def delete_record(client, path, record, updated_at=None):
    parameters = {"updatedAt": updated_at or issue_timestamp()}
    return client.delete(f"/{path}/{record['id']}", params=parameters)


def pull_page(client, cursor="0"):
    return client.get("/sync", params={"since": cursor}).raise_for_status().json()


def list_live_records(client, collection_name):
    records = pull_page(client)["changes"][collection_name]
    return [record for record in records if record["deletedAt"] is None]


def get_field_errors(response):
    """Maps each field name in a 422 response to its error type."""
    assert response.status_code == 422, response.text
    return {error["loc"][-1]: error["type"] for error in response.json()["detail"]}


def post_media(client, content, **fields):
    return client.post("/media", files={"file": ("upload", content)}, data=fields)


def upload_media(client, content=b"photo"):
    return post_media(client, content).raise_for_status().json()["mediaId"]


def list_media_files(services):
    return [path for path in services.settings.media_directory.rglob("*") if path.is_file()]


def create_document(client, **fields):
    defaults = build_record(
        title="Lease", mediaId=str(uuid4()), mime="application/pdf", extension="pdf", sizeBytes=5
    )
    return create_record(client, "documents", defaults | fields)


def create_inspection(client, property_record, **fields):
    defaults = build_record(propertyId=property_record["id"], kind="move_in", date="2027-01-05")
    return create_record(client, "inspections", defaults | fields)


def create_inspection_item(client, inspection, **fields):
    defaults = build_record(inspectionId=inspection["id"], room="Kitchen", item="Oven and hob")
    return create_record(client, "inspection-items", defaults | fields)
