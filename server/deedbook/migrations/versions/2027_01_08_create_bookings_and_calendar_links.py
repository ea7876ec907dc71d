"""Create bookings and calendar links"""

import sqlalchemy as sa
from alembic import op

revision = "2d2b3ac58b1d"
down_revision = "2f3b5ab5fe72"


def upgrade() -> None:
    op.create_table(
        "calendar_links",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_calendar_links_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_calendar_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_calendar_links")),
    )
    op.create_index(
        op.f("ix_calendar_links_property_id_user_id"),
        "calendar_links",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_calendar_links_user_id_revision"),
        "calendar_links",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("nights", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=13, scale=2), nullable=True),
        sa.Column("platform_fee", sa.Numeric(precision=13, scale=2), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("calendar_link_id", sa.Uuid(), nullable=True),
        sa.Column("external_uid", sa.Text(), nullable=True),
        sa.Column("feed_kind", sa.Text(), nullable=True),
        sa.Column("is_in_feed", sa.Boolean(), nullable=False),
        sa.Column("review_reason", sa.Text(), nullable=True),
        sa.Column("suspended_review_reason", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "calendar_link_id"],
            ["calendar_links.user_id", "calendar_links.id"],
            name=op.f("fk_bookings_user_id_calendar_link_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_bookings_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_bookings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_calendar_link_id_user_id"),
        "bookings",
        ["calendar_link_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_property_id_user_id"),
        "bookings",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_user_id_revision"), "bookings", ["user_id", "revision"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_bookings_user_id_revision"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_property_id_user_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_calendar_link_id_user_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_calendar_links_user_id_revision"), table_name="calendar_links")
    op.drop_index(op.f("ix_calendar_links_property_id_user_id"), table_name="calendar_links")
    op.drop_table("calendar_links")
