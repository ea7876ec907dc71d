from datetime import datetime
from uuid import UUID

from deedbook.articles.models import ArticleKind
from deedbook.schemas import ApiModel, Country


class ArticleRecord(ApiModel):
    """body is Markdown. country is null for an article that applies to every country."""

    id: UUID
    country: Country | None
    kind: ArticleKind
    title: str
    summary: str
    body: str
    published_at: datetime
