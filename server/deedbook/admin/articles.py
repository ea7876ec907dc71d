from typing import Any

from starlette.requests import Request
from wtforms import Form
from wtforms.validators import Optional
from wtforms.widgets import TextArea

from deedbook.admin.base_view import ConsoleView, get_console_services
from deedbook.admin.fields import (
    define_select_field,
    define_switch_field,
    define_text_field,
    define_time_field,
)
from deedbook.articles.models import Article

KIND_LABELS = {"learn": "Article", "brief": "Daily brief"}
COUNTRY_LABELS = {
    "": "All countries",
    "AU": "Australia",
    "CA": "Canada",
    "IE": "Ireland",
    "NA": "Namibia",
    "NZ": "New Zealand",
    "ZA": "South Africa",
    "GB": "United Kingdom",
    "US": "United States",
}


class ArticleForm(Form):
    title = define_text_field("Title", 120)
    kind = define_select_field("Kind", KIND_LABELS)
    country = define_select_field("Country", COUNTRY_LABELS)
    summary = define_text_field("Summary", 200, description="Shown under the title in lists.")
    body = define_text_field(
        "Body",
        20_000,
        widget=TextArea(),
        description="Markdown: headings, lists, quotes, tables and https links. HTML stays text.",
    )
    published_at = define_time_field(
        "Publish at", Optional(), "Leave empty for a draft. A future time schedules it."
    )
    is_withdrawn = define_switch_field("Withdrawn", "Removes it from the app and keeps it here.")


def format_status(article: Any, attribute: Any, request: Request) -> str:
    if article.is_withdrawn:
        return "Withdrawn"
    if article.published_at is None:
        return "Draft"
    now = get_console_services(request).clock.get_now()
    return "Scheduled" if article.published_at > now else "Published"


class ArticleView(ConsoleView, model=Article):
    name_plural = "Articles and briefs"
    icon = "fa-solid fa-book-open"
    form = ArticleForm
    column_list = ("title", "kind", "country", "is_withdrawn", "published_at")
    column_searchable_list = ("title",)
    column_sortable_list = ("title", "kind", "country", "published_at")
    column_default_sort = [("published_at", True), ("id", False)]
    column_labels = {
        "title": "Title",
        "kind": "Kind",
        "country": "Country",
        "is_withdrawn": "Status",
        "published_at": "Publish at",
    }
    column_formatters = {
        "kind": lambda article, _: KIND_LABELS[article.kind],
        "country": lambda article, _: COUNTRY_LABELS[article.country or ""],
        "is_withdrawn": format_status,
    }
