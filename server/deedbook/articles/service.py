from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from deedbook.articles.models import Article, ArticleKind
from deedbook.articles.schemas import ArticleRecord
from deedbook.schemas import Country

# A phone downloads every listed article with its body, so the list is bounded.
MAX_COUNT_BY_KIND: dict[ArticleKind, int] = {"brief": 90, "learn": 300}


def read_published_articles(
    session: Session, country: Country | None, now: datetime
) -> list[ArticleRecord]:
    query = (
        select(Article)
        .where(Article.country.is_(None) | (Article.country == country))
        .where(Article.published_at <= now, ~Article.is_withdrawn)
        .order_by(Article.published_at.desc(), Article.title)
    )
    return [
        ArticleRecord.model_validate(article)
        for kind, max_count in MAX_COUNT_BY_KIND.items()
        for article in session.scalars(query.filter_by(kind=kind).limit(max_count))
    ]
