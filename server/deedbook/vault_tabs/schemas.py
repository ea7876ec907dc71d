from deedbook.schemas import Name, SortOrder
from deedbook.sync.schemas import RecordWrite, StoredRecord


class VaultTabWrite(RecordWrite):
    name: Name
    order: SortOrder = 0


class VaultTabRecord(StoredRecord, VaultTabWrite):
    pass
