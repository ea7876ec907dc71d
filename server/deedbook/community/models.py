from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base

PostStatus = Literal["visible", "reported", "hidden"]
ReportReason = Literal["spam", "abuse", "misleading", "private_details", "other"]


class Post(Base):
    """A post or a comment. They share a table because they follow the same rules."""

    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_feed", "sequence", postgresql_where=text("post_id IS NULL")),
        Index("ix_posts_comments", "post_id", "sequence"),
        Index("ix_posts_moderation", "status", "needs_review", "sequence"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The insertion order, and the cursor of every page.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # The post that a comment belongs to; None for a post.
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    body: Mapped[str]
    status: Mapped[PostStatus] = mapped_column(default="visible")
    # True from a report until a moderator's decision.
    needs_review: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    reason: Mapped[ReportReason]
    # A settled report no longer counts. Its row prevents a second report by the same member.
    is_settled: Mapped[bool] = mapped_column(default=False)
