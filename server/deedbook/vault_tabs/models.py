from sqlalchemy.orm import Mapped

from deedbook.sync.models import SyncedRow, build_table_args


class VaultTab(SyncedRow):
    __tablename__ = "vault_tabs"
    __table_args__ = build_table_args()

    name: Mapped[str]
    order: Mapped[int]
