import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.schemas import Currency
from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

ReceiptMime = Literal["image/jpeg", "application/pdf"]
TransactionKind = Literal["income", "expense"]
TransactionSource = Literal["manual", "auto_monthly", "booking", "bill", "import"]


class Transaction(SyncedRow):
    __tablename__ = "transactions"
    __table_args__ = build_table_args(
        owner_id=("owners", OnDelete.RESTRICT),
        property_id=("properties", OnDelete.CASCADE),
    )

    owner_id: Mapped[UUID]
    property_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    kind: Mapped[TransactionKind]
    # The key of a built-in category, or the text that the member typed.
    category: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    note: Mapped[str]
    source: Mapped[TransactionSource]
    source_ref: Mapped[UUID | None]
    receipt_media_id: Mapped[UUID | None]
    receipt_mime: Mapped[ReceiptMime | None]
    # True once the member has changed a field of an auto-posted row. Not part of the record.
    is_estimate_edited: Mapped[bool] = mapped_column(default=False)
