from datetime import timedelta

from deedbook.jobs import scheduler
from deedbook.jobs.job import Job
from deedbook.jobs.scheduler import run_job, run_scheduled_job

EMPTY_JOB = Job("example", "0 * * * *", lambda services: None)


def test_job_is_skipped_while_its_lock_is_held(services):
    results = []
    outer_job = Job("example", "0 * * * *", lambda _: results.append(run_job(EMPTY_JOB, services)))

    run_job(outer_job, services)

    assert results == [False]


def test_lock_is_released_after_a_run(services):
    run_job(EMPTY_JOB, services)

    assert run_job(EMPTY_JOB, services)


def count_runs_of_two_triggers(services):
    runs = []
    for _ in range(2):
        run_scheduled_job(Job("example", "0 * * * *", runs.append), services)
    return len(runs)


def test_scheduled_time_is_claimed_by_one_process(services):
    assert count_runs_of_two_triggers(services) == 1


def test_next_scheduled_time_is_claimed_again(services, monkeypatch):
    monkeypatch.setattr(scheduler, "CLAIM_PERIOD", timedelta())

    assert count_runs_of_two_triggers(services) == 2
