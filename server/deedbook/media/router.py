from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from deedbook.auth.dependencies import CurrentAccount, SubscribedAccount
from deedbook.errors import ContentTooLargeError, NotFoundError
from deedbook.media.schemas import DOWNLOAD_MEDIA_TYPE, MAX_FILE_BYTES, MediaUsage, StoredMedia
from deedbook.media.service import store_media, sum_used_bytes
from deedbook.media.storage import get_media_path
from deedbook.services import ServicesDep

DOWNLOAD_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Disposition": "attachment",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media", tags=["media"])


@router.post("")
def upload_media(
    file: UploadFile,
    account: SubscribedAccount,
    services: ServicesDep,
    media_id: Annotated[UUID | None, Form(alias="mediaId")] = None,
) -> StoredMedia:
    """The server generates mediaId if the request has none. Repeating an upload is harmless."""
    if file.size and file.size > MAX_FILE_BYTES:
        raise ContentTooLargeError(f"size_bytes={file.size} exceeds max_bytes={MAX_FILE_BYTES}")
    media_id = media_id or uuid4()
    store_media(services, account.id, media_id, file.file)
    return StoredMedia(media_id=media_id)


@router.get("/usage")
def read_media_usage(account: CurrentAccount, services: ServicesDep) -> MediaUsage:
    with services.database.begin() as session:
        used_bytes = sum_used_bytes(session, account.id)
    return MediaUsage(used_bytes=used_bytes, quota_bytes=services.settings.media_quota_bytes)


@router.get("/{media_id}", response_class=FileResponse)
def download_media(media_id: UUID, account: CurrentAccount, services: ServicesDep) -> FileResponse:
    path = get_media_path(services.settings, account.id, media_id)
    if not path.is_file():
        raise NotFoundError(f"media_id={media_id} does not exist")
    return FileResponse(path, media_type=DOWNLOAD_MEDIA_TYPE, headers=DOWNLOAD_HEADERS)
