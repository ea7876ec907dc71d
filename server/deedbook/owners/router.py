from uuid import UUID

from fastapi import APIRouter

from deedbook.owners.schemas import OwnerRecord, OwnerWrite
from deedbook.owners.service import OWNERS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/owners", tags=["owners"])


@router.post("")
def create_owner(write: OwnerWrite, records: Records) -> OwnerRecord:
    return records.create_record(OWNERS, write)


@router.put("")
def put_owners(writes: WriteList[OwnerWrite], records: Records) -> list[WriteResult[OwnerRecord]]:
    return records.put_records(OWNERS, writes)


@router.put("/{record_id}")
def put_owner(record_id: UUID, write: OwnerWrite, records: Records) -> OwnerRecord:
    return records.put_record(OWNERS, record_id, write)


@router.delete("/{record_id}")
def delete_owner(record_id: UUID, updated_at: DeletionTimestamp, records: Records) -> OwnerRecord:
    return records.delete_record(OWNERS, record_id, updated_at)
