from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from deedbook.community.models import Post, Report
from deedbook.community.queries import read_page
from deedbook.community.schemas import ModerationQueue, ReportCount, ReportedPost, ReportedPostPage
from deedbook.community.service import lock_post

QUEUE_CONDITIONS = {
    "pending": Post.status.in_(["reported", "hidden"]) & Post.needs_review,
    "hidden": (Post.status == "hidden") & ~Post.needs_review,
}


def read_queue(
    session: Session, viewer_id: UUID, queue: ModerationQueue, cursor: int | None
) -> ReportedPostPage:
    page = read_page(session, viewer_id, QUEUE_CONDITIONS[queue], cursor)
    counts = count_open_reports(session, [post.id for post in page.items])
    return ReportedPostPage(
        items=[ReportedPost(**post.model_dump(), reports=counts[post.id]) for post in page.items],
        next_cursor=page.next_cursor,
    )


def count_open_reports(session: Session, post_ids: list[UUID]) -> dict[UUID, list[ReportCount]]:
    query = (
        select(Report.post_id, Report.reason, func.count())
        .where(Report.post_id.in_(post_ids), ~Report.is_settled)
        .group_by(Report.post_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    counts = defaultdict(list)
    for post_id, reason, count in session.execute(query):
        counts[post_id].append(ReportCount(reason=reason, count=count))
    return counts


def hide_post(session: Session, post_id: UUID) -> None:
    post = lock_post(session, post_id)
    post.status = "hidden"
    post.needs_review = False


def restore_post(session: Session, post_id: UUID) -> None:
    post = lock_post(session, post_id)
    post.status = "visible"
    post.needs_review = False
    session.execute(update(Report).where(Report.post_id == post_id).values(is_settled=True))
