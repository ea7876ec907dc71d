from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    StringConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode

LongSecret = Annotated[SecretStr, Field(min_length=32)]
ClientId = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    jwt_secret: LongSecret
    encryption_secret: LongSecret
    google_client_ids: Annotated[list[ClientId], NoDecode, Field(min_length=1)]
    billing_checkout_url: Annotated[str, Field(pattern=r"^https://.+\{userId\}")]
    billing_event_secret: LongSecret
    mail_from: EmailStr
    smtp_host: Annotated[str, Field(min_length=1)]
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    advisor_url: HttpUrl | None = None
    advisor_model: str = ""
    advisor_api_key: SecretStr = SecretStr("")
    # The app waits 60 seconds for an answer.
    advisor_timeout_seconds: Annotated[float, Field(gt=0, le=55)] = 25
    console_google_client_id: str = ""
    console_google_client_secret: SecretStr = SecretStr("")
    console_https_only: bool = True
    media_directory: Path
    media_quota_bytes: int = 5 * 1024**3
    access_token_lifetime_seconds: int = 15 * 60
    refresh_token_lifetime_days: int = 180
    trial_days: int = 14
    scheduler_enabled: bool = True

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value


def load_settings() -> Settings:
    """Exits with one line per missing or invalid variable. Values are never printed."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
