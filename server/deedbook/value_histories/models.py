import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Mapped

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args


class ValueHistory(SyncedRow):
    __tablename__ = "value_histories"
    __table_args__ = build_table_args(property_id=("properties", OnDelete.CASCADE))

    property_id: Mapped[UUID]
    date: Mapped[datetime.date]
    value: Mapped[Decimal]
