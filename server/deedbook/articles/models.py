from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from deedbook.database import Base
from deedbook.schemas import Country

ArticleKind = Literal["learn", "brief"]


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None publishes the article in every country.
    country: Mapped[Country | None]
    kind: Mapped[ArticleKind]
    title: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    # None for a draft; a future value schedules the article.
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
