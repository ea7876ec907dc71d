from datetime import datetime
from decimal import Decimal

from deedbook.owners.models import OwnerKind
from deedbook.schemas import DayOfMonth, MonthNumber, Name, Percentage
from deedbook.sync.schemas import RecordWrite, StoredRecord


class OwnerWrite(RecordWrite):
    name: Name
    kind: OwnerKind
    tax_rate_pct: Percentage = Decimal("0.000")
    tax_year_start_month: MonthNumber | None = None
    tax_year_start_day: DayOfMonth | None = None
    archived: bool = False


class OwnerRecord(StoredRecord, OwnerWrite):
    created_at: datetime
