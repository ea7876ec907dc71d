"""Utilities for writing demo records through the same rules as a phone's writes."""

from datetime import date
from typing import Any
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta

from deedbook.ids import derive_id
from deedbook.sync.collection import Collection
from deedbook.sync.models import RowT
from deedbook.sync.schemas import RecordT, WriteT
from deedbook.sync.writer import AccountWriter
from deedbook.sync.writes import apply_write


def derive_demo_id(name: str) -> UUID:
    """Returns the id of the demo owner or property with this name."""
    return derive_id("demo", name)


def subtract_months(writer: AccountWriter, month_count: int, day: int = 1) -> date:
    return writer.today + relativedelta(months=-month_count, day=day)


def write_demo_record(
    writer: AccountWriter, collection: Collection[RowT, WriteT, RecordT], **fields: Any
) -> RowT:
    write = collection.write_schema(**{"id": uuid4(), "updated_at": writer.now, **fields})
    return apply_write(writer, collection, write).row
