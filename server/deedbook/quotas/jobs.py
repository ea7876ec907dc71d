from sqlalchemy import delete

from deedbook.quotas.models import QuotaUsage
from deedbook.services import Services


def delete_expired_usages(services: Services) -> None:
    with services.database.begin() as session:
        session.execute(delete(QuotaUsage).where(QuotaUsage.window_end <= services.clock.get_now()))
