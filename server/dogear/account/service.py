from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dogear.account.models import AccountDeletion, User
from dogear.auth.models import Identity, SignInCode, UserSession


def get_or_create_user(session: Session, email: str) -> User:
    # DO UPDATE changes nothing, but unlike DO NOTHING it returns the existing row.
    return session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()


def request_deletion(session: Session, user_id: UUID) -> None:
    """Remove every way to reach the account, and record the job that erases its data."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    # Frees the address, so that signing in again creates a new account at once.
    session.execute(
        update(User).where(User.id == user_id).values(email=f"{user_id}@deleted.invalid")
    )
    session.execute(delete(Identity).where(Identity.user_id == user_id))
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    session.execute(insert(AccountDeletion).values(user_id=user_id).on_conflict_do_nothing())
