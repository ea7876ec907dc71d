from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deedbook.properties.models import BondRepaymentType, PropertyType, RentalType
from deedbook.schemas import ZERO_AMOUNT, Amount, ApiModel, CalendarDate, Currency, Name, Percentage
from deedbook.sync.schemas import RecordWrite, StoredRecord


class OwnerTransfer(ApiModel):
    """previousOwnerId owned the property until the day before date."""

    date: CalendarDate
    previous_owner_id: UUID


class PropertyWrite(RecordWrite):
    name: Name
    type: PropertyType = "house"
    currency: Currency | None = Field(None, description="Defaults to the profile's currency.")
    owner_id: UUID
    owner_transfers: list[OwnerTransfer] = Field([], max_length=50)

    purchase_date: CalendarDate | None = None
    purchase_price: Amount = ZERO_AMOUNT
    current_value: Amount
    sale_date: CalendarDate | None = None
    sale_price: Amount | None = None

    bond_balance: Amount = ZERO_AMOUNT
    bond_balance_date: CalendarDate | None = None
    bond_rate_pct: Percentage = Decimal("0.000")
    bond_term_months: Annotated[int, Field(ge=1, le=480)] | None = None
    bond_repayment_type: BondRepaymentType = "repayment"
    bond_payment_override: Amount | None = None
    access_bond_available: Amount = ZERO_AMOUNT

    rental_type: RentalType = "long"
    monthly_rent: Amount = ZERO_AMOUNT
    monthly_costs: Amount = ZERO_AMOUNT
    auto_post_monthly: bool = False


class PropertyRecord(StoredRecord, PropertyWrite):
    currency: Currency
