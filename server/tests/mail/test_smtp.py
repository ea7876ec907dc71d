import socket
from dataclasses import replace
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from deedbook.accounts.jobs import send_access_reminders
from deedbook.mail.smtp import SmtpMailer
from tests.support import NOW, request_tokens

WELCOME_SUBJECT = "Welcome to Deedbook"
REMINDER_SUBJECT = "Your Deedbook free trial ends on 22 January 2027"


class Inbox:
    def __init__(self):
        self.messages = []
        self.is_failing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.is_failing:
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def services(services, inbox):
    """Replaces the stand-in with the real mailer and a local SMTP server."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(inbox, hostname="127.0.0.1", port=port)
    controller.start()
    overrides = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
    yield replace(services, mailer=SmtpMailer(services.settings.model_copy(update=overrides)))
    controller.stop()


def test_welcome_is_sent_at_the_first_sign_in_only(client, inbox):
    request_tokens(client)

    [message] = inbox.messages
    assert message["Subject"] == WELCOME_SUBJECT
    assert message["To"].addresses[0].addr_spec == "member@example.com"


def test_no_reminder_is_sent_early_in_the_trial(client, services, inbox):
    send_access_reminders(services)

    assert inbox.list_subjects() == [WELCOME_SUBJECT]


def test_reminder_is_sent_once(client, services, inbox):
    services.clock.set_now(NOW + timedelta(days=12))

    send_access_reminders(services)
    send_access_reminders(services)

    assert inbox.list_subjects() == [WELCOME_SUBJECT, REMINDER_SUBJECT]


def test_failed_reminder_is_sent_by_the_next_run(client, services, inbox):
    services.clock.set_now(NOW + timedelta(days=12))
    inbox.is_failing = True
    send_access_reminders(services)
    inbox.is_failing = False

    send_access_reminders(services)

    assert inbox.list_subjects() == [WELCOME_SUBJECT, REMINDER_SUBJECT]


def test_deletion_mail_has_the_display_name_as_plain_text(client, inbox):
    client.put("/profile", json={"displayName": "<b>Zoë</b>"})

    client.delete("/account")

    assert inbox.messages[-1].get_body(["plain"]).get_content().startswith("Hi <b>Zoë</b>,")


def test_smtp_failure_does_not_fail_the_request(client, inbox):
    inbox.is_failing = True

    assert client.delete("/account").status_code == 204
