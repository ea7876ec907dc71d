from uuid import UUID

from fastapi import APIRouter

from deedbook.documents.schemas import DocumentRecord, DocumentWrite
from deedbook.documents.service import DOCUMENTS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/documents", tags=["documents"])


@router.post("")
def create_document(write: DocumentWrite, records: Records) -> DocumentRecord:
    return records.create_record(DOCUMENTS, write)


@router.put("")
def put_documents(
    writes: WriteList[DocumentWrite], records: Records
) -> list[WriteResult[DocumentRecord]]:
    return records.put_records(DOCUMENTS, writes)


@router.put("/{record_id}")
def put_document(record_id: UUID, write: DocumentWrite, records: Records) -> DocumentRecord:
    return records.put_record(DOCUMENTS, record_id, write)


@router.delete("/{record_id}")
def delete_document(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> DocumentRecord:
    return records.delete_record(DOCUMENTS, record_id, updated_at)
