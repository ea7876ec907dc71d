from uuid import UUID

from sqlalchemy.orm import Mapped

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args


class PropertyPhoto(SyncedRow):
    __tablename__ = "property_photos"
    __table_args__ = build_table_args(property_id=("properties", OnDelete.CASCADE))

    property_id: Mapped[UUID]
    media_id: Mapped[UUID]
    caption: Mapped[str]
    order: Mapped[int]
