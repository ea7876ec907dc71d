from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from deedbook.accounts.models import Account
from deedbook.accounts.subscription import require_subscription
from deedbook.auth.service import authenticate_token
from deedbook.services import ServicesDep

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_account(bearer: BearerCredentials, services: ServicesDep) -> Account:
    return authenticate_token(bearer.credentials, services)


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_subscribed_account(account: CurrentAccount, services: ServicesDep) -> Account:
    require_subscription(account, services.clock.get_now())
    return account


SubscribedAccount = Annotated[Account, Depends(get_subscribed_account)]
