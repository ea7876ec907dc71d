from uuid import UUID

from fastapi import APIRouter

from deedbook.import_batches.schemas import ImportBatchRecord, ImportBatchWrite
from deedbook.import_batches.service import IMPORT_BATCHES
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/import-batches", tags=["import-batches"])


@router.post("")
def create_import_batch(write: ImportBatchWrite, records: Records) -> ImportBatchRecord:
    return records.create_record(IMPORT_BATCHES, write)


@router.put("")
def put_import_batches(
    writes: WriteList[ImportBatchWrite], records: Records
) -> list[WriteResult[ImportBatchRecord]]:
    return records.put_records(IMPORT_BATCHES, writes)


@router.put("/{record_id}")
def put_import_batch(
    record_id: UUID, write: ImportBatchWrite, records: Records
) -> ImportBatchRecord:
    return records.put_record(IMPORT_BATCHES, record_id, write)


@router.delete("/{record_id}")
def delete_import_batch(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> ImportBatchRecord:
    return records.delete_record(IMPORT_BATCHES, record_id, updated_at)
