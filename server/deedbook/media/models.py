from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base


class MediaFile(Base):
    """Accounts for one stored file. No foreign key points here: a record can precede its upload."""

    __tablename__ = "media_files"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    # None if a live record referred to the file when the cleanup job last ran.
    unreferenced_since: Mapped[datetime | None]
