from uuid import UUID

from pydantic import Field

from deedbook.schemas import ShortText, SortOrder
from deedbook.sync.schemas import RecordWrite, StoredRecord


class PropertyPhotoWrite(RecordWrite):
    property_id: UUID
    media_id: UUID
    caption: ShortText = ""
    order: SortOrder = Field(0, description="The property's first photo is its cover.")


class PropertyPhotoRecord(StoredRecord, PropertyPhotoWrite):
    pass
