from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.bookings.models import Platform
from deedbook.encryption import EncryptedText
from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

LinkStatus = Literal["ok", "error"]


class CalendarLink(SyncedRow):
    __tablename__ = "calendar_links"
    __table_args__ = build_table_args(property_id=("properties", OnDelete.CASCADE))

    property_id: Mapped[UUID]
    platform: Mapped[Platform]
    # A secret: it grants read access to the calendar. Never log it.
    url: Mapped[str] = mapped_column(EncryptedText)
    status: Mapped[LinkStatus]
    # The time of the last successful sync.
    last_sync_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    # From the platform's Retry-After header.
    retry_at: Mapped[datetime | None]
