import pytest

from deedbook.app import create_app
from deedbook.cli import grant_admin
from tests.admin.support import complete_sign_in, create_browser, list_articles, submit_article
from tests.support import set_account_fields

LOGIN_URL = "http://testserver/admin/login"


def test_anonymous_write_redirects_to_login(app):
    assert submit_article(create_browser(app)).headers["Location"] == LOGIN_URL


def test_member_without_role_is_refused(app):
    browser = create_browser(app)

    assert complete_sign_in(browser, "member@example.com").status_code == 403
    assert browser.get("/admin/article/list").headers["Location"] == LOGIN_URL


def test_callback_with_different_state_returns_400(app):
    browser = create_browser(app)
    browser.post("/admin/login")

    assert browser.get("/admin/callback?code=editor@example.com&state=other").status_code == 400


def test_role_removal_applies_to_open_session(services, editor):
    set_account_fields(services, "editor@example.com", console_role=None)

    assert editor.get("/admin/article/list").headers["Location"] == LOGIN_URL


@pytest.mark.parametrize("origin", ["https://other.example", "http://testserver:81", "null", ""])
def test_cross_origin_form_post_returns_403(client, editor, origin):
    editor.headers["Origin"] = origin

    assert submit_article(editor).status_code == 403
    assert list_articles(client) == []


def test_session_cookie_is_secure_and_same_site(services):
    services.settings.console_https_only = True

    cookie = create_browser(create_app(services)).post("/admin/login").headers["Set-Cookie"]

    assert {"secure", "httponly", "samesite=lax"} <= set(cookie.lower().split("; "))


def test_grant_admin_gives_access_to_accounts(app, services):
    browser = create_browser(app)
    complete_sign_in(browser, "first@example.com")

    grant_admin("First@example.com", services.settings.database_url)

    complete_sign_in(browser, "first@example.com")
    assert browser.get("/admin/account/list").status_code == 200


def test_grant_admin_exits_for_unknown_email(services):
    with pytest.raises(SystemExit, match="No account"):
        grant_admin("unknown@example.com", services.settings.database_url)
