from uuid import UUID

from fastapi import APIRouter

from deedbook.properties.schemas import PropertyRecord, PropertyWrite
from deedbook.properties.service import PROPERTIES
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/properties", tags=["properties"])


@router.post("")
def create_property(write: PropertyWrite, records: Records) -> PropertyRecord:
    return records.create_record(PROPERTIES, write)


@router.put("")
def put_properties(
    writes: WriteList[PropertyWrite], records: Records
) -> list[WriteResult[PropertyRecord]]:
    return records.put_records(PROPERTIES, writes)


@router.put("/{record_id}")
def put_property(record_id: UUID, write: PropertyWrite, records: Records) -> PropertyRecord:
    return records.put_record(PROPERTIES, record_id, write)


@router.delete("/{record_id}")
def delete_property(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> PropertyRecord:
    return records.delete_record(PROPERTIES, record_id, updated_at)
