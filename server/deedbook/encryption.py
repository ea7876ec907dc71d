from base64 import urlsafe_b64encode
from hashlib import sha256
from typing import ClassVar

from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import Dialect, Text, TypeDecorator


class DecryptedText(str):
    def __repr__(self) -> str:
        """SQLAlchemy's DEBUG log prints the repr of every result row."""
        return "<redacted>"


class EncryptedText(TypeDecorator[str]):
    """A text column that PostgreSQL holds as a Fernet token. It cannot be searched or sorted."""

    impl = Text
    cache_ok = True
    _cipher: ClassVar[Fernet]

    @classmethod
    def set_secret(cls, secret: SecretStr) -> None:
        """Applies to the whole process, because a column type has no access to Services."""
        key = sha256(secret.get_secret_value().encode()).digest()
        cls._cipher = Fernet(urlsafe_b64encode(key))

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else self._cipher.encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else DecryptedText(self._cipher.decrypt(value).decode())
