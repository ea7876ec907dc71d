from uuid import UUID

from fastapi import APIRouter

from deedbook.bookings.schemas import BookingRecord, BookingWrite
from deedbook.bookings.service import BOOKINGS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/bookings", tags=["bookings"])


@router.post("")
def create_booking(write: BookingWrite, records: Records) -> BookingRecord:
    return records.create_record(BOOKINGS, write)


@router.put("")
def put_bookings(
    writes: WriteList[BookingWrite], records: Records
) -> list[WriteResult[BookingRecord]]:
    return records.put_records(BOOKINGS, writes)


@router.put("/{record_id}")
def put_booking(record_id: UUID, write: BookingWrite, records: Records) -> BookingRecord:
    return records.put_record(BOOKINGS, record_id, write)


@router.delete("/{record_id}")
def delete_booking(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> BookingRecord:
    return records.delete_record(BOOKINGS, record_id, updated_at)
