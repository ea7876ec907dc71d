from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from deedbook.jobs.job import Job
from deedbook.jobs.models import JobClaim
from deedbook.jobs.registry import JOBS
from deedbook.services import Services

# Above the clock difference between servers, and below every job's interval.
CLAIM_PERIOD = timedelta(minutes=5)


def run_job(job: Job, services: Services) -> bool:
    """Runs job under an advisory lock. Returns False if another process holds the lock."""
    with services.database.begin() as session:
        lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(f"job:{job.name}")))
        if not session.scalar(lock_query):
            return False
        job.run(services)
        return True


def run_scheduled_job(job: Job, services: Services) -> None:
    """Every process calls this at the scheduled time; only the first to claim the run does it."""
    claim_statement = (
        insert(JobClaim)
        .values(name=job.name, claimed_at=func.now())
        .on_conflict_do_update(
            index_elements=["name"],
            set_={"claimed_at": func.now()},
            where=JobClaim.claimed_at < func.now() - CLAIM_PERIOD,
        )
        .returning(JobClaim.name)
    )
    with services.database.begin() as session:
        is_claimed = session.scalar(claim_statement) is not None
    if is_claimed:
        run_job(job, services)


@contextmanager
def run_scheduler(services: Services) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        trigger = CronTrigger.from_crontab(job.crontab, timezone=UTC)
        scheduler.add_job(run_scheduled_job, trigger, args=(job, services), name=job.name)
    scheduler.start(paused=not services.settings.scheduler_enabled)
    try:
        yield
    finally:
        scheduler.shutdown()
