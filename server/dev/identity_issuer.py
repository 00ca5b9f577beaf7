"""A stand-in for Apple and Google, whose tokens go through the real verification."""

import time

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dogear.auth.identity_keys import IdentityProvider
from dogear.auth.identity_tokens import ISSUERS, get_client_ids
from dogear.settings import Settings

TOKEN_LIFETIME_SECONDS = 600


class IdentityIssuer:
    def __init__(self) -> None:
        self._key = RSAKey.generate_key(2048, auto_kid=True)

    async def fetch_keys(self, provider: IdentityProvider) -> KeySet:
        return KeySet([self._key])

    def create_token(
        self, settings: Settings, provider: IdentityProvider, email: str, /, **overrides: object
    ) -> str:
        """Return a token for `email`. `overrides` replaces claims."""
        now = int(time.time())
        claims = {
            "iss": ISSUERS[provider][0],
            "aud": get_client_ids(settings, provider)[0],
            "sub": f"{provider}:{email}",
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
            "email": email,
            "email_verified": True,
        }
        return jwt.encode({"alg": "RS256", "kid": self._key.kid}, claims | overrides, self._key)
