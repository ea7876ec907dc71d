from datetime import datetime
from enum import Enum


class FeedFailure(Enum):
    """Each value is the text that the member reads on the link."""

    FORBIDDEN_ADDRESS = (
        "This link doesn't lead to a public, secure address. Copy the export link again."
    )
    UNREACHABLE = "The platform didn't answer. We'll keep trying; check the link if this lasts."
    RATE_LIMITED = "The platform asked us to wait. We'll try again automatically."
    LINK_REFUSED = (
        "The platform no longer accepts this link. Copy a new export link and paste it here."
    )
    TOO_MANY_REDIRECTS = "This link keeps redirecting. Copy the export link again."
    TOO_LARGE = "This calendar is too large to import. Use a link for one listing only."
    NOT_A_CALENDAR = (
        "This link didn't return a calendar. Copy the export link, not the listing's address."
    )
    INCOMPLETE = "The platform sent an incomplete calendar. Nothing was changed; try again later."


class FeedError(Exception):
    def __init__(self, failure: FeedFailure, retry_at: datetime | None = None) -> None:
        super().__init__(f"failure={failure.name}")
        self.failure = failure
        self.retry_at = retry_at
