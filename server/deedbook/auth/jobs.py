from datetime import timedelta

from sqlalchemy import delete, func

from deedbook.auth.models import AuthSession
from deedbook.services import Services


def delete_expired_sessions(services: Services) -> None:
    lifetime = timedelta(days=services.settings.refresh_token_lifetime_days)
    with services.database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.refreshed_at < func.now() - lifetime))
