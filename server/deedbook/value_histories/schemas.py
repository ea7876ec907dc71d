from uuid import UUID

from deedbook.schemas import Amount, CalendarDate
from deedbook.sync.schemas import RecordWrite, StoredRecord


class ValueHistoryWrite(RecordWrite):
    property_id: UUID
    date: CalendarDate
    value: Amount


class ValueHistoryRecord(StoredRecord, ValueHistoryWrite):
    pass
