from deedbook.accounts.jobs import send_access_reminders
from deedbook.auth.jobs import delete_expired_sessions
from deedbook.auto_post.jobs import post_monthly_figures
from deedbook.calendar_links.jobs import sync_all_links
from deedbook.jobs.job import Job
from deedbook.media.jobs import delete_unreferenced_media
from deedbook.quotas.jobs import delete_expired_usages

JOBS = [
    Job("access-reminders", "20 * * * *", send_access_reminders),
    Job("limit-reset", "0 0 * * *", delete_expired_usages),
    # Every time zone reaches midnight on a quarter of an hour.
    Job("auto-post", "*/15 * * * *", post_monthly_figures),
    Job("calendar-sync", "20 * * * *", sync_all_links),
    Job("media-cleanup", "45 3 * * *", delete_unreferenced_media),
    Job("session-cleanup", "30 3 * * *", delete_expired_sessions),
]
