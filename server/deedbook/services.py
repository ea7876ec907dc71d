from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from deedbook.admin.identity_provider import IdentityProvider
from deedbook.auth.identity import TokenVerifier
from deedbook.calendar_links.network import FeedNetwork
from deedbook.clock import Clock
from deedbook.encryption import EncryptedText
from deedbook.mail.mailer import Mailer
from deedbook.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    """The dependencies that an entry point passes to create_app."""

    settings: Settings
    engine: Engine
    advisor_client: httpx.AsyncClient
    clock: Clock
    console_identity_provider: IdentityProvider
    mailer: Mailer
    feed_network: FeedNetwork
    token_verifier: TokenVerifier

    def __post_init__(self) -> None:
        EncryptedText.set_secret(self.settings.encryption_secret)

    @cached_property
    def database(self) -> sessionmaker[Session]:
        """Handlers use `with services.database.begin() as session`.

        The transaction then commits before the response is sent, and it holds its connection
        and locks on one worker thread only, so a full thread pool cannot deadlock.
        """
        return sessionmaker(self.engine, expire_on_commit=False)


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]
