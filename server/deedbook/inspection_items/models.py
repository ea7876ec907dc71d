from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

Condition = Literal["good", "fair", "poor", "na"]


class InspectionItem(SyncedRow):
    __tablename__ = "inspection_items"
    __table_args__ = build_table_args(inspection_id=("inspections", OnDelete.CASCADE))

    inspection_id: Mapped[UUID]
    room: Mapped[str]
    item: Mapped[str]
    order: Mapped[int]
    condition: Mapped[Condition | None]
    # A copy, so that editing or deleting the move-in does not change a completed move-out.
    move_in_condition: Mapped[Condition | None]
    note: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
