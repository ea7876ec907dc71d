"""The account's stored files as entries of its export."""

import re
from collections.abc import Iterator
from functools import partial
from uuid import UUID
from zipfile import ZIP_STORED

from sqlalchemy import select
from sqlalchemy.orm import Session

from deedbook.account_data.zip_stream import ZipEntry
from deedbook.documents.models import Document
from deedbook.inspection_items.models import InspectionItem
from deedbook.media.storage import get_account_directory
from deedbook.property_photos.models import PropertyPhoto
from deedbook.services import Services
from deedbook.transactions.models import Transaction

CHUNK_BYTES = 256 * 1024
# A character takes up to 4 bytes, and a name, with its media id, must fit in 255.
MAX_TITLE_LENGTH = 50


def generate_file_entries(services: Services, account_id: UUID) -> Iterator[ZipEntry]:
    with services.database.begin() as session:
        entry_paths = {
            str(media_id): build_entry_path(media_id, directory, title, extension)
            for media_id, directory, title, extension in describe_files(session, account_id)
        }
    for path in sorted(get_account_directory(services.settings, account_id).glob("*")):
        try:
            source = path.open("rb")
        except FileNotFoundError:
            # The cleanup job removed it during the download.
            continue
        with source:
            entry_path = entry_paths.get(path.name, f"files/unused/{path.name}")
            yield ZipEntry(entry_path, iter(partial(source.read, CHUNK_BYTES), b""), ZIP_STORED)


def build_entry_path(media_id: UUID, directory: str, title: str, extension: str) -> str:
    """media_id makes the name unique and links the file to its record."""
    safe_title = re.sub(r"[^\w-]+", " ", title)[:MAX_TITLE_LENGTH].strip()
    return f"files/{directory}/" + f"{safe_title} {media_id}.{extension}".strip(" .")


def describe_files(session: Session, account_id: UUID) -> Iterator[tuple[UUID, str, str, str]]:
    """Yields (media id, directory, title, extension) for each file of a live record."""
    live_filter = {"user_id": account_id, "deleted_at": None}
    for document in session.scalars(select(Document).filter_by(**live_filter)):
        yield document.media_id, "documents", document.title, document.extension
    for photo in session.scalars(select(PropertyPhoto).filter_by(**live_filter)):
        yield photo.media_id, "property-photos", photo.caption, "jpg"
    for item in session.scalars(select(InspectionItem).filter_by(**live_filter)):
        for media_id in item.photo_ids:
            yield media_id, "inspection-photos", f"{item.room} {item.item}", "jpg"
    receipts = (
        select(Transaction.receipt_media_id, Transaction.receipt_mime, Transaction.date)
        .filter_by(**live_filter)
        .distinct()
    )
    for receipt_id, mime, date in session.execute(receipts):
        if receipt_id:
            yield receipt_id, "receipts", str(date), "pdf" if mime == "application/pdf" else "jpg"
