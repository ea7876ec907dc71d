"""Operations on everything that an account holds. Neither needs a subscription."""

from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import StreamingResponse

from deedbook.account_data.export import generate_export_entries
from deedbook.account_data.zip_stream import stream_zip
from deedbook.accounts.service import lock_account
from deedbook.auth.dependencies import CurrentAccount
from deedbook.mail.mailer import try_send_mail
from deedbook.mail.messages import build_account_deleted_mail
from deedbook.media.storage import delete_account_files
from deedbook.services import ServicesDep

router = APIRouter(prefix="/account", tags=["account"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/export", response_class=ZipResponse)
def export_account(account: CurrentAccount, services: ServicesDep) -> ZipResponse:
    return ZipResponse(
        stream_zip(generate_export_entries(services, account), services.clock.get_now()),
        headers={
            "Content-Disposition": 'attachment; filename="deedbook-export.zip"',
            "Cache-Control": "no-store",
        },
    )


@router.delete("", status_code=204)
def delete_account(account: CurrentAccount, services: ServicesDep, tasks: BackgroundTasks) -> None:
    """Foreign keys cascade from the account to its rows and to the sessions behind its tokens."""
    with services.database.begin() as session:
        session.delete(lock_account(session, account.id))
    delete_account_files(services.settings, account.id)
    tasks.add_task(try_send_mail, services.mailer, build_account_deleted_mail(account))
