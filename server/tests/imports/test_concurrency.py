import asyncio
import tracemalloc
from uuid import uuid4

import httpx
import pytest

from dogear.body_limit import MB
from dogear.concurrency_limits import MAX_CONCURRENT_PARSERS, ConcurrencyLimits
from dogear.imports.context import ImportContext
from dogear.imports.extracted_recipe import ExtractedRecipe
from dogear.imports.importer import run_import
from dogear.imports.schemas import ImportRequest

URL = "https://site.example/stew"
TEXT = "Ingredients\n1 onion\n2 eggs\nMethod\nFry the onion."
IMPORT_COUNT = 5 * MAX_CONCURRENT_PARSERS


async def wait_forever(_):
    await asyncio.Event().wait()


@pytest.fixture
def start_import(http_transport, media_directory):
    """All imports of a test share one set of concurrency limits."""
    concurrency_limits = ConcurrencyLimits()

    def create_import_task(user_id, run_parser, **body):
        context = ImportContext(
            http_transport, run_parser, concurrency_limits, media_directory, user_id
        )
        return asyncio.create_task(run_import(context, ImportRequest(**body)))

    return create_import_task


def run_after_blocked_imports(start_blocked_import, start_next_import):
    """Return the status of the next import, and whether it ended before every blocked one."""

    async def run_imports():
        blocked_tasks = [start_blocked_import() for _ in range(IMPORT_COUNT)]
        result = await start_next_import()
        return result.status, not any(task.done() for task in blocked_tasks)

    return asyncio.run(run_imports())


def test_slow_parsers_of_one_user_do_not_delay_another(start_import):
    user_id = uuid4()

    assert run_after_blocked_imports(
        lambda: start_import(user_id, wait_forever, text=TEXT),
        lambda: start_import(uuid4(), asyncio.to_thread, text=TEXT),
    ) == ("done", True)


def test_imports_that_wait_on_a_site_hold_no_parser(start_import, responses):
    user_id = uuid4()
    responses[URL] = wait_forever

    assert run_after_blocked_imports(
        lambda: start_import(user_id, asyncio.to_thread, url=URL),
        lambda: start_import(user_id, asyncio.to_thread, text=TEXT),
    ) == ("done", True)


def test_pages_that_wait_for_a_parser_are_not_in_memory(start_import, responses):
    user_id, page = uuid4(), b" " * MB

    async def serve_page(_):
        return httpx.Response(200, stream=httpx.ByteStream(page))

    async def skip_parser(_):
        await asyncio.sleep(0)
        return ExtractedRecipe()

    async def run_imports():
        await asyncio.gather(
            *(start_import(user_id, skip_parser, url=URL) for _ in range(IMPORT_COUNT))
        )

    responses[URL] = serve_page
    tracemalloc.start()
    asyncio.run(run_imports())
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < IMPORT_COUNT * len(page) / 2
