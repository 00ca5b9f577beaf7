"""Keeps Apple's refresh token from sign-in, to revoke it once the account is deleted."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.models import AccountDeletion
from dogear.auth.apple_api import AppleApi, AppleRequestError
from dogear.auth.identity_tokens import VerifiedIdentity
from dogear.auth.models import AppleToken

logger = logging.getLogger(__name__)

MAX_REVOCATIONS_PER_SWEEP = 20
# The token is a deleted user's data, so it is not kept for longer even if it was never revoked.
REVOCATION_RETRY_PERIOD = timedelta(days=14)


async def obtain_refresh_token(
    session_factory: sessionmaker[Session],
    apple_api: AppleApi,
    user_id: UUID,
    identity: VerifiedIdentity,
    authorization_code: str,
) -> None:
    """A failure keeps the token of an earlier sign-in, if there is one."""
    try:
        refresh_token = await apple_api.exchange_code(identity.client_id, authorization_code)
    except AppleRequestError as error:
        logger.error("Exchanging the Apple code of user %s failed. %s", user_id, error)
        return
    await asyncio.to_thread(store_token, session_factory, user_id, identity, refresh_token)


def store_token(
    session_factory: sessionmaker[Session],
    user_id: UUID,
    identity: VerifiedIdentity,
    refresh_token: str,
) -> None:
    """Replacing a deleted account's token cancels a revocation that would undo this sign-in."""
    values = {"user_id": user_id, "refresh_token": refresh_token}
    with session_factory.begin() as session:
        session.execute(
            insert(AppleToken)
            .values(client_id=identity.client_id, subject=identity.subject, **values)
            .on_conflict_do_update(index_elements=["client_id", "subject"], set_=values)
        )


async def revoke_tokens_of_deleted_accounts(
    session_factory: sessionmaker[Session], apple_api: AppleApi
) -> None:
    """For the worker, whose event loop the queries may block. The next sweep retries a failure."""

    async def revoke_token(token: AppleToken) -> None:
        try:
            await apple_api.revoke_token(token.client_id, token.refresh_token)
        except AppleRequestError as error:
            logger.error("Revoking the Apple token of user %s failed. %s", token.user_id, error)
            return
        with session_factory.begin() as session:
            session.execute(
                delete(AppleToken).filter_by(
                    user_id=token.user_id, refresh_token=token.refresh_token
                )
            )

    is_of_deleted_account = AppleToken.user_id == AccountDeletion.user_id
    is_expired = AccountDeletion.requested_at < func.now() - REVOCATION_RETRY_PERIOD
    # In random order, so that tokens that always fail do not block the others.
    query = select(AppleToken).join(AccountDeletion, is_of_deleted_account).order_by(func.random())
    with session_factory.begin() as session:
        session.execute(delete(AppleToken).where(is_of_deleted_account, is_expired))
        tokens = session.scalars(query.limit(MAX_REVOCATIONS_PER_SWEEP)).all()
    await asyncio.gather(*map(revoke_token, tokens))
