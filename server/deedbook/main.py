"""Production entry point: `uvicorn --factory deedbook.main:create_production_app`."""

from fastapi import FastAPI

from deedbook.app import create_app
from deedbook.auth.google import GoogleTokenVerifier, create_certificate_transport
from deedbook.calendar_links.network import SystemFeedNetwork
from deedbook.clock import SystemClock
from deedbook.database import connect_database
from deedbook.mail.smtp import SmtpMailer
from deedbook.services import Services
from deedbook.settings import load_settings


def create_production_app() -> FastAPI:
    settings = load_settings()
    services = Services(
        settings=settings,
        engine=connect_database(settings.database_url),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        feed_network=SystemFeedNetwork(),
        token_verifier=GoogleTokenVerifier(
            settings.google_client_ids, create_certificate_transport()
        ),
    )
    return create_app(services)
