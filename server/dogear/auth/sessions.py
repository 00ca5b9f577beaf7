"""Session tokens: JWTs that name a row of `sessions` and are valid for as long as it exists."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.models import AccountDeletion
from dogear.auth.errors import AccountDeletedError, UnauthorizedError
from dogear.auth.models import UserSession
from dogear.settings import Settings

TOKEN_ALGORITHM = "HS256"
# Built once, because every request runs it.
SELECT_SESSION_ID = select(UserSession.id).where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: Session, settings: Settings, user_id: UUID) -> str:
    user_session = UserSession(user_id=user_id)
    session.add(user_session)
    session.flush()
    return encode_session_token(settings, AuthenticatedUser(user_id, user_session.id))


def encode_session_token(settings: Settings, user: AuthenticatedUser) -> str:
    claims = {"sub": str(user.id), "sid": str(user.session_id)}
    return jwt.encode(claims, get_signing_key(settings), TOKEN_ALGORITHM)


def revoke_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))


def authenticate_token(
    session_factory: sessionmaker[Session], settings: Settings, token: str
) -> AuthenticatedUser:
    """Return the user of `token`, or raise UnauthorizedError. Holds no connection afterwards."""
    try:
        claims = jwt.decode(token, get_signing_key(settings), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("The session token is invalid.") from error
    user = AuthenticatedUser(id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))

    with session_factory() as session:
        # Saves the round trips of BEGIN and ROLLBACK.
        connection = session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        if connection.scalar(SELECT_SESSION_ID, {"session_id": user.session_id}):
            return user
        # `account_deleted` makes the device discard its data, so it needs a recorded deletion:
        # a user who is merely missing, as after a database restore, gets `unauthorized`.
        if session.get(AccountDeletion, user.id):
            raise AccountDeletedError("The account was deleted.")
    raise UnauthorizedError("The session was revoked.")
