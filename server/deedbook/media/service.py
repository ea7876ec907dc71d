from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from deedbook.accounts.service import lock_account
from deedbook.errors import InvalidFieldError
from deedbook.media.models import MediaFile
from deedbook.media.storage import get_media_path, publish_file, stage_file
from deedbook.services import Services


def sum_used_bytes(session: Session, account_id: UUID) -> int:
    query = select(func.sum(MediaFile.size_bytes)).where(MediaFile.user_id == account_id)
    return session.scalar(query) or 0


def store_media(services: Services, account_id: UUID, media_id: UUID, source: BinaryIO) -> None:
    """Stores source under media_id. A repeated media_id keeps its first content."""
    settings = services.settings
    with stage_file(settings, source) as staged_path, services.database.begin() as session:
        # The lock serialises the quota check. It is taken after the copy, so it is held briefly.
        lock_account(session, account_id)
        if session.get(MediaFile, (account_id, media_id)):
            return

        size_bytes = staged_path.stat().st_size
        if sum_used_bytes(session, account_id) + size_bytes > settings.media_quota_bytes:
            message = f"size_bytes={size_bytes} would exceed quota={settings.media_quota_bytes}"
            raise InvalidFieldError("file", "quota_exceeded", message)

        publish_file(staged_path, get_media_path(settings, account_id, media_id))
        session.add(
            MediaFile(
                user_id=account_id,
                id=media_id,
                size_bytes=size_bytes,
                unreferenced_since=services.clock.get_now(),
            )
        )
