from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.imports.schemas import ImportKind
from deedbook.sync.models import SyncedRow, build_table_args


class ImportBatch(SyncedRow):
    """What one import wrote, so that any phone can undo it.

    Its transactions are those whose source_ref is its id.
    """

    __tablename__ = "import_batches"
    __table_args__ = build_table_args()

    file_name: Mapped[str]
    kind: Mapped[ImportKind]
    created_at: Mapped[datetime]
    transaction_count: Mapped[int]
    owner_ids: Mapped[list[str]] = mapped_column(JSONB)
    property_ids: Mapped[list[str]] = mapped_column(JSONB)
    booking_changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
