"""Production entry point: `uvicorn --factory deedbook.main:create_production_app`."""

import httpx
from fastapi import FastAPI

from deedbook.access_log import omit_query_strings
from deedbook.admin.identity_provider import GoogleIdentityProvider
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
    omit_query_strings()
    console_verifier = GoogleTokenVerifier(
        [settings.console_google_client_id], create_certificate_transport()
    )
    services = Services(
        settings=settings,
        engine=connect_database(settings.database_url),
        advisor_client=httpx.AsyncClient(),
        clock=SystemClock(),
        console_identity_provider=GoogleIdentityProvider(
            settings, httpx.Client(), console_verifier
        ),
        mailer=SmtpMailer(settings),
        feed_network=SystemFeedNetwork(),
        token_verifier=GoogleTokenVerifier(
            settings.google_client_ids, create_certificate_transport()
        ),
    )
    return create_app(services)
