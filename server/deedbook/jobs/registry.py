from deedbook.auth.jobs import delete_expired_sessions
from deedbook.jobs.job import Job
from deedbook.media.jobs import delete_unreferenced_media

JOBS = [
    Job("media-cleanup", "45 3 * * *", delete_unreferenced_media),
    Job("session-cleanup", "30 3 * * *", delete_expired_sessions),
]
