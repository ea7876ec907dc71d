from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select

from deedbook.jobs.job import Job
from deedbook.jobs.registry import JOBS
from deedbook.services import Services


def run_job(job: Job, services: Services) -> bool:
    """Runs job under an advisory lock. Returns False if another process holds the lock."""
    with services.database.begin() as session:
        lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(f"job:{job.name}")))
        if not session.scalar(lock_query):
            return False
        job.run(services)
        return True


@contextmanager
def run_scheduler(services: Services) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        trigger = CronTrigger.from_crontab(job.crontab, timezone=UTC)
        scheduler.add_job(run_job, trigger, args=(job, services), name=job.name)
    scheduler.start(paused=not services.settings.scheduler_enabled)
    try:
        yield
    finally:
        scheduler.shutdown()
