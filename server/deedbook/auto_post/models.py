from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base
from deedbook.properties.models import RentalType


class MonthlyEstimate(Base):
    """A property's figures when a month was posted. Its transactions are recomputed from these."""

    __tablename__ = "monthly_estimates"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    property_id: Mapped[UUID] = mapped_column(primary_key=True)
    month_start: Mapped[date] = mapped_column(primary_key=True)
    rental_type: Mapped[RentalType]
    rent: Mapped[Decimal]
    costs: Mapped[Decimal]
