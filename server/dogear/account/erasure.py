"""Erasure of a deleted account's rows and files."""

import logging
import shutil
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.models import AccountDeletion, User
from dogear.media import get_user_directory

logger = logging.getLogger(__name__)

# A request that was authenticated just before the deletion can still write a file, so the
# erasure is repeated for this long.
IN_FLIGHT_REQUEST_WINDOW = timedelta(minutes=5)


def erase_pending_accounts(session_factory: sessionmaker[Session], media_directory: Path) -> None:
    with session_factory() as session:
        user_ids = session.scalars(
            select(AccountDeletion.user_id).where(AccountDeletion.erased_at.is_(None))
        ).all()
    for user_id in user_ids:
        try:
            erase_account(session_factory, media_directory, user_id)
        except OSError:
            logger.exception("Erasing the files of user %s failed; it will be retried.", user_id)


def erase_account(
    session_factory: sessionmaker[Session], media_directory: Path, user_id: UUID
) -> None:
    with session_factory.begin() as session:
        # Every table with a user's data cascades from users.
        session.execute(delete(User).where(User.id == user_id))

    user_directory = get_user_directory(media_directory, user_id)
    if user_directory.exists():
        shutil.rmtree(user_directory)

    with session_factory.begin() as session:
        session.execute(
            update(AccountDeletion)
            .where(
                AccountDeletion.user_id == user_id,
                AccountDeletion.requested_at < func.now() - IN_FLIGHT_REQUEST_WINDOW,
            )
            .values(erased_at=func.now())
        )
