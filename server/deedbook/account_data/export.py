from collections.abc import Iterator
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from deedbook.account_data.files import generate_file_entries
from deedbook.account_data.zip_stream import ZipEntry
from deedbook.accounts.models import Account
from deedbook.accounts.service import build_profile
from deedbook.advisor.models import AdvisorMessage
from deedbook.advisor.schemas import AdvisorMessageRecord
from deedbook.community.models import Post
from deedbook.community.schemas import PostRecord
from deedbook.schemas import ApiModel
from deedbook.services import Services
from deedbook.sync.registry import COLLECTIONS

PAGE_SIZE = 2000


def generate_export_entries(services: Services, account: Account) -> Iterator[ZipEntry]:
    yield ZipEntry("profile.json", [encode_json(build_profile(account, services.clock.get_now()))])
    for name, collection in COLLECTIONS.items():
        model = collection.model
        is_live = (model.user_id == account.id) & model.deleted_at.is_(None)
        pages = read_pages(
            services, select(model).where(is_live), model.id, collection.record_schema
        )
        yield ZipEntry(f"records/{name}.json", encode_json_array(pages))
    yield from generate_file_entries(services, account.id)

    posts = select(Post).filter_by(author_id=account.id)
    is_comment = Post.post_id.is_not(None)
    for name, condition in [("posts", ~is_comment), ("comments", is_comment)]:
        pages = read_pages(services, posts.where(condition), Post.sequence, PostRecord)
        yield ZipEntry(f"community/{name}.json", encode_json_array(pages))

    messages = select(AdvisorMessage).filter_by(user_id=account.id)
    pages = read_pages(services, messages, AdvisorMessage.sequence, AdvisorMessageRecord)
    yield ZipEntry("advisor/messages.json", encode_json_array(pages))


def read_pages(
    services: Services,
    rows_query: Select[Any],
    sort_key: InstrumentedAttribute[Any],
    schema: type[ApiModel],
) -> Iterator[list[ApiModel]]:
    """Each page has its own transaction, so a slow download holds no database connection."""
    first_page_query = rows_query.order_by(sort_key).limit(PAGE_SIZE)
    query = first_page_query
    while True:
        with services.database.begin() as session:
            rows = session.scalars(query).all()
        if not rows:
            return
        yield [schema.model_validate(row) for row in rows]
        query = first_page_query.where(sort_key > getattr(rows[-1], sort_key.key))


def encode_json(record: ApiModel) -> bytes:
    return record.model_dump_json(by_alias=True).encode()


def encode_json_array(pages: Iterator[list[ApiModel]]) -> Iterator[bytes]:
    yield b"["
    for index, records in enumerate(pages):
        yield (b",\n" if index > 0 else b"\n") + b",\n".join(map(encode_json, records))
    yield b"\n]\n"
