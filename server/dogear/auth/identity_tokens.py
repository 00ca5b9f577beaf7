"""Verification of Apple's and Google's OpenID Connect identity tokens."""

from dataclasses import dataclass

from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from jwt import InvalidTokenError, get_unverified_header

from dogear.auth.errors import InvalidIdentityTokenError
from dogear.auth.identity_keys import IdentityKeyCache, IdentityProvider
from dogear.email_addresses import normalize_email
from dogear.settings import Settings

ISSUERS = {
    IdentityProvider.APPLE: ["https://appleid.apple.com"],
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
CLOCK_LEEWAY_SECONDS = 60


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    client_id: str
    subject: str
    verified_email: str | None


def get_client_ids(settings: Settings, provider: IdentityProvider) -> list[str]:
    is_apple = provider == IdentityProvider.APPLE
    return settings.apple_client_ids if is_apple else settings.google_client_ids


def get_verified_email(claims: CodeIDToken) -> str | None:
    # Apple sends email_verified as a boolean or as a string.
    if claims.get("email") and claims.get("email_verified") in (True, "true"):
        return normalize_email(claims["email"])
    return None


async def verify_identity_token(
    key_cache: IdentityKeyCache, settings: Settings, provider: IdentityProvider, token: str
) -> VerifiedIdentity:
    """Check the signature, issuer, audience and expiry of `token`."""
    client_ids = get_client_ids(settings, provider)
    if not client_ids:
        raise InvalidIdentityTokenError(f"{provider.name}_CLIENT_IDS is not set on the server.")
    try:
        key_id = get_unverified_header(token).get("kid")
        key_set = await key_cache.get_key_set(provider, key_id)
        # jwt.decode checks only the signature.
        decoded_token = jwt.decode(token, key_set, algorithms=["RS256"])
        # The client_id parameter is left out: it refuses Android's tokens, whose azp is not aud.
        claims = CodeIDToken(
            decoded_token.claims,
            decoded_token.header,
            options={"iss": {"values": ISSUERS[provider]}, "aud": {"values": client_ids}},
        )
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        return VerifiedIdentity(provider, claims["aud"], claims["sub"], get_verified_email(claims))
    except (InvalidTokenError, JoseError, ValueError) as error:
        raise InvalidIdentityTokenError(
            f"identityToken is invalid: {type(error).__name__}."
        ) from error
