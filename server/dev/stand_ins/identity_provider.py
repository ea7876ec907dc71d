from html import escape
from urllib.parse import urlencode

from deedbook.auth.identity import Identity
from dev.stand_ins.token_verifier import build_dev_identity

EMAILS_BY_LABEL = {
    "Administrator": "admin@example.com",
    "Content editor": "editor@example.com",
    "Member without a role": "investor@example.com",
}


class DevIdentityProvider:
    """Redirects to a chooser of test accounts, whose authorization code is an e-mail address."""

    def build_authorization_url(self, redirect_uri: str, state: str) -> str:
        return f"/dev/console-accounts?{urlencode({'state': state})}"

    def exchange_code(self, code: str, redirect_uri: str) -> Identity:
        return build_dev_identity(code)


def render_account_chooser(state: str) -> str:
    lines = ["<!doctype html><title>Test accounts</title><h1>Choose a test account</h1>"]
    for label, email in EMAILS_BY_LABEL.items():
        query = escape(urlencode({"code": email, "state": state}))
        lines.append(f'<p><a href="/admin/callback?{query}">{label}</a></p>')
    return "\n".join(lines)
