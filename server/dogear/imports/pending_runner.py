"""Runs a batch of pending imports concurrently."""

import asyncio
import logging
from datetime import datetime
from pathlib import Path

import httpx
from sqlalchemy.orm import Session, sessionmaker

from dogear.concurrency_limits import MAX_CONCURRENT_PARSERS, ConcurrencyLimits
from dogear.imports.context import ImportContext, ParserRunner
from dogear.imports.importer import preload_parsers, run_import, run_in_process
from dogear.imports.pending import Attempt, finish_attempt, start_due_attempts
from dogear.imports.schemas import ImportRequest

logger = logging.getLogger(__name__)


async def run_due_imports(
    session_factory: sessionmaker[Session],
    transport: httpx.AsyncBaseTransport,
    media_directory: Path,
    now: datetime,
    run_parser: ParserRunner = run_in_process,
) -> None:
    concurrency_limits = ConcurrencyLimits()

    async def run_attempt(attempt: Attempt) -> None:
        context = ImportContext(
            transport, run_parser, concurrency_limits, media_directory, attempt.user_id
        )
        try:
            result = await run_import(context, ImportRequest(url=attempt.record.url))
            await asyncio.to_thread(finish_attempt, session_factory, attempt, result)
        except Exception:
            # The rest of the batch continues, and this import is due again after RUNNING_TIMEOUT.
            logger.exception("Pending import %s raised", attempt.record.id)

    attempts = await asyncio.to_thread(start_due_attempts, session_factory, now)
    # Parser processes end with each task, and loading them must not count against the timeout.
    await asyncio.gather(*(preload_parsers(run_parser) for _ in attempts[:MAX_CONCURRENT_PARSERS]))
    await asyncio.gather(*map(run_attempt, attempts))
