from fastapi import APIRouter, BackgroundTasks
from fastapi.concurrency import run_in_threadpool

from dogear.auth import service
from dogear.auth.apple_api import AppleApi
from dogear.auth.apple_tokens import obtain_refresh_token
from dogear.auth.dependencies import ClientNetwork, CurrentUser, IdentityKeys
from dogear.auth.identity_keys import IdentityProvider
from dogear.auth.identity_tokens import verify_identity_token
from dogear.auth.mail import send_code_message
from dogear.auth.schemas import OAuthRequest, SignInCodeRequest, SignInResponse, VerifyCodeRequest
from dogear.auth.sessions import revoke_session
from dogear.database import DatabaseSession, SessionFactory
from dogear.dependencies import AppSettings, HttpTransport

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def send_sign_in_code(
    body: SignInCodeRequest,
    client_network: ClientNetwork,
    session_factory: SessionFactory,
    settings: AppSettings,
) -> None:
    """E-mail a six-digit code. Errors: `rate_limited`, `email_refused`, `mail_unavailable`."""
    code = await run_in_threadpool(
        service.issue_code, session_factory, settings, body.email, client_network
    )
    await send_code_message(settings, body.email, code)


@router.post("/verify")
def verify_sign_in_code(
    body: VerifyCodeRequest, session_factory: SessionFactory, settings: AppSettings
) -> SignInResponse:
    """Exchange a code for a session token. Errors: `invalid_code`."""
    return service.sign_in_with_code(session_factory, settings, body.email, body.code)


@router.post("/oauth")
async def exchange_identity_token(
    body: OAuthRequest,
    key_cache: IdentityKeys,
    session_factory: SessionFactory,
    settings: AppSettings,
    transport: HttpTransport,
    background_tasks: BackgroundTasks,
) -> SignInResponse:
    """Exchange Apple's or Google's identity token for a session token.

    Errors: `invalid_identity_token`, `email_not_verified`, `identity_provider_unavailable`.
    """
    identity = await verify_identity_token(key_cache, settings, body.provider, body.identity_token)
    response = await run_in_threadpool(
        service.sign_in_with_identity, session_factory, settings, identity
    )
    if body.provider == IdentityProvider.APPLE and body.authorization_code:
        # Runs after the response, so sign-in neither waits for Apple nor fails with it.
        background_tasks.add_task(
            obtain_refresh_token,
            session_factory,
            AppleApi(settings, transport),
            response.user.id,
            identity,
            body.authorization_code,
        )
    return response


@router.post("/sign-out", status_code=204)
def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    """Revoke the token of this request."""
    revoke_session(session, user.session_id)
