from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Identity:
    subject: str
    email: str
    given_name: str


class TokenVerifier(Protocol):
    def verify_token(self, id_token: str) -> Identity:
        """Raises UnauthorizedError for an invalid token and UnavailableError on an outage."""
        ...
