from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.schemas import Currency
from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

PropertyType = Literal["house", "flat", "commercial", "land", "other"]
RentalType = Literal["long", "short", "none"]
BondRepaymentType = Literal["repayment", "interest_only"]


class Property(SyncedRow):
    __tablename__ = "properties"
    __table_args__ = build_table_args(owner_id=("owners", OnDelete.RESTRICT))

    name: Mapped[str]
    type: Mapped[PropertyType]
    currency: Mapped[Currency]
    owner_id: Mapped[UUID]
    # OwnerTransfer objects in their API form, in ascending date order.
    owner_transfers: Mapped[list[dict[str, str]]] = mapped_column(JSONB)

    purchase_date: Mapped[date | None]
    purchase_price: Mapped[Decimal]
    current_value: Mapped[Decimal]
    sale_date: Mapped[date | None]
    sale_price: Mapped[Decimal | None]

    bond_balance: Mapped[Decimal]
    bond_balance_date: Mapped[date | None]
    bond_rate_pct: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # The term that remains at bond_balance_date.
    bond_term_months: Mapped[int | None]
    bond_repayment_type: Mapped[BondRepaymentType]
    bond_payment_override: Mapped[Decimal | None]
    access_bond_available: Mapped[Decimal]

    rental_type: Mapped[RentalType]
    monthly_rent: Mapped[Decimal]
    monthly_costs: Mapped[Decimal]
    auto_post_monthly: Mapped[bool]
    # The next month start to post; None while auto_post_monthly is off. Not part of the record.
    next_post_date: Mapped[date | None]
