import asyncio
import json
from collections import Counter
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import httpx
import pytest
from anyio.to_thread import current_default_thread_limiter
from sqlalchemy import select

from deedbook.advisor.refusals import FILING_REFUSAL
from deedbook.quotas.models import QuotaUsage
from dev.stand_ins.language_model import build_completion
from tests.support import NOW, set_subscription

QUESTION = {"text": "How is a trust taxed?", "portfolioSummary": "Equity: R 800,000"}
ANSWER = "It depends on who receives the income."


@pytest.fixture
def model():
    return AsyncMock(side_effect=lambda request: build_completion(ANSWER))


@pytest.fixture
def services(services, model):
    return replace(services, advisor_client=httpx.AsyncClient(transport=httpx.MockTransport(model)))


def ask_question(client, **fields):
    return client.post("/advisor", json=QUESTION | fields)


def get_remaining_count(client):
    return client.get("/advisor/usage").json()["remainingCount"]


def get_last_prompt(model):
    return json.loads(model.call_args.args[0].content)["messages"]


def create_async_client(client):
    transport = httpx.ASGITransport(client.app)
    return httpx.AsyncClient(
        transport=transport, base_url="http://testserver", headers=dict(client.headers)
    )


def test_history_has_question_then_answer(client):
    ask_question(client)

    messages = client.get("/advisor/messages").json()

    assert [message["text"] for message in messages] == [QUESTION["text"], ANSWER]


def test_history_excludes_other_accounts(client, other_client):
    ask_question(client)

    assert other_client.get("/advisor/messages").json() == []


def test_prompt_has_the_history_after_the_instructions(client, model):
    ask_question(client)
    ask_question(client)

    roles = [message["role"] for message in get_last_prompt(model)]

    assert roles == ["system", "user", "assistant", "user"]


def test_prompt_has_the_portfolio_summary(client, model):
    ask_question(client)

    assert QUESTION["portfolioSummary"] in get_last_prompt(model)[-1]["content"]


def test_filing_request_is_refused_without_model_call(client, model):
    response = ask_question(client, text="File my tax return")

    assert response.json()["answer"]["text"] == FILING_REFUSAL
    model.assert_not_called()


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.ConnectError("Connection refused"),
        httpx.Response(500),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"choices": []}),
        build_completion(None),
        build_completion(" "),
        build_completion("\x00"),
    ],
)
def test_model_failure_returns_503_and_uses_no_question(client, model, outcome):
    model.side_effect = [outcome]

    assert ask_question(client).status_code == 503
    assert get_remaining_count(client) == 30


def test_model_timeout_returns_503_and_uses_no_question(services, client, model):
    async def wait_indefinitely(request):
        await asyncio.Event().wait()

    model.side_effect = wait_indefinitely
    services.settings.advisor_timeout_seconds = 0.05

    assert ask_question(client).status_code == 503
    assert get_remaining_count(client) == 30


def test_unconfigured_model_returns_503_and_uses_no_question(services, client):
    services.settings.advisor_url = None

    assert ask_question(client).status_code == 503
    assert get_remaining_count(client) == 30


def test_question_without_subscription_returns_402(client):
    set_subscription(client, "none")

    assert ask_question(client).status_code == 402


def test_30_of_40_concurrent_questions_are_answered(client):
    async def ask_concurrently():
        async with create_async_client(client) as async_client:
            return await asyncio.gather(*(ask_question(async_client) for _ in range(40)))

    responses = asyncio.run(ask_concurrently())

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 10}


def test_40_pending_model_calls_hold_no_connection_or_thread(engine, client, other_client, model):
    barrier = asyncio.Barrier(40)
    samples = []

    async def sample_resources(request):
        if barrier.n_waiting == barrier.parties - 1:
            thread_count = current_default_thread_limiter().borrowed_tokens
            samples.append({"connections": engine.pool.checkedout(), "threads": thread_count})
        await barrier.wait()
        return build_completion(ANSWER)

    async def ask_concurrently():
        clients = [create_async_client(client), create_async_client(other_client)]
        await asyncio.gather(*map(ask_question, clients * 20))

    model.side_effect = sample_resources
    asyncio.run(ask_concurrently())

    assert samples == [{"connections": 0, "threads": 0}]


def test_limit_resets_next_day_without_job(services, client):
    for _ in range(30):
        ask_question(client)

    services.clock.set_now(NOW + timedelta(days=1))

    assert ask_question(client).status_code == 200


def test_reset_job_deletes_only_expired_counts(services, client):
    ask_question(client)
    services.clock.set_now(NOW + timedelta(days=1))
    ask_question(client)
    ask_question(client)

    client.post("/dev/jobs/limit-reset").raise_for_status()

    with services.database.begin() as session:
        assert session.scalars(select(QuotaUsage.used_count)).all() == [2]
