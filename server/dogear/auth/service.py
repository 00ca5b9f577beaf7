"""Sign-in. Each function runs its own transaction, since its route also waits on the network
or has to commit a failed attempt."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.models import User
from dogear.account.schemas import Account
from dogear.account.service import get_or_create_user
from dogear.auth.codes import consume_code, create_code
from dogear.auth.errors import EmailNotVerifiedError, InvalidCodeError
from dogear.auth.identity_tokens import VerifiedIdentity
from dogear.auth.models import Identity
from dogear.auth.schemas import SignInResponse
from dogear.auth.sessions import create_session_token
from dogear.rate_limits import RateLimit, enforce_rate_limit
from dogear.settings import Settings

CODE_LIMIT_WINDOW = timedelta(hours=1)


def issue_code(
    session_factory: sessionmaker[Session], settings: Settings, email: str, client_network: str
) -> str:
    ip_limit = RateLimit(
        "sign-in codes per IP address", settings.sign_in_codes_per_hour_per_ip, CODE_LIMIT_WINDOW
    )
    email_limit = RateLimit(
        "sign-in codes per e-mail address",
        settings.sign_in_codes_per_hour_per_email,
        CODE_LIMIT_WINDOW,
    )
    enforce_rate_limit(session_factory, ip_limit, client_network)
    enforce_rate_limit(session_factory, email_limit, email)
    with session_factory.begin() as session:
        return create_code(session, settings, email)


def sign_in_with_code(
    session_factory: sessionmaker[Session], settings: Settings, email: str, code: str
) -> SignInResponse:
    with session_factory.begin() as session:
        if consume_code(session, settings, email, code):
            return sign_in_user(session, settings, get_or_create_user(session, email))
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidCodeError("Code not valid")


def sign_in_with_identity(
    session_factory: sessionmaker[Session], settings: Settings, identity: VerifiedIdentity
) -> SignInResponse:
    with session_factory.begin() as session:
        user = session.scalar(
            select(User)
            .join(Identity)
            .where(Identity.provider == identity.provider, Identity.subject == identity.subject)
        )
        return sign_in_user(session, settings, user or link_identity(session, identity))


def link_identity(session: Session, identity: VerifiedIdentity) -> User:
    """Link a new identity to the user of its address, which must be verified."""
    if identity.verified_email is None:
        raise EmailNotVerifiedError("identityToken holds no verified e-mail address.")
    user = get_or_create_user(session, identity.verified_email)
    session.execute(
        insert(Identity)
        .values(provider=identity.provider, subject=identity.subject, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return user


def sign_in_user(session: Session, settings: Settings, user: User) -> SignInResponse:
    token = create_session_token(session, settings, user.id)
    return SignInResponse(token=token, user=Account.model_validate(user))
