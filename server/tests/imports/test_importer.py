import asyncio
import os
import time
from functools import partial

import httpx
import pytest
from fastapi.testclient import TestClient

from dogear.imports.importer import run_in_process


def test_parser_process_is_killed_on_timeout():
    async def run_past_timeout():
        # The idle process that answers this call runs the next one too.
        process_id = await run_in_process(os.getpid)
        with pytest.raises(TimeoutError):
            async with asyncio.timeout(0.1):
                await run_in_process(partial(time.sleep, 60))
        with pytest.raises(ProcessLookupError):
            os.kill(process_id, 0)

    asyncio.run(run_past_timeout())


def test_startup_runs_a_parser(app):
    parsers = []

    async def record_parser(parser):
        parsers.append(parser)

    app.state.run_parser = record_parser

    with TestClient(app):
        assert len(parsers) == 1


def test_redirect_to_a_page_without_a_recipe_keeps_the_link(import_source, responses):
    url = "https://site.example/stew"
    responses[url] = httpx.Response(301, headers={"location": "/"})
    responses["https://site.example/"] = httpx.Response(200, html="<h1>Welcome</h1>")

    result = import_source(url=url)

    assert (result.reason, result.resolved_url) == ("no_recipe", url)
