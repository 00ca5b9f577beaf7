import asyncio
from datetime import UTC, datetime

from dogear.imports.pending_runner import run_due_imports
from dogear.worker import (
    celery_app,
    create_worker_transport,
    get_worker_session_factory,
    get_worker_settings,
)


@celery_app.task
def run_pending_imports() -> None:
    asyncio.run(run_batch())


async def run_batch() -> None:
    async with create_worker_transport() as transport:
        await run_due_imports(
            get_worker_session_factory(),
            transport,
            get_worker_settings().media_directory,
            datetime.now(UTC),
        )
