from uuid import UUID

from fastapi import APIRouter, Depends

from deedbook.auth.dependencies import CurrentAccount
from deedbook.community.schemas import ModerationQueue, PageCursor, ReportedPostPage
from deedbook.errors import ForbiddenError
from deedbook.moderation.service import hide_post, read_queue, restore_post
from deedbook.services import ServicesDep


async def require_moderator(account: CurrentAccount) -> None:
    if not account.is_moderator:
        raise ForbiddenError("isModerator=false does not allow this request")


router = APIRouter(
    prefix="/moderation/posts", tags=["moderation"], dependencies=[Depends(require_moderator)]
)


@router.get("")
def list_reported_posts(
    account: CurrentAccount,
    services: ServicesDep,
    queue: ModerationQueue = "pending",
    cursor: PageCursor | None = None,
) -> ReportedPostPage:
    """queue=pending awaits a decision; queue=hidden was hidden by a moderator."""
    with services.database.begin() as session:
        return read_queue(session, account.id, queue, cursor)


@router.post("/{post_id}/hide", status_code=204)
def hide_reported_post(post_id: UUID, services: ServicesDep) -> None:
    with services.database.begin() as session:
        hide_post(session, post_id)


@router.post("/{post_id}/restore", status_code=204)
def restore_reported_post(post_id: UUID, services: ServicesDep) -> None:
    with services.database.begin() as session:
        restore_post(session, post_id)
