import hmac
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request

from deedbook.auth.dependencies import CurrentAccount
from deedbook.billing.schemas import BillingEvent, Checkout
from deedbook.billing.service import apply_billing_event
from deedbook.errors import UnauthorizedError
from deedbook.services import ServicesDep

router = APIRouter(prefix="/billing", tags=["billing"])


async def verify_signature(
    request: Request, services: ServicesDep, billing_signature: Annotated[str, Header()] = ""
) -> None:
    secret = services.settings.billing_event_secret.get_secret_value()
    expected_signature = hmac.new(secret.encode(), await request.body(), "sha256").hexdigest()
    if not hmac.compare_digest(billing_signature.encode(), expected_signature.encode()):
        raise UnauthorizedError("Billing-Signature is not the HMAC-SHA256 of the body")


@router.get("/checkout")
def get_checkout(account: CurrentAccount, services: ServicesDep) -> Checkout:
    return Checkout(url=services.settings.billing_checkout_url.replace("{userId}", str(account.id)))


@router.post("/events", status_code=204, dependencies=[Depends(verify_signature)])
def receive_billing_event(event: BillingEvent, services: ServicesDep) -> None:
    with services.database.begin() as session:
        apply_billing_event(session, event, services.clock.get_now())
