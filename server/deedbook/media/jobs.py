import time
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.documents.models import Document
from deedbook.inspection_items.models import InspectionItem
from deedbook.media.models import MediaFile
from deedbook.media.storage import get_media_path, get_staging_directory
from deedbook.property_photos.models import PropertyPhoto
from deedbook.services import Services
from deedbook.settings import Settings
from deedbook.sync.models import SyncedRow
from deedbook.transactions.models import Transaction

RETENTION_PERIOD = timedelta(days=30)
MAX_STAGING_SECONDS = 24 * 60 * 60

# Every column that holds a media id. A file that only an unlisted column refers to is deleted.
MEDIA_ID_COLUMNS: dict[type[SyncedRow], SQLColumnExpression[Any]] = {
    Document: Document.media_id,
    InspectionItem: func.unnest(InspectionItem.photo_ids),
    PropertyPhoto: PropertyPhoto.media_id,
    Transaction: Transaction.receipt_media_id,
}


def delete_unreferenced_media(services: Services) -> None:
    with services.database.begin() as session:
        account_ids = session.scalars(select(MediaFile.user_id).distinct()).all()
    for account_id in account_ids:
        delete_expired_files(services, account_id)
    delete_interrupted_uploads(services.settings)


def list_referenced_ids(session: Session, account_id: UUID) -> set[UUID]:
    return {
        media_id
        for model, column in MEDIA_ID_COLUMNS.items()
        for media_id in session.scalars(
            select(column).where(model.user_id == account_id, model.deleted_at.is_(None)).distinct()
        )
        if media_id
    }


def delete_expired_files(services: Services, account_id: UUID) -> None:
    now = services.clock.get_now()
    with services.database.begin() as session:
        # The account's lock keeps a write from adding a reference during the scan.
        session.get(Account, account_id, with_for_update=True)
        referenced_ids = list_referenced_ids(session, account_id)
        for row in session.scalars(select(MediaFile).where(MediaFile.user_id == account_id)).all():
            if row.id in referenced_ids:
                row.unreferenced_since = None
            elif row.unreferenced_since is None:
                row.unreferenced_since = now
            elif now - row.unreferenced_since >= RETENTION_PERIOD:
                get_media_path(services.settings, account_id, row.id).unlink(missing_ok=True)
                session.delete(row)


def delete_interrupted_uploads(settings: Settings) -> None:
    """Removes the staged files that a killed server process left behind."""
    for path in get_staging_directory(settings).glob("*"):
        if time.time() - path.stat().st_mtime > MAX_STAGING_SECONDS:
            path.unlink()
