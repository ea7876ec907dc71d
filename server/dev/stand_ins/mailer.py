import logging

from deedbook.mail.mailer import Mail

logger = logging.getLogger("uvicorn.error")


class MemoryMailer:
    """Keeps each mail and prints it to the dev server's log."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        logger.info("Mail to %s: %s\n\n%s\n", *mail)
