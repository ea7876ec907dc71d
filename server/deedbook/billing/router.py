from fastapi import APIRouter

from deedbook.auth.dependencies import CurrentAccount
from deedbook.billing.schemas import Checkout
from deedbook.services import ServicesDep

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/checkout")
def get_checkout(account: CurrentAccount, services: ServicesDep) -> Checkout:
    return Checkout(url=services.settings.billing_checkout_url.replace("{userId}", str(account.id)))
