from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args


class Document(SyncedRow):
    __tablename__ = "documents"
    # One phone can file a document under a tab that another phone deletes. KEEP accepts both
    # writes in either order, and the app lists the document as unfiled.
    __table_args__ = build_table_args(
        property_id=("properties", OnDelete.KEEP),
        tab_id=("vault_tabs", OnDelete.KEEP),
    )

    tab_id: Mapped[UUID | None]
    property_id: Mapped[UUID | None]
    title: Mapped[str]
    media_id: Mapped[UUID]
    mime: Mapped[str]
    extension: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
