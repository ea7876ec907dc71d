import logging
from typing import NamedTuple, Protocol

logger = logging.getLogger(__name__)


class Mail(NamedTuple):
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Blocks until mail is accepted, and raises otherwise."""


def try_send_mail(mailer: Mailer, mail: Mail) -> bool:
    """Logs a failure and returns False, so that mail never fails a request or a job."""
    try:
        mailer.send_mail(mail)
    except Exception:
        logger.exception("Sending failed for subject=%r", mail.subject)
        return False
    return True
