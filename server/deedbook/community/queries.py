"""Reads posts with their author and counts, in one statement for a page."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import Session, aliased

from deedbook.accounts.models import Account
from deedbook.community.models import Post, Report
from deedbook.community.schemas import FeedPost, PostPage
from deedbook.errors import NotFoundError

PAGE_SIZE = 20
IS_SHOWN = Post.status != "hidden"


def build_columns(viewer_id: UUID) -> list[ColumnElement[Any]]:
    comment = aliased(Post)
    comment_count = select(func.count()).where(
        comment.post_id == Post.id, comment.status != "hidden"
    )
    is_reported = exists().where(Report.post_id == Post.id, Report.reporter_id == viewer_id)
    return [
        *Post.__table__.columns,
        Account.display_name.label("author_name"),
        comment_count.label("comment_count"),
        is_reported.label("is_reported_by_viewer"),
    ]


def read_page(
    session: Session,
    viewer_id: UUID,
    condition: ColumnElement[bool],
    cursor: int | None = None,
    *,
    is_ascending: bool = False,
) -> PostPage:
    query = (
        select(*build_columns(viewer_id))
        .join_from(Post, Account)
        .where(condition)
        .order_by(Post.sequence.asc() if is_ascending else Post.sequence.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        query = query.where(Post.sequence > cursor if is_ascending else Post.sequence < cursor)
    rows = session.execute(query).all()
    return PostPage(
        items=[FeedPost.model_validate(row) for row in rows[:PAGE_SIZE]],
        next_cursor=rows[PAGE_SIZE - 1].sequence if len(rows) > PAGE_SIZE else None,
    )


def read_post(session: Session, viewer_id: UUID, post_id: UUID) -> FeedPost:
    posts = read_page(session, viewer_id, IS_SHOWN & (Post.id == post_id)).items
    if not posts:
        raise NotFoundError(f"post_id={post_id} does not exist or is hidden")
    return posts[0]


def read_feed(session: Session, viewer_id: UUID, cursor: int | None) -> PostPage:
    return read_page(session, viewer_id, IS_SHOWN & Post.post_id.is_(None), cursor)


def read_comments(session: Session, viewer_id: UUID, post_id: UUID, cursor: int | None) -> PostPage:
    post = read_post(session, viewer_id, post_id)
    return read_page(
        session, viewer_id, IS_SHOWN & (Post.post_id == post.id), cursor, is_ascending=True
    )
