from datetime import timedelta
from uuid import uuid4

import pytest

from deedbook.community import queries
from deedbook.community.schemas import MAX_BODY_LENGTH
from deedbook.community.service import POST_QUOTA
from tests.community.support import create_comment, create_post, list_items
from tests.support import NOW, count_statements, get_field_errors, set_subscription


def test_feed_shows_display_name_and_no_email(client, other_client):
    create_post(client)

    response = other_client.get("/posts")

    assert response.json()["items"][0]["authorName"] == "Member"
    assert "example.com" not in response.text


def test_feed_requires_authentication(anonymous_client):
    assert anonymous_client.get("/posts").status_code == 401


def test_new_post_does_not_shift_next_page(monkeypatch, client):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for body in "abc":
        create_post(client, body)
    first_page = client.get("/posts").json()
    create_post(client, "d")

    posts = first_page["items"] + list_items(client, f"/posts?cursor={first_page['nextCursor']}")

    assert [post["body"] for post in posts] == ["c", "b", "a"]


def test_comments_are_paged_oldest_first(monkeypatch, client):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    post = create_post(client)
    for body in "abc":
        create_comment(client, post, body)
    path = f"/posts/{post['id']}/comments"

    first_page = client.get(path).json()
    comments = first_page["items"] + list_items(client, f"{path}?cursor={first_page['nextCursor']}")

    assert [comment["body"] for comment in comments] == ["a", "b", "c"]


def test_feed_counts_comments_without_listing_them(client, other_client):
    create_comment(other_client, create_post(client))

    assert [post["commentCount"] for post in list_items(client)] == [1]


@pytest.mark.parametrize("post_count", [1, 10])
def test_feed_page_takes_one_query_after_authentication(engine, client, post_count):
    for _ in range(post_count):
        create_comment(client, create_post(client))

    assert count_statements(engine, lambda: list_items(client)) == 2


def test_repeated_request_creates_one_post(client):
    write = {"id": str(uuid4()), "body": "Hello"}

    for _ in range(2):
        client.post("/posts", json=write).raise_for_status()

    assert len(list_items(client)) == 1


def test_id_of_another_post_returns_409(client, other_client):
    assert other_client.post("/posts", json=create_post(client)).status_code == 409


@pytest.mark.parametrize(
    "body", [" \n", "a\x00", "a" * (MAX_BODY_LENGTH + 1)], ids=["blank", "null", "long"]
)
def test_invalid_body_returns_422(client, body):
    assert "body" in get_field_errors(client.post("/posts", json={"body": body}))


def test_comment_on_comment_returns_404(client):
    comment = create_comment(client, create_post(client))

    assert client.post(f"/posts/{comment['id']}/comments", json={"body": "a"}).status_code == 404


def test_deleting_post_deletes_its_comments(client, other_client):
    post = create_post(client)
    comment = create_comment(other_client, post)

    client.delete(f"/posts/{post['id']}").raise_for_status()

    assert client.get(f"/posts/{comment['id']}").status_code == 404


def test_deleting_post_of_another_author_returns_403(client, other_client):
    assert other_client.delete(f"/posts/{create_post(client)['id']}").status_code == 403


def test_deleted_posts_count_towards_rate_limit(client):
    for _ in range(POST_QUOTA.limit):
        client.delete(f"/posts/{create_post(client)['id']}")

    assert client.post("/posts", json={"body": "Hello"}).status_code == 429
    assert list_items(client) == []


def test_rate_limit_resets_in_next_hour(services, client):
    for _ in range(POST_QUOTA.limit):
        create_post(client)

    services.clock.set_now(NOW + timedelta(hours=1))

    assert client.post("/posts", json={"body": "Hello"}).status_code == 200


def test_posting_without_subscription_returns_402(client):
    post = create_post(client)
    set_subscription(client, "none")

    for path in ["/posts", f"/posts/{post['id']}/comments"]:
        assert client.post(path, json={"body": "Hello"}).status_code == 402


def test_deleting_account_deletes_its_posts(client, other_client):
    create_comment(other_client, create_post(client))

    client.delete("/account").raise_for_status()

    assert list_items(other_client) == []
