from uuid import UUID

from deedbook.schemas import ApiModel, Timestamp


class Checkout(ApiModel):
    url: str


class BillingEvent(ApiModel):
    """States that, as of occurredAt, the account has paid for access until accessUntil."""

    user_id: UUID
    occurred_at: Timestamp
    access_until: Timestamp
