"""Add bills, auto-post and billing"""

import sqlalchemy as sa
from alembic import op

revision = "230ac28647f6"
down_revision = "2d2b3ac58b1d"


def upgrade() -> None:
    op.create_table(
        "monthly_estimates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("rental_type", sa.Text(), nullable=False),
        sa.Column("rent", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("costs", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_monthly_estimates_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "property_id", "month_start", name=op.f("pk_monthly_estimates")
        ),
    )
    op.create_table(
        "recurring_bills",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("payee", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("branch_code", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("included_in_monthly_costs", sa.Boolean(), nullable=False),
        sa.Column("monthly_until", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "owner_id"],
            ["owners.user_id", "owners.id"],
            name=op.f("fk_recurring_bills_user_id_owner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_recurring_bills_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_recurring_bills_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_recurring_bills")),
    )
    op.create_index(
        op.f("ix_recurring_bills_owner_id_user_id"),
        "recurring_bills",
        ["owner_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_recurring_bills_property_id_user_id"),
        "recurring_bills",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_recurring_bills_user_id_revision"),
        "recurring_bills",
        ["user_id", "revision"],
        unique=False,
    )
    op.add_column("accounts", sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "accounts", sa.Column("billing_event_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("accounts", sa.Column("welcomed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "accounts", sa.Column("reminded_access_until", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column("properties", sa.Column("next_post_date", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("properties", "next_post_date")
    op.drop_column("accounts", "reminded_access_until")
    op.drop_column("accounts", "welcomed_at")
    op.drop_column("accounts", "billing_event_at")
    op.drop_column("accounts", "trial_ends_at")
    op.drop_index(op.f("ix_recurring_bills_user_id_revision"), table_name="recurring_bills")
    op.drop_index(op.f("ix_recurring_bills_property_id_user_id"), table_name="recurring_bills")
    op.drop_index(op.f("ix_recurring_bills_owner_id_user_id"), table_name="recurring_bills")
    op.drop_table("recurring_bills")
    op.drop_table("monthly_estimates")
