"""Controls for end-to-end tests."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from deedbook.accounts.models import SubscriptionStatus
from deedbook.accounts.service import lock_account
from deedbook.auth.dependencies import CurrentAccount
from deedbook.errors import NotFoundError
from deedbook.jobs.registry import JOBS
from deedbook.jobs.scheduler import run_job
from deedbook.schemas import ApiModel, Timestamp
from deedbook.services import ServicesDep
from deedbook.sync.events import publish_profile_change
from dev.demo.community import generate_posts
from dev.stand_ins.clock import AdjustableClock
from dev.stand_ins.feed_network import FeedResponse, MemoryFeedNetwork
from dev.stand_ins.identity_provider import render_account_chooser

router = APIRouter(prefix="/dev", tags=["dev"])


class ClockUpdate(ApiModel):
    now: Timestamp


class SubscriptionUpdate(ApiModel):
    status: SubscriptionStatus


@router.put("/calendars/{name}", status_code=204)
async def publish_calendar(
    name: str, request: Request, services: ServicesDep, delay_seconds: float = 0
) -> None:
    assert isinstance(services.feed_network, MemoryFeedNetwork)
    services.feed_network.responses[name] = FeedResponse(
        await request.body(), delay_seconds=delay_seconds
    )


@router.put("/clock", status_code=204)
def set_clock(update: ClockUpdate, services: ServicesDep) -> None:
    assert isinstance(services.clock, AdjustableClock)
    services.clock.set_now(update.now)


@router.get("/console-accounts")
def show_account_chooser(state: str) -> HTMLResponse:
    return HTMLResponse(render_account_chooser(state))


@router.post("/jobs/{name}", status_code=204)
def trigger_job(name: str, services: ServicesDep) -> None:
    jobs_by_name = {job.name: job for job in JOBS}
    if name not in jobs_by_name:
        raise NotFoundError(f"name={name} is not one of {sorted(jobs_by_name)}")
    run_job(jobs_by_name[name], services)


@router.post("/posts", status_code=204)
def create_posts(post_count: int, account: CurrentAccount, services: ServicesDep) -> None:
    with services.database.begin() as session:
        generate_posts(session, account.id, post_count)


@router.put("/subscription", status_code=204)
def set_subscription(
    update: SubscriptionUpdate, account: CurrentAccount, services: ServicesDep
) -> None:
    with services.database.begin() as session:
        locked_account = lock_account(session, account.id)
        locked_account.subscription_override = update.status
        publish_profile_change(session, locked_account)
