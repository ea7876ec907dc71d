"""The demo account's documents, property photos and receipt, and the files behind them."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from deedbook.documents.service import DOCUMENTS
from deedbook.media.service import store_media
from deedbook.property_photos.service import PROPERTY_PHOTOS
from deedbook.services import Services
from deedbook.sync.writer import AccountWriter
from deedbook.transactions.models import Transaction
from deedbook.vault_tabs.service import VAULT_TABS
from dev.demo.records import derive_demo_id, write_demo_record

FILES_DIRECTORY = Path(__file__).parent / "files"
MIMES_BY_EXTENSION = {"jpg": "image/jpeg", "pdf": "application/pdf"}

TAB_NAMES = ["Leases", "Title deeds", "Insurance", "Repairs"]

# (title, tab, property, file name, age in days)
DEMO_DOCUMENTS = [
    ("Geyser repair slip", "Repairs", "Parkhurst House", "receipt.jpg", 6),
    ("Hob damage for the claim", "Insurance", "Parkhurst House", "hob.jpg", 9),
    ("Buildings policy schedule", "Insurance", None, "sample.pdf", 48),
    ("Shop lease", "Leases", "Woodstock Shop", "sample.pdf", 150),
    ("Residential lease", "Leases", "Parkhurst House", "sample.pdf", 310),
    ("Title deed", "Title deeds", "Sea Point Flat", "sample.pdf", 420),
    ("Deed of transfer", "Title deeds", "Parkhurst House", "sample.pdf", 425),
]

CAPTIONS_BY_FILE_NAME = {
    "lounge.jpg": "Lounge with the sea view",
    "kitchen.jpg": "New kitchen",
    "bedroom.jpg": "Main bedroom",
}


def store_demo_files(services: Services, account_id: UUID) -> None:
    """Each file's media id is derive_demo_id of its name."""
    for extension in MIMES_BY_EXTENSION:
        for path in FILES_DIRECTORY.glob(f"*.{extension}"):
            with path.open("rb") as source:
                store_media(services, account_id, derive_demo_id(path.name), source)


def seed_vault(writer: AccountWriter) -> None:
    for order, name in enumerate(TAB_NAMES):
        write_demo_record(writer, VAULT_TABS, id=derive_demo_id(name), name=name, order=order)
    for title, tab_name, property_name, file_name, age_days in DEMO_DOCUMENTS:
        path = FILES_DIRECTORY / file_name
        extension = path.suffix.removeprefix(".")
        write_demo_record(
            writer,
            DOCUMENTS,
            updated_at=writer.now - timedelta(days=age_days),
            title=title,
            tab_id=derive_demo_id(tab_name),
            property_id=property_name and derive_demo_id(property_name),
            media_id=derive_demo_id(file_name),
            mime=MIMES_BY_EXTENSION[extension],
            extension=extension,
            size_bytes=path.stat().st_size,
        )


def seed_property_photos(writer: AccountWriter) -> None:
    for order, (file_name, caption) in enumerate(CAPTIONS_BY_FILE_NAME.items()):
        write_demo_record(
            writer,
            PROPERTY_PHOTOS,
            property_id=derive_demo_id("Sea Point Flat"),
            media_id=derive_demo_id(file_name),
            caption=caption,
            order=order,
        )


def seed_receipts(writer: AccountWriter) -> None:
    receipt = {"receipt_media_id": derive_demo_id("receipt.jpg"), "receipt_mime": "image/jpeg"}
    for transaction in writer.list_rows(Transaction, Transaction.category == "repairs"):
        writer.update_row(transaction, receipt)
