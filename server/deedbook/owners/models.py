from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.sync.models import SyncedRow, build_table_args

OwnerKind = Literal["person", "company", "trust"]


class Owner(SyncedRow):
    __tablename__ = "owners"
    __table_args__ = build_table_args()

    name: Mapped[str]
    kind: Mapped[OwnerKind]
    tax_rate_pct: Mapped[Decimal] = mapped_column(Numeric(6, 3))
    # None means the tax year of the account's profile.
    tax_year_start_month: Mapped[int | None]
    tax_year_start_day: Mapped[int | None]
    archived: Mapped[bool]
    created_at: Mapped[datetime]
