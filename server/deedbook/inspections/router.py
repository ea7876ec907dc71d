from uuid import UUID

from fastapi import APIRouter

from deedbook.inspections.schemas import InspectionRecord, InspectionWrite
from deedbook.inspections.service import INSPECTIONS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/inspections", tags=["inspections"])


@router.post("")
def create_inspection(write: InspectionWrite, records: Records) -> InspectionRecord:
    return records.create_record(INSPECTIONS, write)


@router.put("")
def put_inspections(
    writes: WriteList[InspectionWrite], records: Records
) -> list[WriteResult[InspectionRecord]]:
    return records.put_records(INSPECTIONS, writes)


@router.put("/{record_id}")
def put_inspection(record_id: UUID, write: InspectionWrite, records: Records) -> InspectionRecord:
    return records.put_record(INSPECTIONS, record_id, write)


@router.delete("/{record_id}")
def delete_inspection(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> InspectionRecord:
    return records.delete_record(INSPECTIONS, record_id, updated_at)
