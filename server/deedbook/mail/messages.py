"""The text of each mail. It is plain text, and no header holds text that a member typed."""

from datetime import datetime

from deedbook.accounts.models import Account
from deedbook.accounts.service import get_local_date
from deedbook.accounts.subscription import GRACE_PERIOD, is_on_trial
from deedbook.mail.mailer import Mail


def build_mail(account: Account, subject: str, *paragraphs: str) -> Mail:
    text = "\n\n".join([f"Hi {account.display_name},", *paragraphs, "Deedbook"])
    return Mail(account.email, subject, text)


def format_local_date(account: Account, instant: datetime) -> str:
    local_date = get_local_date(account, instant)
    return f"{local_date.day} {local_date:%B %Y}"


def build_welcome_mail(account: Account) -> Mail:
    return build_mail(
        account,
        "Welcome to Deedbook",
        f"Your free trial runs until {format_local_date(account, account.access_until)}.",
        "Start by adding a property. A name, an owner and a value are enough to see your equity.",
    )


def build_access_ending_mail(account: Account) -> Mail:
    access_name = "free trial" if is_on_trial(account) else "access"
    end_date = format_local_date(account, account.access_until)
    grace_end_date = format_local_date(account, account.access_until + GRACE_PERIOD)
    return build_mail(
        account,
        f"Your Deedbook {access_name} ends on {end_date}",
        f"Your {access_name} ends on {end_date}. Unless you have a subscription that renews "
        "automatically, open Settings in the app and choose Subscribe.",
        f"Otherwise Deedbook becomes read-only on {grace_end_date}. Your records stay yours: "
        "you can always view and export them.",
    )


def build_account_deleted_mail(account: Account) -> Mail:
    return build_mail(
        account,
        "Your Deedbook account has been deleted",
        "As you asked, we have deleted your account with all its records and files.",
        "If you have a subscription, cancel it where you bought it to stop further charges.",
    )
