import re
from datetime import timedelta
from uuid import uuid4

from tests.support import NOW, get_profile, pull_page, set_account_fields, sign_in

ACCOUNT_FORM = {
    "console_role": "",
    "subscription_override": "",
    "access_until": "2027-01-08 10:00:00",
}


def get_edit_path(client):
    return f"/admin/account/edit/{get_profile(client)['userId']}"


def submit_account(browser, client, **fields):
    return browser.post(get_edit_path(client), data=ACCOUNT_FORM | fields)


def test_editor_cannot_list_accounts(editor):
    assert editor.get("/admin/account/list").status_code == 403


def test_editor_cannot_edit_account(editor, client):
    assert submit_account(editor, client, console_role="administrator").status_code == 403


def test_administrator_grants_moderator_role(administrator, client):
    submit_account(administrator, client, is_moderator="y")

    assert get_profile(client)["isModerator"]


def test_administrator_sets_access_until(administrator, client):
    submit_account(administrator, client, access_until="2028-01-01 00:00:00")

    assert get_profile(client)["accessUntil"] == "2028-01-01T00:00:00Z"


def test_administrator_overrides_subscription(administrator, client):
    submit_account(administrator, client, subscription_override="none")

    assert get_profile(client)["subscription"] == "none"


def test_account_change_advances_revision(administrator, client):
    initial_revision = pull_page(client)["revision"]

    submit_account(administrator, client)

    assert pull_page(client)["revision"] == initial_revision + 1


def test_unedited_date_does_not_overwrite_later_payment(services, administrator, client):
    set_account_fields(services, "member@example.com", access_until=NOW)
    html = administrator.get(get_edit_path(client)).text
    initial_value = re.search(r'name="initial_access_until"[^>]* value="(.+?)"', html)[1]
    set_account_fields(services, "member@example.com", access_until=NOW + timedelta(days=31))

    response = submit_account(administrator, client, initial_access_until=initial_value)

    assert response.is_redirect
    assert get_profile(client)["accessUntil"] == "2027-02-08T10:00:00Z"


def test_administrator_cannot_remove_own_role(app, administrator):
    own_client = sign_in(app, "administrator@example.com")

    assert submit_account(administrator, own_client).status_code == 400


def test_missing_account_returns_404(administrator):
    assert administrator.get(f"/admin/account/edit/{uuid4()}").status_code == 404


def test_console_lists_no_portfolio_table(administrator):
    html = administrator.get("/admin/account/list").text

    assert set(re.findall(r"/admin/([\w-]+)/list", html)) == {"account", "article"}


def test_markup_in_display_name_is_escaped(administrator, client):
    client.put("/profile", json={"displayName": "<img src=x onerror=alert(1)>"})

    assert "&lt;img src=x" in administrator.get("/admin/account/list").text
