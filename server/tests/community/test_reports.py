from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.community.support import (
    create_comment,
    create_post,
    hide_by_reports,
    list_items,
    report_post,
    sign_in_reporters,
)
from tests.support import set_subscription


@pytest.fixture
def post(client):
    return create_post(client)


def test_post_with_two_reports_stays_in_feed(app, client, post):
    for reporter in sign_in_reporters(app, 2):
        report_post(reporter, post)

    assert [item["status"] for item in list_items(client)] == ["reported"]


def test_three_reports_by_one_member_hide_nothing(client, other_client, post):
    for _ in range(3):
        report_post(other_client, post).raise_for_status()

    assert [item["status"] for item in list_items(client)] == ["reported"]


def test_three_concurrent_reports_hide_post(app, client):
    reporters = sign_in_reporters(app)

    with ThreadPoolExecutor(3) as executor:
        for _ in range(10):
            list(executor.map(report_post, reporters, [create_post(client)] * 3))

    assert list_items(client) == []


@pytest.mark.parametrize("suffix", ["", "/comments"])
def test_hidden_post_returns_404(app, client, post, suffix):
    hide_by_reports(app, post)

    assert client.get(f"/posts/{post['id']}{suffix}").status_code == 404


def test_three_reports_hide_comment(app, client, post):
    hide_by_reports(app, create_comment(client, post))

    assert list_items(client, f"/posts/{post['id']}/comments") == []
    assert list_items(client)[0]["commentCount"] == 0


def test_reporting_own_post_returns_403(client, post):
    assert report_post(client, post).status_code == 403


def test_reporting_needs_no_subscription(other_client, post):
    set_subscription(other_client, "none")

    report_post(other_client, post)

    assert list_items(other_client)[0]["isReportedByViewer"]
