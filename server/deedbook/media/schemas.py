from uuid import UUID

from deedbook.schemas import ApiModel

MAX_FILE_BYTES = 20 * 1024 * 1024
# Every file is served with this type, so that no browser renders or runs an upload.
DOWNLOAD_MEDIA_TYPE = "application/octet-stream"


class StoredMedia(ApiModel):
    media_id: UUID


class MediaUsage(ApiModel):
    used_bytes: int
    quota_bytes: int
