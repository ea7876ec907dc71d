from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, WithJsonSchema

from deedbook.goals.models import GoalMetric
from deedbook.schemas import MAX_AMOUNT, ZERO_AMOUNT, Amount, CalendarDate, Currency
from deedbook.sync.schemas import RecordWrite, StoredRecord

SignedAmount = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(lambda value: round(value, 2) or ZERO_AMOUNT),
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]{1,11}(\.[0-9]{1,2})?$"}),
]


class GoalWrite(RecordWrite):
    metric: GoalMetric
    currency: Currency | None = Field(None, description="Defaults to the profile's currency.")
    target: Amount
    target_date: CalendarDate
    start_value: SignedAmount = ZERO_AMOUNT
    start_date: CalendarDate | None = Field(None, description="Defaults to the day of creation.")


class GoalRecord(StoredRecord, GoalWrite):
    currency: Currency
    start_date: CalendarDate
