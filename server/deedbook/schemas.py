"""The base model and the field types that every feature's schemas share."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def limit_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """The pattern excludes U+0000, which PostgreSQL cannot store in text."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def pad_decimals(decimal_count: int) -> AfterValidator:
    """Gives a value the scale of its column, so a write and a pull return the same string."""
    return AfterValidator(lambda value: round(abs(value), decimal_count))


Country = Literal["ZA", "NA", "GB", "IE", "AU", "NZ", "US", "CA"]
Currency = Literal["ZAR", "NAD", "GBP", "EUR", "AUD", "NZD", "USD", "CAD"]

Name = Annotated[str, limit_text(120, min_length=1)]
ShortText = Annotated[str, limit_text(120)]
Note = Annotated[str, limit_text(1000)]

ZERO_AMOUNT = Decimal("0.00")
MAX_AMOUNT = Decimal("99999999999.99")
AMOUNT_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,11}(\.[0-9]{1,2})?$"})

Amount = Annotated[
    Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=2), pad_decimals(2), AMOUNT_SCHEMA
]
PositiveAmount = Annotated[
    Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=2), pad_decimals(2), AMOUNT_SCHEMA
]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=3),
    pad_decimals(3),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,3}(\.[0-9]{1,3})?$"}),
]

SortOrder = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]

MonthNumber = Annotated[int, Field(ge=1, le=12)]
# Limited to the days that every month has.
DayOfMonth = Annotated[int, Field(ge=1, le=28)]
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2200, 1, 1)
CalendarDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=UNIX_EPOCH, le=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
