from datetime import datetime, timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from deedbook.accounts.models import Account
from deedbook.accounts.service import lock_account
from deedbook.advisor.completions import request_completion
from deedbook.advisor.models import AdvisorMessage
from deedbook.advisor.prompt import build_prompt
from deedbook.advisor.refusals import find_refusal
from deedbook.advisor.schemas import AdvisorExchange, AdvisorMessageRecord, AdvisorQuestion
from deedbook.quotas.service import Quota
from deedbook.services import Services

QUESTION_QUOTA = Quota("advisor_questions", limit=30, window=timedelta(days=1))
PROMPT_MESSAGE_COUNT = 10


async def answer_question(
    services: Services, account: Account, question: AdvisorQuestion
) -> AdvisorExchange:
    """Asynchronous, so the model call occupies neither a worker thread nor a connection."""
    asked_at = services.clock.get_now()
    await run_in_threadpool(reserve_question, services, account.id, asked_at)
    try:
        answer = find_refusal(question.text) or await generate_answer(services, account, question)
        return await run_in_threadpool(store_exchange, services, account.id, question.text, answer)
    except Exception:
        await run_in_threadpool(refund_question, services, account.id, asked_at)
        raise


async def generate_answer(services: Services, account: Account, question: AdvisorQuestion) -> str:
    history = await run_in_threadpool(read_messages, services, account.id, PROMPT_MESSAGE_COUNT)
    prompt = build_prompt(question, history, account.country)
    return await request_completion(services.advisor_client, services.settings, prompt)


def reserve_question(services: Services, user_id: UUID, asked_at: datetime) -> None:
    with services.database.begin() as session:
        lock_account(session, user_id)
        QUESTION_QUOTA.consume_unit(session, user_id, asked_at)


def refund_question(services: Services, user_id: UUID, asked_at: datetime) -> None:
    with services.database.begin() as session:
        QUESTION_QUOTA.refund_unit(session, user_id, asked_at)


def store_exchange(
    services: Services, user_id: UUID, question_text: str, answer_text: str
) -> AdvisorExchange:
    now = services.clock.get_now()
    question = AdvisorMessage(user_id=user_id, role="user", text=question_text, created_at=now)
    answer = AdvisorMessage(user_id=user_id, role="assistant", text=answer_text, created_at=now)
    with services.database.begin() as session:
        # The lock keeps the messages of concurrent exchanges from interleaving.
        lock_account(session, user_id)
        session.add_all([question, answer])
    return AdvisorExchange.model_validate({"question": question, "answer": answer})


def read_messages(
    services: Services, user_id: UUID, message_count: int
) -> list[AdvisorMessageRecord]:
    """Returns the latest message_count messages, oldest first."""
    query = (
        select(AdvisorMessage)
        .filter_by(user_id=user_id)
        .order_by(AdvisorMessage.sequence.desc())
        .limit(message_count)
    )
    with services.database.begin() as session:
        messages = session.scalars(query).all()
    return [AdvisorMessageRecord.model_validate(message) for message in reversed(messages)]
