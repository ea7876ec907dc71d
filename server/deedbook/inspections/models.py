import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

InspectionKind = Literal["move_in", "move_out"]
InspectionStatus = Literal["draft", "completed"]


class Inspection(SyncedRow):
    __tablename__ = "inspections"
    __table_args__ = build_table_args(property_id=("properties", OnDelete.CASCADE))

    property_id: Mapped[UUID]
    kind: Mapped[InspectionKind]
    date: Mapped[datetime.date]
    status: Mapped[InspectionStatus]
    tenant_label: Mapped[str]
    move_in_date: Mapped[datetime.date | None]
