from uuid import UUID

from fastapi import APIRouter

from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult
from deedbook.value_histories.schemas import ValueHistoryRecord, ValueHistoryWrite
from deedbook.value_histories.service import VALUE_HISTORIES

router = APIRouter(prefix="/value-histories", tags=["value-histories"])


@router.post("")
def create_value_history(write: ValueHistoryWrite, records: Records) -> ValueHistoryRecord:
    return records.create_record(VALUE_HISTORIES, write)


@router.put("")
def put_value_histories(
    writes: WriteList[ValueHistoryWrite], records: Records
) -> list[WriteResult[ValueHistoryRecord]]:
    return records.put_records(VALUE_HISTORIES, writes)


@router.put("/{record_id}")
def put_value_history(
    record_id: UUID, write: ValueHistoryWrite, records: Records
) -> ValueHistoryRecord:
    return records.put_record(VALUE_HISTORIES, record_id, write)


@router.delete("/{record_id}")
def delete_value_history(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> ValueHistoryRecord:
    return records.delete_record(VALUE_HISTORIES, record_id, updated_at)
