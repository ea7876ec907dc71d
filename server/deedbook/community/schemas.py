from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from deedbook.community.models import PostStatus, ReportReason
from deedbook.schemas import ApiModel, limit_text

MAX_BODY_LENGTH = 2000

PageCursor = Annotated[int, Field(ge=0, lt=2**53)]
ModerationQueue = Literal["pending", "hidden"]


class PostWrite(ApiModel):
    """A client that sends an id can repeat the request without creating a second post."""

    id: UUID = Field(default_factory=uuid4)
    body: Annotated[str, limit_text(MAX_BODY_LENGTH, min_length=1)]


class PostRecord(ApiModel):
    """A post, or a comment if postId is not null."""

    id: UUID
    post_id: UUID | None
    author_id: UUID
    body: str
    status: PostStatus
    created_at: datetime


class FeedPost(PostRecord):
    author_name: str
    comment_count: int
    is_reported_by_viewer: bool


class PostPage(ApiModel):
    items: list[FeedPost]
    next_cursor: int | None


class ReportWrite(ApiModel):
    reason: ReportReason


class ReportCount(ApiModel):
    reason: ReportReason
    count: int


class ReportedPost(FeedPost):
    reports: list[ReportCount]


class ReportedPostPage(ApiModel):
    items: list[ReportedPost]
    next_cursor: int | None
