"""add media vault inspections and contacts"""

import sqlalchemy as sa
from alembic import op

revision = "965e32a3f460"
down_revision = "a8c835f07cc3"


def upgrade() -> None:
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
    op.add_column("transactions", sa.Column("receipt_media_id", sa.Uuid(), nullable=True))
    op.add_column("transactions", sa.Column("receipt_mime", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("transactions", "receipt_mime")
    op.drop_column("transactions", "receipt_media_id")
    op.drop_index(op.f("ix_inspection_items_user_id_revision"), table_name="inspection_items")
    op.drop_index(op.f("ix_inspection_items_inspection_id_user_id"), table_name="inspection_items")
    op.drop_table("inspection_items")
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
    op.drop_index(op.f("ix_vault_tabs_user_id_revision"), table_name="vault_tabs")
    op.drop_table("vault_tabs")
    op.drop_table("media_files")
