from fastapi import APIRouter

from deedbook.articles.schemas import ArticleRecord
from deedbook.articles.service import read_published_articles
from deedbook.auth.dependencies import CurrentAccount
from deedbook.schemas import Country
from deedbook.services import ServicesDep

router = APIRouter(prefix="/articles", tags=["articles"])


@router.get("")
def list_articles(
    account: CurrentAccount, services: ServicesDep, country: Country | None = None
) -> list[ArticleRecord]:
    """country defaults to the profile's."""
    with services.database.begin() as session:
        return read_published_articles(
            session, country or account.country, services.clock.get_now()
        )
