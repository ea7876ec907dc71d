from uuid import UUID

from pydantic import Field

from deedbook.recurring_bills.models import BillFrequency
from deedbook.schemas import CalendarDate, Currency, Name, PositiveAmount, ShortText
from deedbook.sync.schemas import RecordWrite, StoredRecord


class RecurringBillWrite(RecordWrite):
    owner_id: UUID = Field(description="With a propertyId, its owner is stored instead.")
    property_id: UUID | None = None
    payee: Name
    category: Name = "other_expense"
    amount: PositiveAmount
    currency: Currency | None = Field(None, description="With a propertyId, its currency is used.")

    bank_name: ShortText = ""
    account_number: ShortText = Field("", repr=False)
    branch_code: ShortText = ""
    reference: ShortText = ""

    frequency: BillFrequency = "monthly"
    next_due: CalendarDate
    active: bool = True
    included_in_monthly_costs: bool = True


class RecurringBillRecord(StoredRecord, RecurringBillWrite):
    currency: Currency
