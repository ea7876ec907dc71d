from uuid import UUID

from pydantic import Field

from deedbook.inspection_items.models import Condition
from deedbook.schemas import Name, Note, SortOrder
from deedbook.sync.schemas import RecordWrite, StoredRecord

MAX_PHOTO_COUNT = 20


class InspectionItemWrite(RecordWrite):
    inspection_id: UUID
    room: Name
    item: Name
    order: SortOrder = 0
    condition: Condition | None = Field(None, description="Null until the member chooses one.")
    move_in_condition: Condition | None = None
    note: Note = ""
    photo_ids: list[UUID] = Field([], max_length=MAX_PHOTO_COUNT)


class InspectionItemRecord(StoredRecord, InspectionItemWrite):
    pass
