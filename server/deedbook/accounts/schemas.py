from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from deedbook.accounts.models import SubscriptionStatus
from deedbook.schemas import ApiModel, Country, Currency, DayOfMonth, MonthNumber, limit_text

MAX_DISPLAY_NAME_LENGTH = 40

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone is not an IANA time zone name")
    return name


class ProfileWrite(ApiModel):
    """An omitted field keeps its value, or takes the default of a newly chosen country."""

    display_name: Annotated[str, limit_text(MAX_DISPLAY_NAME_LENGTH, min_length=1)] | None = None
    country: Country | None = None
    currency: Currency | None = None
    tax_year_start_month: MonthNumber | None = None
    tax_year_start_day: DayOfMonth | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None


class Profile(ApiModel):
    user_id: UUID
    email: str
    display_name: str
    country: Country | None
    currency: Currency
    tax_year_start_month: int
    tax_year_start_day: int
    time_zone: str
    is_moderator: bool
    subscription: SubscriptionStatus
    access_until: datetime
    grace_until: datetime
    is_trial: bool
