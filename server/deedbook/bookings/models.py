from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.sync.models import OnDelete, SyncedRow, build_table_args

Platform = Literal["airbnb", "booking_com", "other"]
BookingStatus = Literal["pending_review", "confirmed", "blocked", "dismissed"]
ReviewReason = Literal[
    "stay_or_closure",
    "merged_range",
    "nights_changed",
    "uid_changed",
    "cancelled",
    "missing_from_feed",
]
# A fragment is the part of a merged event that no stored stay covered.
FeedKind = Literal["reservation", "block", "ambiguous", "fragment"]


class Booking(SyncedRow):
    __tablename__ = "bookings"
    __table_args__ = build_table_args(
        calendar_link_id=("calendar_links", OnDelete.KEEP),
        property_id=("properties", OnDelete.CASCADE),
    )

    property_id: Mapped[UUID]
    platform: Mapped[Platform]
    start: Mapped[date]
    # end is exclusive (RFC 5545 DTEND).
    end: Mapped[date]
    nights: Mapped[int]
    status: Mapped[BookingStatus]
    # The gross amount, before platform_fee.
    amount: Mapped[Decimal | None]
    platform_fee: Mapped[Decimal | None]
    transaction_id: Mapped[UUID | None]

    # The remaining columns are set for an imported booking only.
    calendar_link_id: Mapped[UUID | None]
    external_uid: Mapped[str | None]
    feed_kind: Mapped[FeedKind | None]
    is_in_feed: Mapped[bool] = mapped_column(default=False)
    review_reason: Mapped[ReviewReason | None]
    # The unanswered reason to show again if the booking returns to the feed.
    suspended_review_reason: Mapped[ReviewReason | None]
