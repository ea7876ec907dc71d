"""Fixed-window rate limits. Each window has its own row, so a limit resets without a job."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from deedbook.errors import QuotaExceededError
from deedbook.quotas.models import QuotaUsage
from deedbook.schemas import UNIX_EPOCH


@dataclass(frozen=True)
class Quota:
    name: str
    limit: int
    window: timedelta

    def get_window_end(self, now: datetime) -> datetime:
        return now - (now - UNIX_EPOCH) % self.window + self.window

    def count_remaining(self, session: Session, user_id: UUID, now: datetime) -> int:
        query = select(QuotaUsage.used_count).filter_by(**self._build_key(user_id, now))
        return self.limit - (session.scalar(query) or 0)

    def consume_unit(self, session: Session, user_id: UUID, now: datetime) -> None:
        """One statement checks and increments, so concurrent requests cannot exceed limit."""
        key = self._build_key(user_id, now)
        statement = (
            insert(QuotaUsage)
            .values(**key, used_count=1)
            .on_conflict_do_update(
                index_elements=list(key),
                set_={"used_count": QuotaUsage.used_count + 1},
                where=QuotaUsage.used_count < self.limit,
            )
            .returning(QuotaUsage.used_count)
        )
        if session.scalar(statement) is None:
            window_end = self.get_window_end(now).isoformat()
            raise QuotaExceededError(
                f"quota={self.name} is at limit={self.limit} until {window_end}"
            )

    def refund_unit(self, session: Session, user_id: UUID, consumed_at: datetime) -> None:
        statement = update(QuotaUsage).filter_by(**self._build_key(user_id, consumed_at))
        session.execute(statement.values(used_count=QuotaUsage.used_count - 1))

    def _build_key(self, user_id: UUID, now: datetime) -> dict[str, object]:
        return {"user_id": user_id, "name": self.name, "window_end": self.get_window_end(now)}
