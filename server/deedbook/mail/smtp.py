import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from deedbook.mail.mailer import Mail
from deedbook.settings import Settings

TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=settings.smtp_username != "",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Deedbook",
            TIMEOUT=TIMEOUT_SECONDS,
        )
        self._client = FastMail(config)

    def send_mail(self, mail: Mail) -> None:
        """Must run on a worker thread, because it starts its own event loop."""
        message = MessageSchema(
            recipients=[mail.recipient],
            subject=mail.subject,
            body=mail.text,
            subtype=MessageType.plain,
        )
        asyncio.run(self._client.send_message(message))
