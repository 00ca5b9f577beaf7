from pydantic import Field

from dogear.account.schemas import Account
from dogear.auth.identity_keys import IdentityProvider
from dogear.email_addresses import EmailAddress
from dogear.schemas import Schema


class SignInCodeRequest(Schema):
    email: EmailAddress


class VerifyCodeRequest(Schema):
    email: EmailAddress
    code: str = Field(max_length=64)


class OAuthRequest(Schema):
    provider: IdentityProvider
    identity_token: str
    authorization_code: str | None = Field(
        None,
        description="Apple's, which lets the server revoke the sign-in if the account is deleted.",
    )


class SignInResponse(Schema):
    token: str
    user: Account
