from typing import Annotated

from deedbook.schemas import ApiModel, limit_text

Token = Annotated[str, limit_text(4096, min_length=1)]


class SignInRequest(ApiModel):
    id_token: Token


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
