"""A stand-in for Apple's token and revocation endpoints, written from their documentation."""

from secrets import token_hex
from urllib.parse import parse_qsl

import httpx
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey

from dev.settings import DevSettings

APPLE_HOST = "appleid.apple.com"
CODE_PREFIX = "dev-code."
MAX_CLIENT_SECRET_LIFETIME_SECONDS = 15_777_000


def create_authorization_code() -> str:
    return CODE_PREFIX + token_hex()


def create_error_response(error_code: str) -> httpx.Response:
    return httpx.Response(400, json={"error": error_code})


class AppleEndpoints:
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings.model_copy()
        self.key = ECKey.import_key(settings.apple_private_key.get_secret_value())
        self.refresh_tokens_by_code: dict[str, str] = {}
        self.revoked_tokens: list[str] = []

    def answer_request(self, request: httpx.Request) -> httpx.Response:
        form = dict(parse_qsl(request.content.decode()))
        if not self.is_client_authenticated(form):
            return create_error_response("invalid_client")
        match request.url.path, form:
            case "/auth/token", {"grant_type": "authorization_code", "code": code}:
                return self.exchange_code(code)
            case "/auth/revoke", {"token_type_hint": "refresh_token", "token": token}:
                self.revoked_tokens.append(token)
                return httpx.Response(200)
        return create_error_response("invalid_request")

    def exchange_code(self, code: str) -> httpx.Response:
        if not code.startswith(CODE_PREFIX) or code in self.refresh_tokens_by_code:
            return create_error_response("invalid_grant")
        refresh_token = self.refresh_tokens_by_code[code] = token_hex()
        access = {"access_token": token_hex(), "token_type": "Bearer", "expires_in": 3600}
        return httpx.Response(200, json=access | {"refresh_token": refresh_token})

    def is_client_authenticated(self, form: dict[str, str]) -> bool:
        try:
            secret = jwt.decode(form["client_secret"], self.key, algorithms=["ES256"])
            jwt.JWTClaimsRegistry(
                iss={"essential": True, "value": self.settings.apple_team_id},
                sub={"essential": True, "value": form["client_id"]},
                aud={"essential": True, "value": f"https://{APPLE_HOST}"},
            ).validate(secret.claims)
            return bool(
                form["client_id"] in self.settings.apple_client_ids
                and secret.header["kid"] == self.settings.apple_key_id
                and secret.claims["exp"] - secret.claims["iat"]
                <= MAX_CLIENT_SECRET_LIFETIME_SECONDS
            )
        except (JoseError, KeyError):
            return False
