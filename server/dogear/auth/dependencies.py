from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dogear.auth.errors import UnauthorizedError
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


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
