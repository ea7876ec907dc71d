from uuid import UUID

from fastapi import APIRouter

from deedbook.recurring_bills.schemas import RecurringBillRecord, RecurringBillWrite
from deedbook.recurring_bills.service import RECURRING_BILLS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/recurring-bills", tags=["recurring-bills"])


@router.post("")
def create_recurring_bill(write: RecurringBillWrite, records: Records) -> RecurringBillRecord:
    return records.create_record(RECURRING_BILLS, write)


@router.put("")
def put_recurring_bills(
    writes: WriteList[RecurringBillWrite], records: Records
) -> list[WriteResult[RecurringBillRecord]]:
    return records.put_records(RECURRING_BILLS, writes)


@router.put("/{record_id}")
def put_recurring_bill(
    record_id: UUID, write: RecurringBillWrite, records: Records
) -> RecurringBillRecord:
    return records.put_record(RECURRING_BILLS, record_id, write)


@router.delete("/{record_id}")
def delete_recurring_bill(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> RecurringBillRecord:
    return records.delete_record(RECURRING_BILLS, record_id, updated_at)
