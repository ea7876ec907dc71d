from datetime import datetime
from enum import Enum, auto
from typing import TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from deedbook.database import Base


class SyncEpoch(Base):
    """The table's single row identifies the history that a cursor's revision belongs to."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class SyncedRow(Base):
    """Base of every table that phones replicate. Change rows only through AccountWriter."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The timestamp of the last write from a phone; UNIX_EPOCH if only the server has written.
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The parent whose deletion cascaded to this row. Restoring that parent restores this row.
    deleted_with_id: Mapped[UUID | None]


RowT = TypeVar("RowT", bound=SyncedRow)


class OnDelete(Enum):
    """The effect of deleting a parent on the live rows that refer to it."""

    CASCADE = auto()
    RESTRICT = auto()
    # The child keeps the id of the deleted parent and remains writable.
    KEEP = auto()


def build_table_args(**references: tuple[str, OnDelete]) -> tuple[SchemaItem, ...]:
    """Returns a synced table's indexes and foreign keys.

    Each keyword maps a column name to (parent table name, OnDelete). Every foreign key includes
    user_id, so a row cannot refer to another account's row.
    """
    table_args: list[SchemaItem] = [Index(None, "user_id", "revision")]
    for column_name, (parent_table_name, on_delete) in references.items():
        foreign_key = ForeignKeyConstraint(
            ["user_id", column_name],
            [f"{parent_table_name}.user_id", f"{parent_table_name}.id"],
            deferrable=True,
            initially="DEFERRED",
            info={"column_name": column_name, "on_delete": on_delete},
        )
        table_args += [foreign_key, Index(None, column_name, "user_id")]
    return tuple(table_args)
