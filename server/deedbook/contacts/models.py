from uuid import UUID

from sqlalchemy.orm import Mapped

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args


class Contact(SyncedRow):
    __tablename__ = "contacts"
    __table_args__ = build_table_args(property_id=("properties", OnDelete.KEEP))

    name: Mapped[str]
    role: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    property_id: Mapped[UUID | None]
