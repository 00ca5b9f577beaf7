import asyncio

import httpx
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.erasure import erase_pending_accounts
from dogear.auth.apple_api import AppleApi
from dogear.auth.apple_tokens import revoke_tokens_of_deleted_accounts
from dogear.settings import WorkerSettings
from dogear.worker import (
    celery_app,
    create_worker_transport,
    get_worker_session_factory,
    get_worker_settings,
)


@celery_app.task
def erase_deleted_accounts() -> None:
    asyncio.run(run_sweep())


async def run_sweep() -> None:
    async with create_worker_transport() as transport:
        await erase_accounts(get_worker_settings(), get_worker_session_factory(), transport)


async def erase_accounts(
    settings: WorkerSettings,
    session_factory: sessionmaker[Session],
    transport: httpx.AsyncBaseTransport,
) -> None:
    """The erasure comes first, so it never waits for Apple."""
    erase_pending_accounts(session_factory, settings.media_directory)
    await revoke_tokens_of_deleted_accounts(session_factory, AppleApi(settings, transport))
