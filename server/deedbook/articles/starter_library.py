"""Loads library/<kind>/*.md. Each file starts with TOML front matter between +++ lines."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from deedbook.articles.models import Article, ArticleKind

LIBRARY_DIRECTORY = Path(__file__).parent / "library"


def list_paths(kind: ArticleKind) -> list[Path]:
    return sorted((LIBRARY_DIRECTORY / kind).glob("*.md"))


def read_article(path: Path, published_at: datetime) -> dict[str, object]:
    _, front_matter, body = path.read_text(encoding="utf-8").split("+++\n", maxsplit=2)
    fields = tomllib.loads(front_matter)
    return {
        "id": uuid5(NAMESPACE_URL, f"deedbook:library/{path.stem}"),
        "kind": path.parent.name,
        "country": fields.get("country"),
        "title": fields["title"],
        "summary": fields["summary"],
        "body": body.strip(),
        "published_at": published_at,
    }


def load_starter_library(session: Session, start: datetime) -> int:
    """Publishes the articles at start and one brief a day from start. Returns the count added.

    A stored article is left unchanged, so an editor's edits and withdrawals survive a second run.
    """
    rows = [read_article(path, start) for path in list_paths("learn")]
    rows += [
        read_article(path, start + timedelta(days=index))
        for index, path in enumerate(list_paths("brief"))
    ]
    statement = insert(Article).values(rows).on_conflict_do_nothing().returning(Article.id)
    return len(session.scalars(statement).all())
