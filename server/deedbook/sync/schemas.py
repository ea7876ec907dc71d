from datetime import datetime
from typing import Annotated, Generic, Literal, TypeVar
from uuid import UUID

from fastapi import Body, Query
from pydantic import SerializeAsAny, SkipValidation

from deedbook.errors import FieldError
from deedbook.schemas import ApiModel, Timestamp

MAX_LIST_LENGTH = 500


class RecordWrite(ApiModel):
    """The fields that a phone may write. Any other field in the request is ignored."""

    id: UUID
    updated_at: Timestamp


class StoredRecord(ApiModel):
    """The fields that the server adds to every record."""

    revision: int
    deleted_at: datetime | None


WriteT = TypeVar("WriteT", bound=RecordWrite)
RecordT = TypeVar("RecordT", bound=StoredRecord)

# put_records validates each item separately, so one invalid item does not fail the list.
WriteList = Annotated[list[SkipValidation[WriteT]], Body(max_length=MAX_LIST_LENGTH)]
DeletionList = Annotated[list[RecordWrite], Body(max_length=MAX_LIST_LENGTH)]
DeletionTimestamp = Annotated[Timestamp, Query(alias="updatedAt")]


class WriteResult(ApiModel, Generic[RecordT]):
    """`superseded` means that a different write with an equal or greater updatedAt is stored."""

    status: Literal["stored", "superseded", "invalid"]
    record: RecordT | None = None
    errors: list[FieldError] = []  # noqa: RUF012


class DeletionResult(WriteResult[StoredRecord]):
    """record has every field of its collection. It is null if the id does not exist."""

    record: SerializeAsAny[StoredRecord] | None = None
