from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, insert, literal, select, text
from sqlalchemy.orm import Session

from deedbook.community.models import Post
from deedbook.community.schemas import PostWrite
from deedbook.community.service import add_post, add_report


def seed_community(
    session: Session, now: datetime, *, investor_id: UUID, lapsed_id: UUID, moderator_id: UUID
) -> None:
    def create_post(
        author_id: UUID, age_hours: int, body: str, parent_id: UUID | None = None
    ) -> UUID:
        created_at = now - timedelta(hours=age_hours)
        return add_post(session, author_id, PostWrite(body=body), created_at, parent_id).id

    create_post(
        moderator_id,
        1200,
        "Welcome. Ask questions and share what worked. Please leave out adverts, and never post "
        "a tenant's name or details.",
    )
    advert_id = create_post(
        lapsed_id,
        1100,
        "Guaranteed returns on off-plan flats! Message me today for the price list.",
    )
    add_report(session, investor_id, advert_id, "spam", now)
    add_report(session, moderator_id, advert_id, "misleading", now)
    create_post(
        moderator_id,
        50,
        "A habit worth having: photograph every meter at move-in and move-out. It settles most "
        "arguments about the final bill before they start.",
    )
    question_id = create_post(
        investor_id,
        6,
        "How much do you keep aside for repairs? A geyser and a gate motor failed in the same "
        "month, and my reserve only just covered both.",
    )
    create_post(
        moderator_id,
        4,
        "I list the big items with their age and replacement cost, then save towards each monthly.",
        question_id,
    )
    create_post(investor_id, 3, "That beats my flat percentage. Thank you.", question_id)


def generate_posts(session: Session, author_id: UUID, post_count: int) -> None:
    """Inserts post_count posts for the benchmark, without the rate limit."""
    body = literal("How do you budget for repairs and empty months? " * 4)
    rows = select(func.gen_random_uuid(), literal(author_id), body, func.now()).select_from(
        func.generate_series(1, post_count)
    )
    session.execute(insert(Post).from_select(["id", "author_id", "body", "created_at"], rows))
    session.execute(text("ANALYZE posts"))
