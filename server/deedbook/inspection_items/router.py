from uuid import UUID

from fastapi import APIRouter

from deedbook.inspection_items.schemas import InspectionItemRecord, InspectionItemWrite
from deedbook.inspection_items.service import INSPECTION_ITEMS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/inspection-items", tags=["inspection-items"])


@router.post("")
def create_inspection_item(write: InspectionItemWrite, records: Records) -> InspectionItemRecord:
    return records.create_record(INSPECTION_ITEMS, write)


@router.put("")
def put_inspection_items(
    writes: WriteList[InspectionItemWrite], records: Records
) -> list[WriteResult[InspectionItemRecord]]:
    return records.put_records(INSPECTION_ITEMS, writes)


@router.put("/{record_id}")
def put_inspection_item(
    record_id: UUID, write: InspectionItemWrite, records: Records
) -> InspectionItemRecord:
    return records.put_record(INSPECTION_ITEMS, record_id, write)


@router.delete("/{record_id}")
def delete_inspection_item(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> InspectionItemRecord:
    return records.delete_record(INSPECTION_ITEMS, record_id, updated_at)
