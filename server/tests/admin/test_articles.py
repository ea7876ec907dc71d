from datetime import timedelta

import pytest

from tests.admin.support import ARTICLE_FORM, list_articles, submit_article
from tests.support import NOW

MARKUP = '"></textarea><script>alert(1)</script>'


def test_article_is_published_in_its_country_only(client, editor):
    submit_article(editor)

    assert [len(list_articles(client, country)) for country in ["ZA", "GB"]] == [1, 0]


def test_article_without_country_is_published_everywhere(client, editor):
    submit_article(editor, country="")

    assert [len(list_articles(client, country)) for country in ["ZA", "GB"]] == [1, 1]


def test_draft_is_not_published(client, editor):
    submit_article(editor, published_at="")

    assert "Draft" in editor.get("/admin/article/list").text
    assert list_articles(client) == []


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(1, 0), (2, 1)])
def test_scheduled_article_is_published_at_its_time(
    services, client, editor, elapsed_hours, expected_count
):
    submit_article(editor, published_at="2027-01-08 12:00:00")

    services.clock.set_now(NOW + timedelta(hours=elapsed_hours))

    assert len(list_articles(client)) == expected_count


def test_withdrawn_article_is_not_published(client, editor):
    submit_article(editor)
    [article] = list_articles(client)

    editor.post(f"/admin/article/edit/{article['id']}", data=ARTICLE_FORM | {"is_withdrawn": "y"})

    assert list_articles(client) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "a" * 121},
        {"title": "a\x00"},
        {"country": "FR"},
        {"published_at": "soon"},
        {"published_at": "0001-01-01 00:00:00"},
    ],
)
def test_invalid_form_returns_400_and_keeps_body(editor, fields):
    response = submit_article(editor, **fields)

    assert response.status_code == 400
    assert ARTICLE_FORM["body"] in response.text


def test_malformed_id_returns_404(editor):
    assert editor.get("/admin/article/edit/malformed").status_code == 404


def test_markup_is_escaped(client, editor):
    submit_article(editor, title=MARKUP, summary=MARKUP, body=MARKUP)
    [article] = list_articles(client)

    for path in ["list", f"edit/{article['id']}"]:
        html = editor.get(f"/admin/article/{path}").text
        assert "&lt;script&gt;alert(1)" in html
        assert "<script>alert(1)" not in html
