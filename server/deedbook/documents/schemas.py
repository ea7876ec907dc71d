from datetime import datetime
from uuid import UUID

from pydantic import Field

from deedbook.media.schemas import MAX_FILE_BYTES
from deedbook.schemas import Name
from deedbook.sync.schemas import RecordWrite, StoredRecord


class DocumentWrite(RecordWrite):
    tab_id: UUID | None = Field(None, description="Null, or a deleted tab, means unfiled.")
    property_id: UUID | None = None
    title: Name
    media_id: UUID
    mime: Name
    extension: str = Field("", pattern=r"^[a-z0-9]{0,10}$", description="Without the dot.")
    size_bytes: int = Field(ge=0, le=MAX_FILE_BYTES)


class DocumentRecord(StoredRecord, DocumentWrite):
    created_at: datetime
