from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dogear.auth.errors import UnauthorizedError
from dogear.auth.identity_keys import IdentityKeyCache
from dogear.auth.sessions import AuthenticatedUser, authenticate_token
from dogear.database import SessionFactory
from dogear.dependencies import AppSettings

bearer_scheme = HTTPBearer(auto_error=False)


def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session_factory: SessionFactory,
    settings: AppSettings,
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token.")
    return authenticate_token(session_factory, settings, credentials.credentials)


async def get_identity_key_cache(request: Request) -> IdentityKeyCache:
    identity_key_cache: IdentityKeyCache = request.app.state.identity_key_cache
    return identity_key_cache


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, since one subscriber has a whole /64.

    Behind a proxy listed in FORWARDED_ALLOW_IPS, uvicorn takes it from X-Forwarded-For.
    """
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


IdentityKeys = Annotated[IdentityKeyCache, Depends(get_identity_key_cache)]
ClientNetwork = Annotated[str, Depends(get_client_network)]
CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
