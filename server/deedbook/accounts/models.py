from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base
from deedbook.schemas import Country, Currency

ConsoleRole = Literal["editor", "administrator"]
SubscriptionStatus = Literal["active", "grace", "none"]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    display_name: Mapped[str]
    created_at: Mapped[datetime]
    # The greatest revision among the account's synced rows.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    # country is None until the member completes Country setup.
    country: Mapped[Country | None]
    currency: Mapped[Currency] = mapped_column(default="ZAR")
    tax_year_start_month: Mapped[int] = mapped_column(default=3)
    tax_year_start_day: Mapped[int] = mapped_column(default=1)
    time_zone: Mapped[str] = mapped_column(default="UTC")

    is_moderator: Mapped[bool] = mapped_column(default=False)
    console_role: Mapped[ConsoleRole | None]

    access_until: Mapped[datetime]
    # When set, it replaces the status that access_until implies.
    subscription_override: Mapped[SubscriptionStatus | None]
    trial_ends_at: Mapped[datetime | None]
    # The occurredAt of the last billing event that was applied.
    billing_event_at: Mapped[datetime | None]

    welcomed_at: Mapped[datetime | None]
    # The access_until that the last reminder announced.
    reminded_access_until: Mapped[datetime | None]
