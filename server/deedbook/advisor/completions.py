"""A client for the chat-completions HTTP API."""

import asyncio
import logging
from typing import Annotated

import httpx
from pydantic import BaseModel, Field, ValidationError

from deedbook.errors import UnavailableError
from deedbook.schemas import limit_text
from deedbook.settings import Settings

logger = logging.getLogger(__name__)

MAX_ANSWER_LENGTH = 12_000


class CompletionMessage(BaseModel):
    content: Annotated[str, limit_text(MAX_ANSWER_LENGTH, min_length=1)]


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel, hide_input_in_errors=True):
    choices: Annotated[list[CompletionChoice], Field(min_length=1)]


async def request_completion(
    client: httpx.AsyncClient, settings: Settings, messages: list[dict[str, str]]
) -> str:
    if settings.advisor_url is None or not settings.advisor_model:
        raise UnavailableError("ADVISOR_URL and ADVISOR_MODEL are not both set")
    api_key = settings.advisor_api_key.get_secret_value()
    try:
        # httpx's own timeout applies to each read, not to the whole response.
        async with asyncio.timeout(settings.advisor_timeout_seconds):
            response = await client.post(
                str(settings.advisor_url),
                headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
                json={"model": settings.advisor_model, "messages": messages},
                timeout=None,
            )
        completion = Completion.model_validate_json(response.raise_for_status().content)
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        logger.warning("Completion request failed: %r", error)
        raise UnavailableError("The language model returned no valid completion") from error
    return completion.choices[0].message.content
