from datetime import datetime
from typing import Annotated
from uuid import UUID

from deedbook.advisor.models import MessageRole
from deedbook.schemas import ApiModel, limit_text

MAX_QUESTION_LENGTH = 2000
MAX_SUMMARY_LENGTH = 16_000


class AdvisorQuestion(ApiModel):
    text: Annotated[str, limit_text(MAX_QUESTION_LENGTH, min_length=1)]
    portfolio_summary: Annotated[str, limit_text(MAX_SUMMARY_LENGTH)] = ""


class AdvisorMessageRecord(ApiModel):
    id: UUID
    role: MessageRole
    text: str
    created_at: datetime


class AdvisorExchange(ApiModel):
    question: AdvisorMessageRecord
    answer: AdvisorMessageRecord


class AdvisorUsage(ApiModel):
    daily_limit: int
    remaining_count: int
    resets_at: datetime
