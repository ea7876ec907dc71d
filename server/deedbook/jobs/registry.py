from deedbook.auth.jobs import delete_expired_sessions
from deedbook.jobs.job import Job

JOBS = [
    Job("session-cleanup", "30 3 * * *", delete_expired_sessions),
]
