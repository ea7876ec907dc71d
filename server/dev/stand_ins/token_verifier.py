from deedbook.auth.identity import Identity
from deedbook.errors import UnauthorizedError

TOKEN_PREFIX = "dev:"
MAX_TOKEN_LENGTH = 254


def build_dev_identity(email: str) -> Identity:
    given_name = email.partition("@")[0].capitalize()
    return Identity(subject=TOKEN_PREFIX + email, email=email, given_name=given_name)


class DevTokenVerifier:
    def verify_token(self, id_token: str) -> Identity:
        if not id_token.startswith(TOKEN_PREFIX) or len(id_token) > MAX_TOKEN_LENGTH:
            raise UnauthorizedError(f"idToken must have the form {TOKEN_PREFIX}<email>")
        return build_dev_identity(id_token.removeprefix(TOKEN_PREFIX))
