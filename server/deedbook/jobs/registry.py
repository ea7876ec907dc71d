from deedbook.auth.jobs import delete_expired_sessions
from deedbook.calendar_links.jobs import sync_all_links
from deedbook.jobs.job import Job
from deedbook.media.jobs import delete_unreferenced_media

JOBS = [
    Job("calendar-sync", "20 * * * *", sync_all_links),
    Job("media-cleanup", "45 3 * * *", delete_unreferenced_media),
    Job("session-cleanup", "30 3 * * *", delete_expired_sessions),
]
