"""Create job claims"""

import sqlalchemy as sa
from alembic import op

revision = "42a82e053dfa"
down_revision = "c26154a0491e"


def upgrade() -> None:
    op.create_table(
        "job_claims",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_claims")),
    )


def downgrade() -> None:
    op.drop_table("job_claims")
