from uuid import UUID

from deedbook.schemas import Name, ShortText
from deedbook.sync.schemas import RecordWrite, StoredRecord


class ContactWrite(RecordWrite):
    name: Name
    role: ShortText = ""
    phone: ShortText = ""
    email: ShortText = ""
    property_id: UUID | None = None


class ContactRecord(StoredRecord, ContactWrite):
    pass
