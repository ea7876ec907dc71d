"""Carries each account's new revision to its sockets, across server processes."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import URL, bindparam, func, select
from sqlalchemy.orm import Session

from deedbook.accounts.models import Account

CHANNEL = "account_revisions"
RECONNECT_DELAY_SECONDS = 1
NOTIFY_QUERY = select(func.pg_notify(CHANNEL, bindparam("payload")))

logger = logging.getLogger(__name__)


def publish_revision(session: Session, account: Account) -> None:
    """PostgreSQL delivers the notification when session commits."""
    session.execute(NOTIFY_QUERY, {"payload": f"{account.id} {account.revision}"})


def publish_profile_change(session: Session, locked_account: Account) -> None:
    """Advances the revision so that connected phones pull; every pull carries the profile."""
    locked_account.revision += 1
    publish_revision(session, locked_account)


class RevisionBroadcaster:
    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url.set(drivername="postgresql")
        self._queues: dict[UUID, set[asyncio.Queue[int]]] = {}

    @contextmanager
    def subscribe_account(self, account_id: UUID) -> Iterator[asyncio.Queue[int]]:
        queue: asyncio.Queue[int] = asyncio.Queue()
        self._queues.setdefault(account_id, set()).add(queue)
        try:
            yield queue
        finally:
            self._queues[account_id].remove(queue)
            if not self._queues[account_id]:
                del self._queues[account_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection lost: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        conninfo = self._database_url.render_as_string(hide_password=False)
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while disconnected are lost, so current revisions are sent first.
            cursor = await connection.execute(
                "SELECT id, revision FROM accounts WHERE id = ANY(%s)", [list(self._queues)]
            )
            for account_id, revision in await cursor.fetchall():
                self._broadcast_revision(account_id, revision)
            async for notification in connection.notifies():
                account_id, revision = notification.payload.split()
                self._broadcast_revision(UUID(account_id), int(revision))

    def _broadcast_revision(self, account_id: UUID, revision: int) -> None:
        for queue in self._queues.get(account_id, ()):
            queue.put_nowait(revision)
