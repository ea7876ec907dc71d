"""Reads one page of an account's changes as column rows, without ORM or Pydantic objects."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import create_model
from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    FromClause,
    Numeric,
    Text,
    Uuid,
    bindparam,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.accounts.schemas import Profile
from deedbook.accounts.service import build_profile
from deedbook.schemas import ApiModel
from deedbook.services import Services
from deedbook.sync.cursor import format_cursor, parse_cursor, read_epoch
from deedbook.sync.registry import COLLECTIONS

PAGE_SIZE = 5000

CHANGES_FIELDS: dict[str, Any] = {
    name: list[collection.record_schema]  # type: ignore[name-defined]
    for name, collection in COLLECTIONS.items()
}
Changes = create_model("Changes", **CHANGES_FIELDS)


class SyncPage(ApiModel):
    """Documents the value that read_page returns."""

    changes: Changes
    cursor: str
    has_more: bool
    revision: int
    profile: Profile


def read_page(services: Services, account: Account, cursor: str) -> dict[str, Any]:
    """Returns no row above account.revision, which was read before any row."""
    with services.database.begin() as session:
        epoch = read_epoch(session)
        since_revision = parse_cursor(cursor, epoch, account.revision)
        changes, page_revision = read_changes(session, account.id, since_revision, account.revision)
    return {
        "changes": changes,
        "cursor": format_cursor(epoch, page_revision),
        "hasMore": page_revision < account.revision,
        "revision": page_revision,
        "profile": build_profile(account, services.clock.get_now()),
    }


def read_changes(
    session: Session, account_id: UUID, since_revision: int, until_revision: int
) -> tuple[dict[str, list[dict[str, Any]]], int]:
    """Returns up to PAGE_SIZE records by collection name, and the revision that they reach."""
    changes: dict[str, list[dict[str, Any]]] = {name: [] for name in COLLECTIONS}
    if since_revision == until_revision:
        return changes, until_revision

    connection = session.connection()
    parameters = {"account_id": account_id, "since": since_revision, "until": until_revision}
    summaries = connection.execute(build_summary_query(), parameters | {"limit": PAGE_SIZE}).all()
    if sum(summary.row_count for summary in summaries) == PAGE_SIZE:
        until_revision = max(summary.last_revision for summary in summaries)

    for summary in summaries:
        query = build_records_query(summary.name)
        result = connection.execute(query, parameters | {"until": until_revision})
        field_names = list(result.keys())
        changes[summary.name] = [dict(zip(field_names, row, strict=True)) for row in result.all()]
    return changes, until_revision


@cache
def build_summary_query() -> Executable:
    """Selects the row count and last revision of each collection within the next page."""
    revision_queries = [
        select(literal(name).label("name"), collection.model.user_id, collection.model.revision)
        for name, collection in COLLECTIONS.items()
    ]
    rows = union_all(*revision_queries).subquery()
    page = (
        select(rows)
        .where(build_range_condition(rows))
        .order_by(rows.c.revision)
        .limit(bindparam("limit"))
        .subquery()
    )
    return select(
        page.c.name,
        func.count().label("row_count"),
        func.max(page.c.revision).label("last_revision"),
    ).group_by(page.c.name)


@cache
def build_records_query(collection_name: str) -> Executable:
    collection = COLLECTIONS[collection_name]
    model = collection.model
    columns = [
        select_json_value(getattr(model, name)).label(field.alias)
        for name, field in collection.record_schema.model_fields.items()
    ]
    return select(*columns).where(build_range_condition(model.__table__)).order_by(model.revision)


def select_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """These types' text is already their JSON value, and reading text builds no Python object."""
    return column.cast(Text) if isinstance(column.type, Uuid | Numeric | Date) else column


def build_range_condition(rows: FromClause) -> ColumnElement[bool]:
    return (
        (rows.c.user_id == bindparam("account_id"))
        & (rows.c.revision > bindparam("since"))
        & (rows.c.revision <= bindparam("until"))
    )
