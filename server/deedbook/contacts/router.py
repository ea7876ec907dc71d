from uuid import UUID

from fastapi import APIRouter

from deedbook.contacts.schemas import ContactRecord, ContactWrite
from deedbook.contacts.service import CONTACTS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.post("")
def create_contact(write: ContactWrite, records: Records) -> ContactRecord:
    return records.create_record(CONTACTS, write)


@router.put("")
def put_contacts(
    writes: WriteList[ContactWrite], records: Records
) -> list[WriteResult[ContactRecord]]:
    return records.put_records(CONTACTS, writes)


@router.put("/{record_id}")
def put_contact(record_id: UUID, write: ContactWrite, records: Records) -> ContactRecord:
    return records.put_record(CONTACTS, record_id, write)


@router.delete("/{record_id}")
def delete_contact(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> ContactRecord:
    return records.delete_record(CONTACTS, record_id, updated_at)
