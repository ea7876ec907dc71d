from uuid import UUID

from fastapi import APIRouter

from deedbook.property_photos.schemas import PropertyPhotoRecord, PropertyPhotoWrite
from deedbook.property_photos.service import PROPERTY_PHOTOS
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/property-photos", tags=["property-photos"])


@router.post("")
def create_property_photo(write: PropertyPhotoWrite, records: Records) -> PropertyPhotoRecord:
    return records.create_record(PROPERTY_PHOTOS, write)


@router.put("")
def put_property_photos(
    writes: WriteList[PropertyPhotoWrite], records: Records
) -> list[WriteResult[PropertyPhotoRecord]]:
    return records.put_records(PROPERTY_PHOTOS, writes)


@router.put("/{record_id}")
def put_property_photo(
    record_id: UUID, write: PropertyPhotoWrite, records: Records
) -> PropertyPhotoRecord:
    return records.put_record(PROPERTY_PHOTOS, record_id, write)


@router.delete("/{record_id}")
def delete_property_photo(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> PropertyPhotoRecord:
    return records.delete_record(PROPERTY_PHOTOS, record_id, updated_at)
