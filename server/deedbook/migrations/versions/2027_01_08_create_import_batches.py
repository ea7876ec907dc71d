"""create import batches"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4d44c8337e82"
down_revision = "42a82e053dfa"


def upgrade() -> None:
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


def downgrade() -> None:
    op.drop_index(op.f("ix_import_batches_user_id_revision"), table_name="import_batches")
    op.drop_table("import_batches")
