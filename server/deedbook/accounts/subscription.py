from datetime import datetime, timedelta

from deedbook.accounts.models import Account, SubscriptionStatus
from deedbook.errors import SubscriptionRequiredError

GRACE_PERIOD = timedelta(days=7)


def get_subscription_status(account: Account, now: datetime) -> SubscriptionStatus:
    if account.subscription_override is not None:
        return account.subscription_override
    if now <= account.access_until:
        return "active"
    return "grace" if now <= account.access_until + GRACE_PERIOD else "none"


def is_on_trial(account: Account) -> bool:
    return account.subscription_override is None and account.access_until == account.trial_ends_at


def require_subscription(account: Account, now: datetime) -> None:
    if get_subscription_status(account, now) == "none":
        raise SubscriptionRequiredError("subscription=none does not allow this request")
