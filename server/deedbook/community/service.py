"""A member's writes. Each locks the account before a post, in the order of an account deletion."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from deedbook.accounts.service import lock_account
from deedbook.community.models import Post, Report, ReportReason
from deedbook.community.queries import read_post
from deedbook.community.schemas import FeedPost, PostWrite
from deedbook.errors import ConflictError, ForbiddenError, NotFoundError
from deedbook.quotas.service import Quota

HIDE_THRESHOLD = 3
POST_QUOTA = Quota("posts", limit=10, window=timedelta(hours=1))
COMMENT_QUOTA = Quota("comments", limit=60, window=timedelta(hours=1))
REPORT_QUOTA = Quota("reports", limit=30, window=timedelta(hours=1))


def lock_post(session: Session, post_id: UUID) -> Post:
    post = session.get(Post, post_id, with_for_update=True)
    if post is None:
        raise NotFoundError(f"post_id={post_id} does not exist")
    return post


def add_post(
    session: Session,
    author_id: UUID,
    write: PostWrite,
    now: datetime,
    parent_id: UUID | None = None,
) -> FeedPost:
    """Adds a comment if parent_id is given. A repeated write returns the stored post."""
    lock_account(session, author_id)
    if parent_id is not None:
        parent = lock_post(session, parent_id)
        if parent.status == "hidden" or parent.post_id is not None:
            raise NotFoundError(f"post_id={parent_id} is hidden or is a comment")

    values = {"id": write.id, "post_id": parent_id, "author_id": author_id, "body": write.body}
    statement = insert(Post).values(**values, created_at=now).on_conflict_do_nothing()
    if session.scalar(statement.returning(Post.id)):
        quota = POST_QUOTA if parent_id is None else COMMENT_QUOTA
        quota.consume_unit(session, author_id, now)
    elif not session.scalar(select(Post.id).filter_by(**values)):
        raise ConflictError(f"id={write.id} belongs to a different post")
    return read_post(session, author_id, write.id)


def remove_post(session: Session, author_id: UUID, post_id: UUID) -> None:
    lock_account(session, author_id)
    post = lock_post(session, post_id)
    if post.author_id != author_id:
        raise ForbiddenError(f"post_id={post_id} has a different author")
    session.delete(post)


def add_report(
    session: Session, reporter_id: UUID, post_id: UUID, reason: ReportReason, now: datetime
) -> None:
    """The post's lock serialises concurrent reports, so each counts those before it."""
    lock_account(session, reporter_id)
    post = lock_post(session, post_id)
    if post.author_id == reporter_id:
        raise ForbiddenError(f"post_id={post_id} cannot be reported by its author")
    previous_report = session.get(Report, (post_id, reporter_id))
    if post.status == "hidden" or previous_report is not None:
        return

    REPORT_QUOTA.consume_unit(session, reporter_id, now)
    session.add(Report(post_id=post_id, reporter_id=reporter_id, reason=reason))
    count_query = select(func.count()).where(Report.post_id == post_id, ~Report.is_settled)
    post.status = "hidden" if session.scalars(count_query).one() >= HIDE_THRESHOLD else "reported"
    post.needs_review = True
