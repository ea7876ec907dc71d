"""A cursor is "0" before the first pull and "<epoch>.<revision>" afterwards."""

from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from deedbook.errors import ConflictError
from deedbook.sync.models import SyncEpoch

INITIAL_CURSOR = "0"
CURSOR_PATTERN = r"^(0|[0-9a-f]{32}\.[0-9]{1,18})$"
EPOCH_QUERY = select(SyncEpoch.id)


def format_cursor(epoch: UUID, revision: int) -> str:
    return f"{epoch.hex}.{revision}"


def parse_cursor(cursor: str, epoch: UUID, account_revision: int) -> int:
    """Returns the cursor's revision. Raises ConflictError if it predates a database restore."""
    if cursor == INITIAL_CURSOR:
        return 0
    cursor_epoch, cursor_revision = cursor.split(".")
    if cursor_epoch != epoch.hex or int(cursor_revision) > account_revision:
        raise ConflictError(f"since={cursor} belongs to another epoch; pull with since=0")
    return int(cursor_revision)


def read_epoch(session: Session) -> UUID:
    return session.scalars(EPOCH_QUERY).one()


def advance_epoch(session: Session) -> None:
    session.execute(update(SyncEpoch).values(id=uuid4()))
