from uuid import UUID

from fastapi import APIRouter

from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult
from deedbook.vault_tabs.schemas import VaultTabRecord, VaultTabWrite
from deedbook.vault_tabs.service import VAULT_TABS

router = APIRouter(prefix="/vault-tabs", tags=["vault-tabs"])


@router.post("")
def create_vault_tab(write: VaultTabWrite, records: Records) -> VaultTabRecord:
    return records.create_record(VAULT_TABS, write)


@router.put("")
def put_vault_tabs(
    writes: WriteList[VaultTabWrite], records: Records
) -> list[WriteResult[VaultTabRecord]]:
    return records.put_records(VAULT_TABS, writes)


@router.put("/{record_id}")
def put_vault_tab(record_id: UUID, write: VaultTabWrite, records: Records) -> VaultTabRecord:
    return records.put_record(VAULT_TABS, record_id, write)


@router.delete("/{record_id}")
def delete_vault_tab(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> VaultTabRecord:
    return records.delete_record(VAULT_TABS, record_id, updated_at)
