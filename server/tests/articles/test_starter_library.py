from collections import Counter
from datetime import timedelta
from typing import get_args

import pytest
from sqlalchemy import update

from deedbook.articles.models import Article
from deedbook.cli import load_library
from deedbook.clock import SystemClock
from deedbook.schemas import Country


@pytest.fixture(autouse=True)
def library(services):
    load_library(services.settings.database_url)
    services.clock.set_now(SystemClock().get_now())


@pytest.mark.parametrize("country", get_args(Country))
def test_country_has_general_articles_and_its_own_guide(client, country):
    articles = client.get("/articles", params={"country": country}).json()

    countries = Counter(article["country"] for article in articles if article["kind"] == "learn")

    assert countries == {None: 8, country: 1}


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 1), (1, 2), (13, 14)])
def test_one_brief_is_published_each_day(services, client, elapsed_days, expected_count):
    services.clock.set_now(services.clock.get_now() + timedelta(days=elapsed_days))

    kinds = [article["kind"] for article in client.get("/articles").json()]

    assert kinds.count("brief") == expected_count


def test_second_load_does_not_republish_withdrawn_articles(services, client):
    with services.database.begin() as session:
        session.execute(update(Article).values(is_withdrawn=True))

    load_library(services.settings.database_url)

    assert client.get("/articles").json() == []
