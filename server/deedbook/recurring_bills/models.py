from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.encryption import EncryptedText
from deedbook.schemas import Currency
from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

BillFrequency = Literal["monthly", "quarterly", "annual"]


class RecurringBill(SyncedRow):
    """A payment is a Transaction with source="bill" and the bill's id as source_ref."""

    __tablename__ = "recurring_bills"
    __table_args__ = build_table_args(
        owner_id=("owners", OnDelete.RESTRICT),
        property_id=("properties", OnDelete.CASCADE),
    )

    owner_id: Mapped[UUID]
    property_id: Mapped[UUID | None]
    payee: Mapped[str]
    category: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]

    bank_name: Mapped[str]
    account_number: Mapped[str] = mapped_column(EncryptedText)
    branch_code: Mapped[str]
    reference: Mapped[str]

    frequency: Mapped[BillFrequency]
    # The first occurrence of the schedule. A payment does not advance it.
    next_due: Mapped[date]
    active: Mapped[bool]
    included_in_monthly_costs: Mapped[bool]
    # The day from which frequency is monthly, if it had another before. Not part of the record.
    monthly_since: Mapped[date | None]
    # The day on which frequency last changed from monthly. Not part of the record.
    monthly_until: Mapped[date | None]
