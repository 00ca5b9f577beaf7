"""The token and revocation endpoints of Sign in with Apple's REST API."""

import asyncio
import time

import httpx
from joserfc import jwt
from joserfc.jwk import ECKey
from ssrfguard import SSRFGuardError

from dogear.settings import WorkerSettings

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300
REQUEST_TIMEOUT_SECONDS = 5


class AppleRequestError(Exception):
    """Its message holds no code, token or secret, so it can be logged."""


class AppleApi:
    def __init__(self, settings: WorkerSettings, transport: httpx.AsyncBaseTransport) -> None:
        self.settings = settings
        # The client is never closed: that would close `transport`, which the process shares.
        self.client = httpx.AsyncClient(base_url=APPLE_ORIGIN, transport=transport, trust_env=False)

    async def exchange_code(self, client_id: str, authorization_code: str) -> str:
        """Return a refresh token. A code from the native sign-in sheet has no `redirect_uri`."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = await self.post_form("/auth/token", client_id, form)
        if refresh_token := read_field(response, "refresh_token"):
            return refresh_token
        raise AppleRequestError("The response has no refresh_token.")

    async def revoke_token(self, client_id: str, refresh_token: str) -> None:
        """Also succeeds if `refresh_token` is already invalid."""
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        await self.post_form("/auth/revoke", client_id, form)

    async def post_form(self, path: str, client_id: str, form: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": client_id,
            "client_secret": self.create_client_secret(client_id),
        }
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self.client.post(path, data=credentials | form)
        except (httpx.HTTPError, OSError, SSRFGuardError) as error:
            raise AppleRequestError(f"The request failed with {type(error).__name__}.") from error
        if not response.is_success:
            error_code = read_field(response, "error")
            raise AppleRequestError(f"Apple answered {response.status_code}, error {error_code}.")
        return response

    def create_client_secret(self, client_id: str) -> str:
        if self.settings.apple_private_key is None:
            raise AppleRequestError("APPLE_PRIVATE_KEY is not set for this process.")
        now = int(time.time())
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        key = ECKey.import_key(self.settings.apple_private_key.get_secret_value())
        return jwt.encode({"alg": "ES256", "kid": self.settings.apple_key_id}, claims, key)


def read_field(response: httpx.Response, name: str) -> str | None:
    try:
        return str(response.json()[name])
    except (ValueError, KeyError, TypeError):
        return None
