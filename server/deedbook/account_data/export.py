from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import select

from deedbook.account_data.files import generate_file_entries
from deedbook.account_data.zip_stream import ZipEntry
from deedbook.accounts.models import Account
from deedbook.accounts.service import build_profile
from deedbook.schemas import ApiModel
from deedbook.services import Services
from deedbook.sync.collection import Collection
from deedbook.sync.registry import COLLECTIONS

PAGE_SIZE = 2000


def generate_export_entries(services: Services, account: Account) -> Iterator[ZipEntry]:
    yield ZipEntry("profile.json", [encode_json(build_profile(account, services.clock.get_now()))])
    for name, collection in COLLECTIONS.items():
        pages = read_record_pages(services, account.id, collection)
        yield ZipEntry(f"records/{name}.json", encode_json_array(pages))
    yield from generate_file_entries(services, account.id)


def read_record_pages(
    services: Services, account_id: UUID, collection: Collection[Any, Any, Any]
) -> Iterator[list[ApiModel]]:
    """Each page has its own transaction, so a slow download holds no database connection."""
    model = collection.model
    first_page_query = (
        select(model)
        .where(model.user_id == account_id, model.deleted_at.is_(None))
        .order_by(model.id)
        .limit(PAGE_SIZE)
    )
    query = first_page_query
    while True:
        with services.database.begin() as session:
            rows = session.scalars(query).all()
        if not rows:
            return
        yield [collection.record_schema.model_validate(row) for row in rows]
        query = first_page_query.where(model.id > rows[-1].id)


def encode_json(record: ApiModel) -> bytes:
    return record.model_dump_json(by_alias=True).encode()


def encode_json_array(pages: Iterator[list[ApiModel]]) -> Iterator[bytes]:
    yield b"["
    for index, records in enumerate(pages):
        yield (b",\n" if index > 0 else b"\n") + b",\n".join(map(encode_json, records))
    yield b"\n]\n"
