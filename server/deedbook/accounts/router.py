from fastapi import APIRouter

from deedbook.accounts.schemas import Profile, ProfileWrite
from deedbook.accounts.service import build_profile, lock_account, update_profile
from deedbook.auth.dependencies import CurrentAccount
from deedbook.services import ServicesDep
from deedbook.sync.events import publish_profile_change

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
def get_profile(account: CurrentAccount, services: ServicesDep) -> Profile:
    return build_profile(account, services.clock.get_now())


@router.put("")
def put_profile(write: ProfileWrite, account: CurrentAccount, services: ServicesDep) -> Profile:
    with services.database.begin() as session:
        locked_account = lock_account(session, account.id)
        update_profile(locked_account, write)
        publish_profile_change(session, locked_account)
    return build_profile(locked_account, services.clock.get_now())
