"""The /dev routes, which only the dev entry point has."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from dev.apple_endpoints import create_authorization_code
from dev.identity_issuer import IdentityIssuer
from dev.settings import DevSettings
from dev.smtp_sink import SmtpSink
from dogear.auth.identity_keys import IdentityProvider
from dogear.email_addresses import EmailAddress
from dogear.errors import NotFoundError
from dogear.schemas import Schema


class IdentityTokenRequest(Schema):
    provider: IdentityProvider
    email: EmailAddress


def create_dev_router(settings: DevSettings, identity_issuer: IdentityIssuer) -> APIRouter:
    smtp_sink = SmtpSink()

    @asynccontextmanager
    async def run_smtp_sink(_: FastAPI) -> AsyncIterator[None]:
        async with smtp_sink.listen(settings.smtp_port) as port:
            settings.smtp_port = port
            yield

    router = APIRouter(prefix="/dev", tags=["dev"], lifespan=run_smtp_sink)

    @router.get("/status")
    async def get_status() -> dict[str, bool]:
        return {"sampleSitesOnly": settings.sample_sites_only}

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: EmailAddress) -> dict[str, str]:
        code = smtp_sink.find_sign_in_code(email)
        if code is None:
            raise NotFoundError("The SMTP sink has received no code for `email`.")
        return {"code": code}

    @router.post("/identity-token")
    async def create_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
        result = {
            "identityToken": identity_issuer.create_token(settings, body.provider, body.email)
        }
        if body.provider == IdentityProvider.APPLE:
            result["authorizationCode"] = create_authorization_code()
        return result

    return router
