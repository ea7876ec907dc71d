from fastapi import APIRouter

from deedbook.advisor.schemas import (
    AdvisorExchange,
    AdvisorMessageRecord,
    AdvisorQuestion,
    AdvisorUsage,
)
from deedbook.advisor.service import QUESTION_QUOTA, answer_question, read_messages
from deedbook.auth.dependencies import CurrentAccount, SubscribedAccount
from deedbook.services import ServicesDep

HISTORY_MESSAGE_COUNT = 200

router = APIRouter(prefix="/advisor", tags=["advisor"])


@router.post("")
async def ask_advisor(
    question: AdvisorQuestion, account: SubscribedAccount, services: ServicesDep
) -> AdvisorExchange:
    """429 above the daily limit. 503 if the model fails, in which case no question is counted."""
    return await answer_question(services, account, question)


@router.get("/messages")
def list_advisor_messages(
    account: CurrentAccount, services: ServicesDep
) -> list[AdvisorMessageRecord]:
    return read_messages(services, account.id, HISTORY_MESSAGE_COUNT)


@router.get("/usage")
def get_advisor_usage(account: CurrentAccount, services: ServicesDep) -> AdvisorUsage:
    now = services.clock.get_now()
    with services.database.begin() as session:
        return AdvisorUsage(
            daily_limit=QUESTION_QUOTA.limit,
            remaining_count=QUESTION_QUOTA.count_remaining(session, account.id, now),
            resets_at=QUESTION_QUOTA.get_window_end(now),
        )
