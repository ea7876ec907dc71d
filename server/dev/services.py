from pathlib import Path

import httpx
from pydantic import HttpUrl, SecretStr
from sqlalchemy import Engine

from deedbook.services import Services
from deedbook.settings import Settings
from dev.demo.bookings import build_demo_feeds
from dev.stand_ins.clock import AdjustableClock
from dev.stand_ins.feed_network import MemoryFeedNetwork
from dev.stand_ins.identity_provider import DevIdentityProvider
from dev.stand_ins.language_model import answer_completion_request
from dev.stand_ins.mailer import MemoryMailer
from dev.stand_ins.token_verifier import DevTokenVerifier


def create_dev_services(
    engine: Engine, media_directory: Path, *, scheduler_enabled: bool
) -> Services:
    settings = Settings(
        database_url=engine.url.render_as_string(hide_password=False),
        jwt_secret=SecretStr("development-only-secret-for-signing-tokens"),
        google_client_ids=["development"],
        billing_checkout_url="https://checkout.example/?reference={userId}",
        billing_event_secret=SecretStr("development-only-secret-for-billing-events"),
        encryption_secret=SecretStr("development-only-secret-for-account-numbers"),
        mail_from="deedbook@example.com",
        smtp_host="smtp.example",
        advisor_url=HttpUrl("https://model.example/v1/chat/completions"),
        advisor_model="stand-in",
        console_https_only=False,
        media_directory=media_directory,
        scheduler_enabled=scheduler_enabled,
    )
    clock = AdjustableClock()
    return Services(
        settings=settings,
        engine=engine,
        mailer=MemoryMailer(),
        advisor_client=httpx.AsyncClient(transport=httpx.MockTransport(answer_completion_request)),
        clock=clock,
        console_identity_provider=DevIdentityProvider(),
        feed_network=MemoryFeedNetwork(build_demo_feeds(clock.get_now().date())),
        token_verifier=DevTokenVerifier(),
    )
