from fastapi import APIRouter
from sqlalchemy import select

from deedbook.schemas import ApiModel
from deedbook.services import ServicesDep

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: str


@router.get("")
def get_health(services: ServicesDep) -> Health:
    """Answers 503 when the database is unreachable."""
    with services.database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")


@router.head("", status_code=204)
async def probe_reachability() -> None:
    """The app's connectivity probe, which requires status 204."""
