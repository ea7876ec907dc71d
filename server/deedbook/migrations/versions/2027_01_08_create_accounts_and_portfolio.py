"""Create accounts and portfolio"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "a8c835f07cc3"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_year_start_month", sa.Integer(), nullable=False),
        sa.Column("tax_year_start_day", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("access_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subscription_override", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("provider_subject", name=op.f("uq_accounts_provider_subject")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "refreshed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "owners",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("tax_year_start_month", sa.Integer(), nullable=True),
        sa.Column("tax_year_start_day", sa.Integer(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_owners_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_owners")),
    )
    op.create_index(
        op.f("ix_owners_user_id_revision"), "owners", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "properties",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("owner_transfers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("purchase_price", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("current_value", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("sale_date", sa.Date(), nullable=True),
        sa.Column("sale_price", sa.Numeric(precision=13, scale=2), nullable=True),
        sa.Column("bond_balance", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("bond_balance_date", sa.Date(), nullable=True),
        sa.Column("bond_rate_pct", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("bond_term_months", sa.Integer(), nullable=True),
        sa.Column("bond_repayment_type", sa.Text(), nullable=False),
        sa.Column("bond_payment_override", sa.Numeric(precision=13, scale=2), nullable=True),
        sa.Column("access_bond_available", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("rental_type", sa.Text(), nullable=False),
        sa.Column("monthly_rent", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("monthly_costs", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("auto_post_monthly", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "owner_id"],
            ["owners.user_id", "owners.id"],
            name=op.f("fk_properties_user_id_owner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_properties_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_properties")),
    )
    op.create_index(
        op.f("ix_properties_owner_id_user_id"), "properties", ["owner_id", "user_id"], unique=False
    )
    op.create_index(
        op.f("ix_properties_user_id_revision"), "properties", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "transactions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("source_ref", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "owner_id"],
            ["owners.user_id", "owners.id"],
            name=op.f("fk_transactions_user_id_owner_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_transactions_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_owner_id_user_id"),
        "transactions",
        ["owner_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_property_id_user_id"),
        "transactions",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_user_id_revision"),
        "transactions",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "value_histories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_value_histories_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_value_histories_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_value_histories")),
    )
    op.create_index(
        op.f("ix_value_histories_property_id_user_id"),
        "value_histories",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_value_histories_user_id_revision"),
        "value_histories",
        ["user_id", "revision"],
        unique=False,
    )
    op.execute("INSERT INTO sync_epoch (id) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("ix_value_histories_user_id_revision"), table_name="value_histories")
    op.drop_index(op.f("ix_value_histories_property_id_user_id"), table_name="value_histories")
    op.drop_table("value_histories")
    op.drop_index(op.f("ix_transactions_user_id_revision"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_property_id_user_id"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_owner_id_user_id"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_properties_user_id_revision"), table_name="properties")
    op.drop_index(op.f("ix_properties_owner_id_user_id"), table_name="properties")
    op.drop_table("properties")
    op.drop_index(op.f("ix_owners_user_id_revision"), table_name="owners")
    op.drop_table("owners")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("sync_epoch")
    op.drop_table("accounts")
