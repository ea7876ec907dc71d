from uuid import UUID

from fastapi import APIRouter

from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult
from deedbook.transactions.schemas import TransactionRecord, TransactionWrite
from deedbook.transactions.service import TRANSACTIONS

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.post("")
def create_transaction(write: TransactionWrite, records: Records) -> TransactionRecord:
    return records.create_record(TRANSACTIONS, write)


@router.put("")
def put_transactions(
    writes: WriteList[TransactionWrite], records: Records
) -> list[WriteResult[TransactionRecord]]:
    return records.put_records(TRANSACTIONS, writes)


@router.put("/{record_id}")
def put_transaction(
    record_id: UUID, write: TransactionWrite, records: Records
) -> TransactionRecord:
    return records.put_record(TRANSACTIONS, record_id, write)


@router.delete("/{record_id}")
def delete_transaction(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> TransactionRecord:
    return records.delete_record(TRANSACTIONS, record_id, updated_at)
