from deedbook.sync.collection import Collection
from deedbook.vault_tabs.models import VaultTab
from deedbook.vault_tabs.schemas import VaultTabRecord, VaultTabWrite


class VaultTabCollection(Collection[VaultTab, VaultTabWrite, VaultTabRecord]):
    model = VaultTab
    write_schema = VaultTabWrite
    record_schema = VaultTabRecord


VAULT_TABS = VaultTabCollection()
