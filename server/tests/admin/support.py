import httpx
from fastapi.testclient import TestClient

from tests.support import set_account_fields, sign_in

ARTICLE_FORM = {
    "title": "Transfer duty",
    "kind": "learn",
    "country": "ZA",
    "summary": "What it costs.",
    "body": "## Bands",
    "published_at": "2027-01-08 09:00:00",
}


def create_browser(app):
    return TestClient(app, headers={"Origin": "http://testserver"}, follow_redirects=False)


def complete_sign_in(browser, email):
    state = httpx.URL(browser.post("/admin/login").headers["Location"]).params["state"]
    return browser.get("/admin/callback", params={"code": email, "state": state})


def open_console(app, role):
    email = f"{role}@example.com"
    sign_in(app, email)
    set_account_fields(app.state.services, email, console_role=role)
    browser = create_browser(app)
    complete_sign_in(browser, email)
    return browser


def submit_article(browser, **fields):
    return browser.post("/admin/article/create", data=ARTICLE_FORM | fields)


def list_articles(client, country="ZA"):
    return client.get("/articles", params={"country": country}).json()
