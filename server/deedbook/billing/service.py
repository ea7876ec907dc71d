from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from deedbook.accounts.models import Account
from deedbook.billing.schemas import BillingEvent
from deedbook.errors import InvalidFieldError, NotFoundError
from deedbook.sync.events import publish_profile_change

MAX_CLOCK_SKEW = timedelta(minutes=5)


def apply_billing_event(session: Session, event: BillingEvent, now: datetime) -> None:
    """Ignores an event that is not newer than the last one, which makes a replay harmless."""
    if event.occurred_at > now + MAX_CLOCK_SKEW:
        message = f"occurred_at={event.occurred_at} is in the future"
        raise InvalidFieldError("occurred_at", "future_timestamp", message)
    account = session.get(Account, event.user_id, with_for_update=True)
    if account is None:
        raise NotFoundError(f"user_id={event.user_id} does not exist")
    if account.billing_event_at is not None and event.occurred_at <= account.billing_event_at:
        return

    account.billing_event_at = event.occurred_at
    account.access_until = event.access_until
    account.subscription_override = None
    publish_profile_change(session, account)
