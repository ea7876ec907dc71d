from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base


class JobClaim(Base):
    """When a server process last took a job's scheduled run."""

    __tablename__ = "job_claims"

    name: Mapped[str] = mapped_column(primary_key=True)
    claimed_at: Mapped[datetime]
