import pytest

from tests.community.support import (
    create_post,
    hide_by_reports,
    list_items,
    report_post,
    sign_in_reporters,
)
from tests.support import set_account_fields, sign_in

PENDING_PATH = "/moderation/posts"
HIDDEN_PATH = "/moderation/posts?queue=hidden"


@pytest.fixture
def moderator(app, services):
    moderator = sign_in(app, "moderator@example.com")
    set_account_fields(services, "moderator@example.com", is_moderator=True)
    return moderator


@pytest.fixture(autouse=True)
def post(app, client):
    post = create_post(client)
    hide_by_reports(app, post)
    return post


def send_decision(client, post, decision):
    return client.post(f"/moderation/posts/{post['id']}/{decision}")


def test_queue_counts_reports_by_reason(moderator):
    expected_reports = [{"reason": "spam", "count": 2}, {"reason": "abuse", "count": 1}]

    assert [item["reports"] for item in list_items(moderator, PENDING_PATH)] == [expected_reports]


def test_queue_without_role_returns_403(client):
    assert client.get(PENDING_PATH).status_code == 403


@pytest.mark.parametrize("decision", ["hide", "restore"])
def test_decision_without_role_returns_403(client, post, decision):
    assert send_decision(client, post, decision).status_code == 403


def test_hide_moves_post_to_hidden_queue(moderator, post):
    send_decision(moderator, post, "hide")

    assert list_items(moderator, PENDING_PATH) == []
    assert [item["id"] for item in list_items(moderator, HIDDEN_PATH)] == [post["id"]]


def test_previous_reporters_cannot_report_restored_post(app, moderator, post):
    send_decision(moderator, post, "restore")

    hide_by_reports(app, post)

    assert [item["status"] for item in list_items(moderator)] == ["visible"]


def test_restored_post_counts_reports_from_zero(moderator, other_client, post):
    send_decision(moderator, post, "restore")

    report_post(other_client, post)

    assert [item["status"] for item in list_items(moderator)] == ["reported"]


def test_post_stays_in_queue_after_reporters_delete_accounts(app, moderator):
    for reporter in sign_in_reporters(app):
        reporter.delete("/account").raise_for_status()

    assert len(list_items(moderator, PENDING_PATH)) == 1
