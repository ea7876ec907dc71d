"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d72275829917"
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
        sa.Column("console_role", sa.Text(), nullable=True),
        sa.Column("access_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subscription_override", sa.Text(), nullable=True),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("billing_event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("welcomed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_access_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("provider_subject", name=op.f("uq_accounts_provider_subject")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(op.f("ix_articles_published_at"), "articles", ["published_at"], unique=False)
    op.create_table(
        "job_claims",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_claims")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "advisor_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_advisor_messages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advisor_messages")),
    )
    op.create_index(
        op.f("ix_advisor_messages_user_id_sequence"),
        "advisor_messages",
        ["user_id", "sequence"],
        unique=False,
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
        "goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("metric", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("target", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("target_date", sa.Date(), nullable=False),
        sa.Column("start_value", sa.Numeric(precision=13, scale=2), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goals")),
    )
    op.create_index(
        op.f("ix_goals_user_id_revision"), "goals", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "import_batches",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_count", sa.Integer(), nullable=False),
        sa.Column("owner_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("property_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("booking_changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_import_batches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_import_batches")),
    )
    op.create_index(
        op.f("ix_import_batches_user_id_revision"),
        "import_batches",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "media_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_media_files_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_media_files")),
    )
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
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["accounts.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_posts_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index("ix_posts_comments", "posts", ["post_id", "sequence"], unique=False)
    op.create_index(
        "ix_posts_feed",
        "posts",
        ["sequence"],
        unique=False,
        postgresql_where=sa.text("post_id IS NULL"),
    )
    op.create_index(
        "ix_posts_moderation", "posts", ["status", "needs_review", "sequence"], unique=False
    )
    op.create_table(
        "quota_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_quota_usages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "name", "window_end", name=op.f("pk_quota_usages")),
    )
    op.create_table(
        "vault_tabs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_vault_tabs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_vault_tabs")),
    )
    op.create_index(
        op.f("ix_vault_tabs_user_id_revision"), "vault_tabs", ["user_id", "revision"], unique=False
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
        sa.Column("next_post_date", sa.Date(), nullable=True),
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
        "reports",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_settled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["accounts.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("post_id", "reporter_id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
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
        "contacts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_contacts_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_contacts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_contacts")),
    )
    op.create_index(
        op.f("ix_contacts_property_id_user_id"),
        "contacts",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_user_id_revision"), "contacts", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_documents_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "tab_id"],
            ["vault_tabs.user_id", "vault_tabs.id"],
            name=op.f("fk_documents_user_id_tab_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_property_id_user_id"),
        "documents",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_tab_id_user_id"), "documents", ["tab_id", "user_id"], unique=False
    )
    op.create_index(
        op.f("ix_documents_user_id_revision"), "documents", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "inspections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("tenant_label", sa.Text(), nullable=False),
        sa.Column("move_in_date", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_inspections_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.id"], name=op.f("fk_inspections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_property_id_user_id"),
        "inspections",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_user_id_revision"),
        "inspections",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "property_photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "property_id"],
            ["properties.user_id", "properties.id"],
            name=op.f("fk_property_photos_user_id_property_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_property_photos_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_property_photos")),
    )
    op.create_index(
        op.f("ix_property_photos_property_id_user_id"),
        "property_photos",
        ["property_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_property_photos_user_id_revision"),
        "property_photos",
        ["user_id", "revision"],
        unique=False,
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
        sa.Column("monthly_since", sa.Date(), nullable=True),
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
        sa.Column("receipt_media_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_mime", sa.Text(), nullable=True),
        sa.Column("is_estimate_edited", sa.Boolean(), nullable=False),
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
    op.create_table(
        "inspection_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("condition", sa.Text(), nullable=True),
        sa.Column("move_in_condition", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "inspection_id"],
            ["inspections.user_id", "inspections.id"],
            name=op.f("fk_inspection_items_user_id_inspection_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.id"],
            name=op.f("fk_inspection_items_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_inspection_items")),
    )
    op.create_index(
        op.f("ix_inspection_items_inspection_id_user_id"),
        "inspection_items",
        ["inspection_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_items_user_id_revision"),
        "inspection_items",
        ["user_id", "revision"],
        unique=False,
    )
    op.execute("INSERT INTO sync_epoch (id) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("ix_inspection_items_user_id_revision"), table_name="inspection_items")
    op.drop_index(op.f("ix_inspection_items_inspection_id_user_id"), table_name="inspection_items")
    op.drop_table("inspection_items")
    op.drop_index(op.f("ix_bookings_user_id_revision"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_property_id_user_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_calendar_link_id_user_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_value_histories_user_id_revision"), table_name="value_histories")
    op.drop_index(op.f("ix_value_histories_property_id_user_id"), table_name="value_histories")
    op.drop_table("value_histories")
    op.drop_index(op.f("ix_transactions_user_id_revision"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_property_id_user_id"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_owner_id_user_id"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_recurring_bills_user_id_revision"), table_name="recurring_bills")
    op.drop_index(op.f("ix_recurring_bills_property_id_user_id"), table_name="recurring_bills")
    op.drop_index(op.f("ix_recurring_bills_owner_id_user_id"), table_name="recurring_bills")
    op.drop_table("recurring_bills")
    op.drop_index(op.f("ix_property_photos_user_id_revision"), table_name="property_photos")
    op.drop_index(op.f("ix_property_photos_property_id_user_id"), table_name="property_photos")
    op.drop_table("property_photos")
    op.drop_index(op.f("ix_inspections_user_id_revision"), table_name="inspections")
    op.drop_index(op.f("ix_inspections_property_id_user_id"), table_name="inspections")
    op.drop_table("inspections")
    op.drop_index(op.f("ix_documents_user_id_revision"), table_name="documents")
    op.drop_index(op.f("ix_documents_tab_id_user_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_property_id_user_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_contacts_user_id_revision"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_property_id_user_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_calendar_links_user_id_revision"), table_name="calendar_links")
    op.drop_index(op.f("ix_calendar_links_property_id_user_id"), table_name="calendar_links")
    op.drop_table("calendar_links")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_properties_user_id_revision"), table_name="properties")
    op.drop_index(op.f("ix_properties_owner_id_user_id"), table_name="properties")
    op.drop_table("properties")
    op.drop_index(op.f("ix_vault_tabs_user_id_revision"), table_name="vault_tabs")
    op.drop_table("vault_tabs")
    op.drop_table("quota_usages")
    op.drop_index("ix_posts_moderation", table_name="posts")
    op.drop_index("ix_posts_feed", table_name="posts", postgresql_where=sa.text("post_id IS NULL"))
    op.drop_index("ix_posts_comments", table_name="posts")
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_owners_user_id_revision"), table_name="owners")
    op.drop_table("owners")
    op.drop_table("monthly_estimates")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_import_batches_user_id_revision"), table_name="import_batches")
    op.drop_table("import_batches")
    op.drop_index(op.f("ix_goals_user_id_revision"), table_name="goals")
    op.drop_table("goals")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_advisor_messages_user_id_sequence"), table_name="advisor_messages")
    op.drop_table("advisor_messages")
    op.drop_table("sync_epoch")
    op.drop_table("job_claims")
    op.drop_index(op.f("ix_articles_published_at"), table_name="articles")
    op.drop_table("articles")
    op.drop_table("accounts")
