from deedbook.property_photos.models import PropertyPhoto
from deedbook.property_photos.schemas import PropertyPhotoRecord, PropertyPhotoWrite
from deedbook.sync.collection import Collection


class PropertyPhotoCollection(Collection[PropertyPhoto, PropertyPhotoWrite, PropertyPhotoRecord]):
    model = PropertyPhoto
    write_schema = PropertyPhotoWrite
    record_schema = PropertyPhotoRecord


PROPERTY_PHOTOS = PropertyPhotoCollection()
