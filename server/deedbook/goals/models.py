from datetime import date
from decimal import Decimal
from typing import Literal

from sqlalchemy.orm import Mapped

from deedbook.schemas import Currency
from deedbook.sync.models import SyncedRow, build_table_args

GoalMetric = Literal["equity", "portfolio_value", "monthly_cashflow", "property_count"]


class Goal(SyncedRow):
    __tablename__ = "goals"
    __table_args__ = build_table_args()

    metric: Mapped[GoalMetric]
    # The metric covers the held properties of this currency.
    currency: Mapped[Currency]
    target: Mapped[Decimal]
    target_date: Mapped[date]
    # The metric's value on start_date, from which the app interpolates the expected progress.
    start_value: Mapped[Decimal]
    start_date: Mapped[date]
