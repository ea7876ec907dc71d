from uuid import UUID

from pydantic import Field

from deedbook.inspections.models import InspectionKind, InspectionStatus
from deedbook.schemas import CalendarDate, ShortText
from deedbook.sync.schemas import RecordWrite, StoredRecord


class InspectionWrite(RecordWrite):
    property_id: UUID
    kind: InspectionKind
    date: CalendarDate
    status: InspectionStatus = "draft"
    tenant_label: ShortText = ""
    move_in_date: CalendarDate | None = Field(
        None, description="The date of the move-in that a move-out's items were copied from."
    )


class InspectionRecord(StoredRecord, InspectionWrite):
    pass
