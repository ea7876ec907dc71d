from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base

MessageRole = Literal["user", "assistant"]


class AdvisorMessage(Base):
    __tablename__ = "advisor_messages"
    __table_args__ = (Index(None, "user_id", "sequence"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    role: Mapped[MessageRole]
    text: Mapped[str]
    created_at: Mapped[datetime]
