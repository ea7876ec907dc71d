"""The write operations behind every collection's routes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from pydantic import ValidationError

from deedbook.auth.dependencies import SubscribedAccount
from deedbook.errors import InvalidFieldError, NotFoundError, build_field_errors
from deedbook.services import Services, ServicesDep
from deedbook.sync.collection import Collection
from deedbook.sync.models import RowT
from deedbook.sync.schemas import DeletionResult, RecordT, RecordWrite, WriteResult, WriteT
from deedbook.sync.transaction import begin_write
from deedbook.sync.writes import (
    WriteOutcome,
    apply_create,
    apply_delete,
    apply_write,
    preload_writes,
)


@dataclass(frozen=True)
class AccountRecords:
    """Each method commits one database transaction and returns what is then stored."""

    services: Services
    account_id: UUID

    def create_record(
        self, collection: Collection[RowT, WriteT, RecordT], write: WriteT
    ) -> RecordT:
        with begin_write(self.services, self.account_id) as writer:
            row = apply_create(writer, collection, write)
        return collection.record_schema.model_validate(row)

    def put_record(
        self, collection: Collection[RowT, WriteT, RecordT], record_id: UUID, write: WriteT
    ) -> RecordT:
        if write.id != record_id:
            message = f"id={write.id} differs from the path's record_id={record_id}"
            raise InvalidFieldError("id", "id_mismatch", message)
        with begin_write(self.services, self.account_id) as writer:
            row = apply_write(writer, collection, write).row
        return collection.record_schema.model_validate(row)

    def put_records(
        self, collection: Collection[RowT, WriteT, RecordT], items: Sequence[object]
    ) -> list[WriteResult[RecordT]]:
        """Returns one result per item, in order. An invalid item does not affect the others."""
        results: dict[int, WriteResult[RecordT]] = {}
        writes: dict[int, WriteT] = {}
        for index, item in enumerate(items):
            try:
                writes[index] = collection.write_schema.model_validate(item)
            except ValidationError as error:
                results[index] = build_invalid_result(error)

        outcomes: dict[int, WriteOutcome[RowT]] = {}
        with begin_write(self.services, self.account_id) as writer:
            preload_writes(writer, collection, list(writes.values()))
            for index, write in writes.items():
                try:
                    outcomes[index] = apply_write(writer, collection, write)
                except InvalidFieldError as error:
                    results[index] = build_invalid_result(error)

        for index, outcome in outcomes.items():
            results[index] = WriteResult(
                status="superseded" if outcome.is_superseded else "stored",
                record=collection.record_schema.model_validate(outcome.row),
            )
        return [results[index] for index in range(len(items))]

    def delete_record(
        self, collection: Collection[RowT, WriteT, RecordT], record_id: UUID, updated_at: datetime
    ) -> RecordT:
        with begin_write(self.services, self.account_id) as writer:
            row = apply_delete(writer, collection, record_id, updated_at)
        return collection.record_schema.model_validate(row)

    def delete_records(
        self, collection: Collection[RowT, WriteT, RecordT], deletions: Sequence[RecordWrite]
    ) -> list[DeletionResult]:
        """Returns one result per deletion, in order. A refused one does not affect the others."""
        results: dict[int, DeletionResult] = {}
        rows: dict[int, RowT] = {}
        with begin_write(self.services, self.account_id) as writer:
            writer.preload_rows(collection.model, [deletion.id for deletion in deletions])
            for index, deletion in enumerate(deletions):
                try:
                    rows[index] = apply_delete(writer, collection, deletion.id, deletion.updated_at)
                except NotFoundError:
                    results[index] = DeletionResult(status="stored")
                except InvalidFieldError as error:
                    errors = build_field_errors(error.errors())
                    results[index] = DeletionResult(status="invalid", errors=errors)

        for index, row in rows.items():
            results[index] = DeletionResult(
                status="stored" if row.deleted_at else "superseded",
                record=collection.record_schema.model_validate(row),
            )
        return [results[index] for index in range(len(deletions))]


def build_invalid_result(error: ValidationError | InvalidFieldError) -> WriteResult[RecordT]:
    return WriteResult(status="invalid", errors=build_field_errors(error.errors()))


async def get_account_records(account: SubscribedAccount, services: ServicesDep) -> AccountRecords:
    return AccountRecords(services, account.id)


Records = Annotated[AccountRecords, Depends(get_account_records)]
