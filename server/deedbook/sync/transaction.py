from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from deedbook.accounts.service import lock_account
from deedbook.services import Services
from deedbook.sync.events import publish_revision
from deedbook.sync.registry import CHANGE_HANDLERS
from deedbook.sync.writer import AccountWriter


@contextmanager
def begin_write(services: Services, account_id: UUID) -> Iterator[AccountWriter]:
    """Opens the database transaction in which a request or a job changes synced rows.

    The account's row lock makes revisions commit in ascending order.
    """
    with services.database.begin() as session:
        account = lock_account(session, account_id)
        initial_revision = account.revision
        writer = AccountWriter(session, account, services.clock.get_now())
        yield writer
        if account.revision != initial_revision:
            for handle_changes in CHANGE_HANDLERS:
                handle_changes(writer)
            publish_revision(session, account)
