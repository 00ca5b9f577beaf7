import asyncio
from datetime import UTC, datetime

from dogear.imports.fetcher import create_public_transport
from dogear.imports.pending_runner import run_due_imports
from dogear.worker import celery_app, get_worker_session_factory, get_worker_settings


@celery_app.task
def run_pending_imports() -> None:
    asyncio.run(run_batch())


async def run_batch() -> None:
    """An entry point can replace the transport through the `create_http_transport` setting."""
    create_transport = celery_app.conf.get("create_http_transport", create_public_transport)
    async with create_transport() as transport:
        await run_due_imports(
            get_worker_session_factory(),
            transport,
            get_worker_settings().media_directory,
            datetime.now(UTC),
        )
