from datetime import timedelta

from sqlalchemy import select, update

from deedbook.accounts.models import Account
from deedbook.mail.mailer import try_send_mail
from deedbook.mail.messages import build_access_ending_mail
from deedbook.services import Services

REMINDER_PERIOD = timedelta(days=3)


def send_access_reminders(services: Services) -> None:
    """Sends one reminder for each access_until. The next run repeats a failed attempt."""
    now = services.clock.get_now()
    query = select(Account).where(
        Account.access_until.between(now, now + REMINDER_PERIOD),
        Account.access_until.is_distinct_from(Account.reminded_access_until),
        Account.subscription_override.is_(None),
    )
    with services.database.begin() as session:
        accounts = session.scalars(query).all()
    for account in accounts:
        if try_send_mail(services.mailer, build_access_ending_mail(account)):
            statement = update(Account).values(reminded_access_until=account.access_until)
            with services.database.begin() as session:
                session.execute(statement.where(Account.id == account.id))
