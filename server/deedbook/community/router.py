from uuid import UUID

from fastapi import APIRouter

from deedbook.auth.dependencies import CurrentAccount, SubscribedAccount
from deedbook.community.queries import read_comments, read_feed, read_post
from deedbook.community.schemas import FeedPost, PageCursor, PostPage, PostWrite, ReportWrite
from deedbook.community.service import add_post, add_report, remove_post
from deedbook.services import ServicesDep

router = APIRouter(prefix="/posts", tags=["community"])


@router.get("")
def list_posts(
    account: CurrentAccount, services: ServicesDep, cursor: PageCursor | None = None
) -> PostPage:
    """Newest first."""
    with services.database.begin() as session:
        return read_feed(session, account.id, cursor)


@router.post("")
def create_post(write: PostWrite, account: SubscribedAccount, services: ServicesDep) -> FeedPost:
    with services.database.begin() as session:
        return add_post(session, account.id, write, services.clock.get_now())


@router.get("/{post_id}")
def get_post(post_id: UUID, account: CurrentAccount, services: ServicesDep) -> FeedPost:
    with services.database.begin() as session:
        return read_post(session, account.id, post_id)


@router.delete("/{post_id}", status_code=204)
def delete_post(post_id: UUID, account: CurrentAccount, services: ServicesDep) -> None:
    """post_id may be the id of a comment. Deleting a post deletes its comments."""
    with services.database.begin() as session:
        remove_post(session, account.id, post_id)


@router.get("/{post_id}/comments")
def list_comments(
    post_id: UUID, account: CurrentAccount, services: ServicesDep, cursor: PageCursor | None = None
) -> PostPage:
    """Oldest first."""
    with services.database.begin() as session:
        return read_comments(session, account.id, post_id, cursor)


@router.post("/{post_id}/comments")
def create_comment(
    post_id: UUID, write: PostWrite, account: SubscribedAccount, services: ServicesDep
) -> FeedPost:
    with services.database.begin() as session:
        return add_post(session, account.id, write, services.clock.get_now(), parent_id=post_id)


@router.post("/{post_id}/reports", status_code=204)
def report_post(
    post_id: UUID, write: ReportWrite, account: CurrentAccount, services: ServicesDep
) -> None:
    """post_id may be the id of a comment. A member's second report changes nothing."""
    with services.database.begin() as session:
        add_report(session, account.id, post_id, write.reason, services.clock.get_now())
