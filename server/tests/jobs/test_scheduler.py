from deedbook.jobs.job import Job
from deedbook.jobs.scheduler import run_job

EMPTY_JOB = Job("example", "0 * * * *", lambda services: None)


def test_job_is_skipped_while_its_lock_is_held(services):
    results = []
    outer_job = Job("example", "0 * * * *", lambda _: results.append(run_job(EMPTY_JOB, services)))

    run_job(outer_job, services)

    assert results == [False]


def test_lock_is_released_after_a_run(services):
    run_job(EMPTY_JOB, services)

    assert run_job(EMPTY_JOB, services)
