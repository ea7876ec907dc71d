from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.accounts.schemas import Profile, ProfileWrite
from deedbook.accounts.subscription import GRACE_PERIOD, get_subscription_status, is_on_trial
from deedbook.errors import UnauthorizedError
from deedbook.schemas import Country, Currency


class CountryDefaults(NamedTuple):
    currency: Currency
    tax_year_start_month: int
    tax_year_start_day: int


COUNTRY_DEFAULTS: dict[Country, CountryDefaults] = {
    "ZA": CountryDefaults("ZAR", 3, 1),
    "NA": CountryDefaults("NAD", 3, 1),
    "GB": CountryDefaults("GBP", 4, 6),
    "IE": CountryDefaults("EUR", 1, 1),
    "AU": CountryDefaults("AUD", 7, 1),
    "NZ": CountryDefaults("NZD", 4, 1),
    "US": CountryDefaults("USD", 1, 1),
    "CA": CountryDefaults("CAD", 1, 1),
}


def lock_account(session: Session, account_id: UUID) -> Account:
    """Locks the account's row (FOR NO KEY UPDATE) until the transaction ends."""
    account = session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if account is None:
        raise UnauthorizedError(f"account_id={account_id} does not exist")
    return account


def get_local_date(account: Account, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(account.time_zone)).date()


def build_profile(account: Account, now: datetime) -> Profile:
    return Profile(
        user_id=account.id,
        email=account.email,
        display_name=account.display_name,
        country=account.country,
        currency=account.currency,
        tax_year_start_month=account.tax_year_start_month,
        tax_year_start_day=account.tax_year_start_day,
        time_zone=account.time_zone,
        is_moderator=account.is_moderator,
        subscription=get_subscription_status(account, now),
        access_until=account.access_until,
        grace_until=account.access_until + GRACE_PERIOD,
        is_trial=is_on_trial(account),
    )


def update_profile(account: Account, write: ProfileWrite) -> None:
    values = write.model_dump(exclude_none=True)
    if write.country is not None and write.country != account.country:
        values = COUNTRY_DEFAULTS[write.country]._asdict() | values
    for name, value in values.items():
        setattr(account, name, value)
