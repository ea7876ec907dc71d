import logging
from concurrent.futures import ThreadPoolExecutor
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select

from deedbook.accounts.models import Account
from deedbook.accounts.subscription import get_subscription_status
from deedbook.calendar_links.download import download_feed
from deedbook.calendar_links.errors import FeedError
from deedbook.calendar_links.importing import import_events
from deedbook.calendar_links.models import CalendarLink
from deedbook.calendar_links.parsing import FeedEvent, parse_feed
from deedbook.properties.models import Property
from deedbook.services import Services
from deedbook.sync.transaction import begin_write

MAX_CONCURRENT_DOWNLOADS = 12

logger = logging.getLogger(__name__)


def sync_all_links(services: Services) -> None:
    with ThreadPoolExecutor(MAX_CONCURRENT_DOWNLOADS) as executor:
        futures = {
            link.id: executor.submit(sync_link, services, link, account)
            for link, account in list_syncable_links(services)
        }
    for link_id, future in futures.items():
        if error := future.exception():
            logger.error("Calendar sync failed for link_id=%s", link_id, exc_info=error)


def list_syncable_links(
    services: Services, *conditions: ColumnElement[bool]
) -> list[tuple[CalendarLink, Account]]:
    """Omits sold properties, lapsed accounts, and links that must wait for Retry-After."""
    now = services.clock.get_now()
    query = (
        select(CalendarLink, Account)
        .join(Account, Account.id == CalendarLink.user_id)
        .join(
            Property, (Property.user_id == Account.id) & (Property.id == CalendarLink.property_id)
        )
        .where(
            CalendarLink.deleted_at.is_(None),
            CalendarLink.retry_at.is_(None) | (CalendarLink.retry_at <= now),
            Property.sale_date.is_(None),
            *conditions,
        )
    )
    with services.database.begin() as session:
        return [
            (link, account)
            for link, account in session.execute(query)
            if get_subscription_status(account, now) != "none"
        ]


def sync_link(services: Services, link: CalendarLink, account: Account) -> None:
    """link and account are detached; no connection or lock is held during the download."""
    result = read_feed(services, link, account)
    with begin_write(services, account.id) as writer:
        row = writer.find_row(CalendarLink, link.id)
        if row is None or row.deleted_at is not None or row.url != link.url:
            return
        if isinstance(result, FeedError):
            writer.update_row(
                row,
                {
                    "status": "error",
                    "last_error": result.failure.value,
                    "retry_at": result.retry_at,
                },
            )
        else:
            import_events(writer, row, result)
            writer.update_row(row, {"status": "ok", "last_error": None, "last_sync_at": writer.now})


def read_feed(
    services: Services, link: CalendarLink, account: Account
) -> list[FeedEvent] | FeedError:
    try:
        body = download_feed(link.url, services.feed_network, services.clock.get_now())
        return parse_feed(body, ZoneInfo(account.time_zone))
    except FeedError as error:
        return error
