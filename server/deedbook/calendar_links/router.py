from uuid import UUID

from fastapi import APIRouter

from deedbook.auth.dependencies import SubscribedAccount
from deedbook.calendar_links.jobs import list_syncable_links, sync_link
from deedbook.calendar_links.models import CalendarLink
from deedbook.calendar_links.schemas import CalendarLinkRecord, CalendarLinkWrite
from deedbook.calendar_links.service import CALENDAR_LINKS
from deedbook.errors import NotFoundError
from deedbook.services import ServicesDep
from deedbook.sync.records import Records
from deedbook.sync.schemas import DeletionTimestamp, WriteList, WriteResult

router = APIRouter(prefix="/calendar-links", tags=["calendar-links"])


@router.post("")
def create_calendar_link(write: CalendarLinkWrite, records: Records) -> CalendarLinkRecord:
    return records.create_record(CALENDAR_LINKS, write)


@router.put("")
def put_calendar_links(
    writes: WriteList[CalendarLinkWrite], records: Records
) -> list[WriteResult[CalendarLinkRecord]]:
    return records.put_records(CALENDAR_LINKS, writes)


@router.put("/{record_id}")
def put_calendar_link(
    record_id: UUID, write: CalendarLinkWrite, records: Records
) -> CalendarLinkRecord:
    return records.put_record(CALENDAR_LINKS, record_id, write)


@router.delete("/{record_id}")
def delete_calendar_link(
    record_id: UUID, updated_at: DeletionTimestamp, records: Records
) -> CalendarLinkRecord:
    return records.delete_record(CALENDAR_LINKS, record_id, updated_at)


@router.post("/{record_id}/sync")
def sync_calendar_link(
    record_id: UUID, account: SubscribedAccount, services: ServicesDep
) -> CalendarLinkRecord:
    """A feed that cannot be read is reported in the link's status and lastError."""
    for link, link_account in list_syncable_links(
        services, CalendarLink.user_id == account.id, CalendarLink.id == record_id
    ):
        sync_link(services, link, link_account)
    with services.database.begin() as session:
        row = session.get(CalendarLink, (account.id, record_id))
    if row is None or row.deleted_at is not None:
        raise NotFoundError(f"id={record_id} does not exist")
    return CalendarLinkRecord.model_validate(row)
